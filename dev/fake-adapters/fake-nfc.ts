import type { NfcReader, NfcTag, NfcWriter } from '../../mobile/src/adapters/nfc';
import {
  type FakeDeviceStore,
  type FakeSticker,
  subscribeToValue,
  waitForState,
} from './device-state';

/** An NTAG213. */
const BLANK_STICKER: FakeSticker = {
  uid: '04A1B2C3D4E580',
  text: null,
  capacityBytes: 137,
  isWritable: true,
  canMakeReadOnly: true,
  leavesFieldDuringWrite: false,
};

export const STICKERS = {
  blank: BLANK_STICKER,
  small: { ...BLANK_STICKER, capacityBytes: 46 },
  readOnly: { ...BLANK_STICKER, isWritable: false },
  movedTooSoon: { ...BLANK_STICKER, leavesFieldDuringWrite: true },
} satisfies Record<string, FakeSticker>;

export interface FakeNfc {
  nfcReader: NfcReader;
  nfcWriter: NfcWriter;
  /** Returns false if the app was not reading. */
  tapTag: (text: string | null) => boolean;
}

export function createFakeNfc(device: FakeDeviceStore): FakeNfc {
  let handleRead: ((text: string | null) => void) | null = null;

  function tapTag(text: string | null): boolean {
    const { nfcState, isReaderActive } = device.getState();
    if (nfcState !== 'enabled' || !isReaderActive) return false;
    handleRead?.(text);
    return true;
  }

  function connectTag(initialSticker: FakeSticker): NfcTag {
    let sticker = initialSticker;

    function updateSticker(changes: Partial<FakeSticker>): void {
      if (sticker.leavesFieldDuringWrite) throw new Error(`Tag ${sticker.uid} has left the field`);
      sticker = { ...sticker, ...changes };
      device.setState({ sticker });
    }

    return {
      uid: sticker.uid,
      capacityBytes: sticker.capacityBytes,
      isWritable: sticker.isWritable,
      readText: async () => sticker.text,
      async writeText(text) {
        updateSticker({ text });
        // react-native-nfc-manager also delivers a tag written in reader mode as a read.
        handleRead?.(text);
      },
      async makeReadOnly() {
        if (sticker.canMakeReadOnly) updateSticker({ isWritable: false });
        return sticker.canMakeReadOnly;
      },
    };
  }

  return {
    tapTag,
    nfcReader: {
      getState: async () => device.getState().nfcState,
      addStateListener: (listener) => subscribeToValue(device, (state) => state.nfcState, listener),
      async startReading(onRead) {
        handleRead = onRead;
        device.setState({ isReaderActive: true });
      },
      stopReading: async () => device.setState({ isReaderActive: false }),
    },
    nfcWriter: {
      async waitForTag() {
        device.setState({ isWaitingForTag: true });
        const { sticker, isStickerHeld } = await waitForState(
          device,
          (state) => state.isStickerHeld || !state.isWaitingForTag,
        );
        return sticker && isStickerHeld ? connectTag(sticker) : null;
      },
      closeConnection: async () =>
        device.setState({ isWaitingForTag: false, isStickerHeld: false }),
    },
  };
}
