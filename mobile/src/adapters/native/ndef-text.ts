import { Ndef, type TagEvent } from 'react-native-nfc-manager';

/** Returns the tag's first text record, or null if it has none that can be decoded. */
export function decodeTagText(tag: TagEvent | null): string | null {
  const textRecord = tag?.ndefMessage?.find((record) =>
    Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT),
  );
  if (!textRecord) return null;
  // Despite its type, decodePayload gives null for invalid UTF-8 and "" for a truncated record.
  return Ndef.text.decodePayload(Uint8Array.from(textRecord.payload)) || null;
}

export function encodeTextMessage(text: string): number[] {
  return Ndef.encodeMessage([Ndef.textRecord(text)]);
}
