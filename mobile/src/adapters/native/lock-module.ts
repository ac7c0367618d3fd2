import { AppLock } from '../../../modules/app-lock';
import type { LockModule } from '../lock-module';

export const lockModule: LockModule = {
  startLock: (request) => AppLock.startLock(request),
  stopLock: (lockSessionId, endReason, endMethod) =>
    AppLock.stopLock(lockSessionId, endReason, endMethod),
  getLockStatus: () => AppLock.getLockStatus(),
  acknowledgeLockEnd: (lockSessionId) => AppLock.acknowledgeLockEnd(lockSessionId),
  setExemptPackages: (packageNames) => AppLock.setExemptPackages(packageNames),
  listLaunchableApps: () => AppLock.listLaunchableApps(),
  setServerCredentials: (credentials) => AppLock.setServerCredentials(credentials),
  getProtectionState: () => AppLock.getProtectionState(),
  openSettings: (screen, canReadBlock) => AppLock.openSettings(screen, canReadBlock),
  addLockEndedListener(listener) {
    const subscription = AppLock.addListener('onLockEnded', listener);
    return () => subscription.remove();
  },
  addProtectionChangedListener(listener) {
    const subscription = AppLock.addListener('onProtectionChanged', listener);
    return () => subscription.remove();
  },
};
