import type { ReadMethod } from '../adapters/lock-module';
import type { NfcState } from '../adapters/nfc';

export function getReadMethod(nfcState: NfcState, preferredReadMethod: ReadMethod): ReadMethod {
  return nfcState === 'enabled' ? preferredReadMethod : 'qr';
}
