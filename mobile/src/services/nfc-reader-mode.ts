import { Mutex } from 'async-mutex';

import type { Unsubscribe } from '../adapters/unsubscribe';
import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';

interface NfcReaderMode {
  startReading: () => void;
  stopReading: () => void;
}

/** Once started, keeps Android's reader mode on while NFC is on and the app is in the foreground. */
export function createNfcReaderMode(
  { adapters: { nfcReader }, stores }: ServiceContext,
  onRead: (text: string | null) => void,
): NfcReaderMode {
  const mutex = new Mutex();
  let isStarted = false;
  let isReaderModeOn = false;
  let unsubscribe: Unsubscribe | null = null;

  function handleRead(text: string | null): void {
    // Writing a tag also delivers it as a read, and that must not start a lock.
    if (isStarted) onRead(text);
  }

  async function applyReaderMode(): Promise<void> {
    const { nfcState, isForeground } = stores.device.getState();
    const shouldRead = isStarted && isForeground && nfcState === 'enabled';
    if (shouldRead === isReaderModeOn) return;
    // It stays false if the call rejects, so the next update starts the reader again.
    isReaderModeOn = false;
    await (shouldRead ? nfcReader.startReading(handleRead) : nfcReader.stopReading());
    isReaderModeOn = shouldRead;
  }

  function updateReaderMode(): void {
    runInBackground(mutex.runExclusive(applyReaderMode));
  }

  return {
    startReading() {
      isStarted = true;
      unsubscribe ??= stores.device.subscribe(updateReaderMode);
      updateReaderMode();
    },
    stopReading() {
      isStarted = false;
      unsubscribe?.();
      unsubscribe = null;
      updateReaderMode();
    },
  };
}
