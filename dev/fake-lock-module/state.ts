import type {
  LockEnd,
  LockRequest,
  ProtectionState,
  ServerCredentials,
  SettingsScreen,
} from '../../mobile/src/adapters/lock-module';
import { PACKAGE_NAMES } from './packages';

export interface DeviceClock {
  getWallClockMs(): number;
  /** Milliseconds since boot. The user cannot change it. */
  getElapsedRealtimeMs(): number;
  getBootCount(): number;
}

export interface Lock {
  request: LockRequest;
  exemptPackages: string[];
  /** Time locked as of `elapsedRealtimeMs` in boot number `bootCount`. */
  checkpoint: { lockedMs: number; elapsedRealtimeMs: number; bootCount: number };
  interrupted: boolean;
  clockChanged: boolean;
  end: LockEnd | null;
}

export interface FakeLockModuleState {
  lock: Lock | null;
  lastEndedLockSessionId: string | null;
  /** The last row that the server accepted or permanently rejected, as JSON. */
  lastSyncedRow: string | null;
  essentialPackages: string[];
  credentials: ServerCredentials | null;
  protection: ProtectionState;
  foregroundPackage: string;
  isOverlayVisible: boolean;
  /** Set while Settings is in the foreground because of `openSettings`. */
  settingsScreen: SettingsScreen | null;
  settingsAllowedUntilElapsedMs: number;
  notification: 'protectionOff' | 'lockEnded' | null;
}

export const INITIAL_STATE: FakeLockModuleState = {
  lock: null,
  lastEndedLockSessionId: null,
  lastSyncedRow: null,
  essentialPackages: [],
  credentials: null,
  protection: { accessibility: false, overlay: false },
  foregroundPackage: PACKAGE_NAMES.hushblock,
  isOverlayVisible: false,
  settingsScreen: null,
  settingsAllowedUntilElapsedMs: 0,
  notification: null,
};

export function getActiveLock({ lock }: FakeLockModuleState): Lock | null {
  return lock?.end === null ? lock : null;
}
