import NfcManager, { NfcEvents } from 'react-native-nfc-manager';

import type { NfcReader, NfcState } from '../nfc';
import { decodeTagText } from './ndef-text';
import { disableReaderMode, enableReaderMode } from './reader-mode';

// The library keeps a single listener per event.
const stateListeners = new Set<(state: NfcState) => void>();
NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
  stateListeners.forEach((listener) => listener(state === 'on' ? 'enabled' : 'disabled'));
});

export const nfcReader: NfcReader = {
  async getState() {
    if (!(await NfcManager.isSupported())) return 'unsupported';
    // Subscribes the current activity to adapter state changes, unless it is subscribed already.
    await NfcManager.start();
    return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled';
  },
  addStateListener(listener) {
    stateListeners.add(listener);
    return () => stateListeners.delete(listener);
  },
  async startReading(onRead) {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => onRead(decodeTagText(tag)));
    await enableReaderMode();
  },
  async stopReading() {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
    await disableReaderMode();
  },
};
