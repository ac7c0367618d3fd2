import { useStore } from 'zustand';

import { exceedsExemptPackageLimit } from '../domain/essential-apps';
import { useAccountState } from './use-account';
import { useServices } from './use-app-dependencies';
import { useDeviceState, useIsProtectionOn } from './use-device';
import { useQueuedLockSessions } from './use-history-entries';
import { useEndNotice, useIsLocked } from './use-lock';

export type HomeNotice =
  | 'protectionOff'
  | 'permissionMissing'
  | 'signInExpired'
  | 'blocksNotDownloaded'
  | 'essentialAppsOverLimit'
  | 'offline'
  | 'uploadsWaiting'
  | 'noBlocks';

/** The most urgent condition to report on Home, which shows one banner at a time. */
export function useHomeNotice(): HomeNotice | null {
  const { checksByBlockId } = useStore(useServices().stores.blockChecks);
  const accountState = useAccountState();
  const { isOnline } = useDeviceState();
  const isProtectionOn = useIsProtectionOn();
  const isLocked = useIsLocked();
  const endNotice = useEndNotice();
  const queuedCount = useQueuedLockSessions().length;

  if (!isProtectionOn) return isLocked ? 'protectionOff' : 'permissionMissing';
  if (accountState.isSignInExpired) return 'signInExpired';
  if (isLocked) return isOnline ? null : 'offline';
  if (checksByBlockId === null) return 'blocksNotDownloaded';
  if (exceedsExemptPackageLimit(accountState)) return 'essentialAppsOverLimit';
  if (!isOnline) return 'offline';
  // A lock that has just ended is queued for as long as its upload takes, which is not a delay.
  if (queuedCount > 0 && endNotice === null) return 'uploadsWaiting';
  return Object.keys(checksByBlockId).length === 0 ? 'noBlocks' : null;
}
