import { Mutex } from 'async-mutex';
import NfcManager, { NfcAdapter, type RegisterTagEventOpts } from 'react-native-nfc-manager';

// Reader mode delivers tags without an intent. Android replays a launch intent after a reload,
// which would unlock the phone without the block.
const READER_MODE_OPTIONS: RegisterTagEventOpts = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_F |
    NfcAdapter.FLAG_READER_NFC_V,
};

// The reader and the writer share one registration, so a delayed disable must not follow an enable
// that was requested after it.
const mutex = new Mutex();

export function enableReaderMode(): Promise<void> {
  return mutex.runExclusive(() => NfcManager.registerTagEvent(READER_MODE_OPTIONS));
}

export function disableReaderMode(delayMs = 0): Promise<void> {
  return mutex.runExclusive(async () => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await NfcManager.unregisterTagEvent();
  });
}
