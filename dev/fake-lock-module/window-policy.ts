import { OVERLAY_HIDING_PACKAGES, PACKAGE_NAMES, TRANSIENT_PACKAGES } from './packages';
import { type FakeLockModuleState, getActiveLock } from './state';

export type WindowAction = 'none' | 'hideOverlay' | 'showOverlay' | 'goHome';

export function isTransientWindow(packageName: string, className: string): boolean {
  if (packageName === PACKAGE_NAMES.settings) return /(SimDialogActivity|Dialog)$/.test(className);
  return TRANSIENT_PACKAGES.includes(packageName);
}

export function decideWindowAction(
  state: FakeLockModuleState,
  packageName: string,
  elapsedRealtimeMs: number,
): WindowAction {
  const lock = getActiveLock(state);
  if (!lock || !state.protection.accessibility) return 'hideOverlay';
  if (lock.exemptPackages.includes(packageName)) return 'hideOverlay';

  const isSettingsAllowed = elapsedRealtimeMs < state.settingsAllowedUntilElapsedMs;
  if (packageName === PACKAGE_NAMES.settings && isSettingsAllowed) return 'hideOverlay';
  if (OVERLAY_HIDING_PACKAGES.includes(packageName) || !state.protection.overlay) return 'goHome';
  return 'showOverlay';
}
