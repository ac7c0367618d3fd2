import NfcManager, { NfcError, NfcTech, type TagEvent } from 'react-native-nfc-manager';

import type { NfcTag, NfcWriter } from '../nfc';
import { decodeTagText, encodeTextMessage } from './ndef-text';
import { disableReaderMode, enableReaderMode } from './reader-mode';

/** Time to lift the phone. Android opens its own tag viewer for a tag seen outside reader mode. */
const TAG_REMOVAL_DELAY_MS = 1_000;

let requestController: AbortController | null = null;

function createNfcTag(tag: TagEvent | null): NfcTag {
  const { ndefHandler } = NfcManager;
  return {
    uid: tag?.id ?? '',
    capacityBytes: tag?.maxSize ?? 0,
    isWritable: tag?.isWritable ?? false,
    readText: async () => decodeTagText(await ndefHandler.getNdefMessage()),
    writeText: (text) => ndefHandler.writeNdefMessage(encodeTextMessage(text)),
    async makeReadOnly() {
      // Typed as void, but Android reports a refusal by resolving to false.
      const result: unknown = await ndefHandler.makeReadOnly();
      return result === true;
    },
  };
}

export const nfcWriter: NfcWriter = {
  async waitForTag() {
    requestController = new AbortController();
    const { signal } = requestController;
    await enableReaderMode();
    if (signal.aborted) return null;
    try {
      // This also resolves for a tag without NDEF, whose capacity is then 0.
      await NfcManager.requestTechnology(NfcTech.Ndef);
    } catch (error) {
      if (error instanceof NfcError.UserCancel) return null;
      throw error;
    }
    return createNfcTag(await NfcManager.getTag());
  },
  async closeConnection() {
    requestController?.abort();
    await Promise.all([
      NfcManager.cancelTechnologyRequest(),
      disableReaderMode(TAG_REMOVAL_DELAY_MS),
    ]);
  },
};
