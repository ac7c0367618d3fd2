import type { ReadMethod } from '../adapters/lock-module';
import type { NfcState } from '../adapters/nfc';
import type { ActiveLockSession } from './lock-session';

export function getReadMethod(nfcState: NfcState, preferredReadMethod: ReadMethod): ReadMethod {
  return nfcState === 'enabled' ? preferredReadMethod : 'qr';
}

/** A block can be a printed QR with no tag, so only a lock started by NFC proves that it has one. */
export function canUnlockByNfc(nfcState: NfcState, lockSession: ActiveLockSession | null): boolean {
  return nfcState === 'enabled' && lockSession?.startMethod === 'nfc';
}
