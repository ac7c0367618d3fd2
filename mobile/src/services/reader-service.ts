import { Mutex } from 'async-mutex';

import type { HapticFeedback } from '../adapters/haptics';
import type { ReadMethod } from '../adapters/lock-module';
import type { Unsubscribe } from '../adapters/unsubscribe';
import type { BlockRead } from '../domain/block';
import type { ReadResult } from '../domain/read-decision';
import { parseBlockPayload } from '../schema/block-payload';
import type { LockService } from './lock/lock-service';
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
  /** Begins a visit to Home. NFC is read during it while NFC is on and the app is in front. */
  startReader: () => void;
  stopReader: () => void;
  submitQrScan: (text: string) => Promise<void>;
  confirmRelock: () => Promise<void>;
  addResultListener: (listener: (result: ReadResult) => void) => Unsubscribe;
  setPreferredReadMethod: (method: ReadMethod) => Promise<void>;
}

export function createReaderService(
  { adapters, stores }: ServiceContext,
  lock: LockService,
  sync: SyncService,
): ReaderService {
  const { clock, haptics, nfcReader } = adapters;
  const listeners = new Set<(result: ReadResult) => void>();
  const readerModeMutex = new Mutex();
  let visit: { hasReportedForeignTag: boolean; unsubscribe: Unsubscribe } | null = null;
  let isReaderModeOn = false;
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
    // Writing a tag also delivers it as a read, and that must not start a lock.
    if (!visit) return;
    const payload = parseBlockPayload(text);
    if (!payload) {
      if (!visit.hasReportedForeignTag) reportResult('notLockBlock');
      visit.hasReportedForeignTag = true;
      return;
    }
    const payloadKey = `${payload.blockId}:${payload.hmac8}`;
    if (isRepeatedNfcRead(payloadKey)) return;
    lastNfcRead = { payloadKey, monotonicMs: clock.getMonotonicMs() };
    void submitRead({ ...payload, method: 'nfc' });
  }

  async function applyReaderMode(): Promise<void> {
    const { nfcState, isForeground } = stores.device.getState();
    const shouldRead = visit !== null && isForeground && nfcState === 'enabled';
    if (shouldRead === isReaderModeOn) return;
    isReaderModeOn = false;
    await (shouldRead ? nfcReader.startReading(handleNfcRead) : nfcReader.stopReading());
    isReaderModeOn = shouldRead;
  }

  function updateReaderMode(): void {
    runInBackground(readerModeMutex.runExclusive(applyReaderMode));
  }

  return {
    startReader() {
      visit ??= {
        hasReportedForeignTag: false,
        unsubscribe: stores.device.subscribe(updateReaderMode),
      };
      updateReaderMode();
    },
    stopReader() {
      visit?.unsubscribe();
      visit = null;
      updateReaderMode();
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
