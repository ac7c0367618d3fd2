import './testing/register-nfc-module';

import { Ndef } from 'react-native-nfc-manager';

import { decodeTagText, encodeTextMessage } from './ndef-text';

const PAYLOAD = 'blk1:0b9f6c1e-5d0a-4c56-9a53-7e1d2f3a4b5c:1a2b3c4d';
const NTAG213_CAPACITY_BYTES = 137;
const ENGLISH_PREFIX = [0x02, 0x65, 0x6e];

/** Android reports a record's type as bytes, not as the string "T". */
function buildTextRecord(payload: number[]) {
  return { tnf: Ndef.TNF_WELL_KNOWN, type: [0x54], payload };
}

test('decodes the text that was encoded', () => {
  const ndefMessage = Ndef.decodeMessage(encodeTextMessage(PAYLOAD));

  expect(decodeTagText({ ndefMessage })).toBe(PAYLOAD);
});

test('encodes a block payload within the capacity of an NTAG213', () => {
  expect(encodeTextMessage(PAYLOAD).length).toBeLessThanOrEqual(NTAG213_CAPACITY_BYTES);
});

test('finds a text record that follows another record', () => {
  const textRecord = buildTextRecord([...ENGLISH_PREFIX, 0x68, 0x69]);

  expect(decodeTagText({ ndefMessage: [Ndef.uriRecord('https://example.com'), textRecord] })).toBe(
    'hi',
  );
});

test.each([
  ['no NDEF message', undefined],
  ['only a URI record', [Ndef.uriRecord('https://example.com')]],
  ['an empty text record', [buildTextRecord([])]],
  ['a truncated text record', [buildTextRecord([0x02, 0x65])]],
  ['invalid UTF-8', [buildTextRecord([...ENGLISH_PREFIX, 0xc3, 0x28])]],
  ['UTF-16 text', [buildTextRecord([0x82, 0x65, 0x6e, 0xfe, 0xff, 0x00, 0x68])]],
])('gives null for a tag with %s', (_description, ndefMessage) => {
  expect(decodeTagText({ ndefMessage })).toBeNull();
});
