import type { Unsubscribe } from './unsubscribe';

export type ReadMethod = 'nfc' | 'qr';
export type EndReason = 'tap' | 'schedule' | 'timeout' | 'remote';
export type SettingsScreen = 'accessibility' | 'overlay' | 'notifications' | 'nfc' | 'appInfo';

/** Everything that the module needs to enforce and upload a lock with no JavaScript running. */
export interface LockRequest {
  lockSessionId: string;
  deviceId: string;
  blockId: string;
  blockLabel: string;
  startMethod: ReadMethod;
  startedAtMs: number;
  scheduledEndAtMs: number | null;
  hardEndAtMs: number;
}

export interface LockEnd {
  endedAtMs: number;
  endReason: EndReason;
  /** Set only when `endReason` is `tap`. */
  endMethod: ReadMethod | null;
}

export interface LockStatus {
  lockSessionId: string;
  /** As passed to `startLock`, so that a lock session lost from storage can be rebuilt. */
  request: LockRequest;
  interrupted: boolean;
  clockChanged: boolean;
  /** Time to the earlier of the wall-clock and elapsed-time deadlines; 0 once ended. */
  remainingMs: number;
  end: LockEnd | null;
}

export interface ProtectionState {
  /** True only while the service is connected, not merely listed as enabled. */
  accessibility: boolean;
  overlay: boolean;
}

export interface ServerCredentials {
  serverUrl: string;
  deviceToken: string;
}

export interface LaunchableApp {
  packageName: string;
  label: string;
  /** A `data:` URI. */
  iconUri: string;
}

export interface LockModule {
  /**
   * Idempotent for the active id. Rejects with code `ERR_LOCK_ALREADY_ENDED` for an id that has
   * ended, and `ERR_LOCK_IN_PROGRESS` while another lock is active or its end is unacknowledged.
   */
  startLock(request: LockRequest): Promise<void>;
  /** Records the end, unless one is recorded already or the id is not the module's lock. */
  stopLock(
    lockSessionId: string,
    endReason: 'tap' | 'remote',
    endMethod: ReadMethod | null,
  ): Promise<void>;
  /** Evaluates the deadlines, then returns the active or unacknowledged lock. */
  getLockStatus(): Promise<LockStatus | null>;
  /** Discards the recorded end. Call it only after that end has been persisted. */
  acknowledgeLockEnd(lockSessionId: string): Promise<void>;
  /** The member's essential apps. The next `startLock` adds them to the system exemptions. */
  setExemptPackages(packageNames: string[]): Promise<void>;
  /** Apps that can be chosen as essential: launchable, not already exempt, and not Settings. */
  listLaunchableApps(): Promise<LaunchableApp[]>;
  setServerCredentials(credentials: ServerCredentials | null): Promise<void>;
  getProtectionState(): Promise<ProtectionState>;
  /** During a lock, allows Settings for 60 s only if protection is off or `canReadBlock` is false. */
  openSettings(screen: SettingsScreen, canReadBlock: boolean): Promise<void>;
  addLockEndedListener(listener: () => void): Unsubscribe;
  addProtectionChangedListener(listener: () => void): Unsubscribe;
}
