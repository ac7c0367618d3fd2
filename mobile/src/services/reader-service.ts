import type { HapticFeedback } from '../adapters/haptics';
import type { ReadMethod } from '../adapters/lock-module';
import type { Unsubscribe } from '../adapters/unsubscribe';
import type { BlockRead } from '../domain/block';
import type { ReadResult } from '../domain/read-decision';
import { parseBlockPayload } from '../schema/block-payload';
import type { LockService } from './lock/lock-service';
import { createNfcReaderMode } from './nfc-reader-mode';
import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';
import type { SyncService } from './sync/sync-service';

/** Android can deliver one physical tap twice. */
export const NFC_REPEAT_WINDOW_MS = 3_000;

const SUCCESS_FEEDBACK: Partial<Record<ReadResult, HapticFeedback>> = {
  locked: 'lock',
  unlocked: 'unlock',
};

export interface ReaderService {
  /** Reads NFC until `stopReader`. In that time, only the first foreign tag is reported. */
  startReader: () => void;
  stopReader: () => void;
  submitQrScan: (text: string) => Promise<void>;
  confirmRelock: () => Promise<void>;
  addResultListener: (listener: (result: ReadResult) => void) => Unsubscribe;
  setPreferredReadMethod: (method: ReadMethod) => Promise<void>;
}

export function createReaderService(
  context: ServiceContext,
  lock: LockService,
  sync: SyncService,
): ReaderService {
  const { adapters, stores } = context;
  const { clock, haptics } = adapters;
  const listeners = new Set<(result: ReadResult) => void>();
  const readerMode = createNfcReaderMode(context, handleNfcRead);
  let hasReportedForeignTag = false;
  let lastNfcRead = { payloadKey: '', monotonicMs: 0 };

  function reportResult(result: ReadResult): void {
    runInBackground(haptics.playFeedback(SUCCESS_FEEDBACK[result] ?? 'rejection'));
    // The block may be newer than the cached checks, in which case the next tap works.
    if (result === 'unregisteredBlock' || result === 'blocksNotDownloaded') {
      void sync.runTasks(['blockChecks']);
    }
    listeners.forEach((listener) => listener(result));
  }

  async function submitRead(read: BlockRead, isRelockConfirmed = false): Promise<void> {
    try {
      reportResult(await lock.applyRead(read, { isRelockConfirmed }));
    } catch (error) {
      console.warn('Applying a block read failed', error);
      reportResult('failed');
    }
  }

  function isRepeatedNfcRead(payloadKey: string): boolean {
    const elapsedMs = clock.getMonotonicMs() - lastNfcRead.monotonicMs;
    return payloadKey === lastNfcRead.payloadKey && elapsedMs < NFC_REPEAT_WINDOW_MS;
  }

  function handleNfcRead(text: string | null): void {
    const payload = parseBlockPayload(text);
    if (!payload) {
      if (!hasReportedForeignTag) reportResult('notLockBlock');
      hasReportedForeignTag = true;
      return;
    }
    const payloadKey = `${payload.blockId}:${payload.hmac8}`;
    if (isRepeatedNfcRead(payloadKey)) return;
    lastNfcRead = { payloadKey, monotonicMs: clock.getMonotonicMs() };
    void submitRead({ ...payload, method: 'nfc' });
  }

  return {
    startReader: readerMode.startReading,
    stopReader() {
      readerMode.stopReading();
      hasReportedForeignTag = false;
    },
    async submitQrScan(text) {
      const payload = parseBlockPayload(text);
      if (payload) await submitRead({ ...payload, method: 'qr' });
      else reportResult('notLockBlock');
    },
    async confirmRelock() {
      const relockRead = stores.lock.getState().endNotice?.relockRead;
      if (relockRead) await submitRead(relockRead, true);
    },
    addResultListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPreferredReadMethod: (preferredReadMethod) =>
      stores.installation.updateState((state) => ({ ...state, preferredReadMethod })),
  };
}
