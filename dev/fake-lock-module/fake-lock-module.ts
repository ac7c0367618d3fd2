import type { AxiosAdapter } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  LaunchableApp,
  LockEnd,
  LockModule,
  LockRequest,
  LockStatus,
  ProtectionState,
  ReadMethod,
  ServerCredentials,
  SettingsScreen,
} from '../../mobile/src/adapters/lock-module';
import type { Unsubscribe } from '../../mobile/src/adapters/unsubscribe';
import {
  advanceCheckpoint,
  createCheckpoint,
  createDeadlineEnd,
  getEndedAtMs,
  getRemainingMs,
} from './deadlines';
import { LAUNCHABLE_APPS, PACKAGE_NAMES, SYSTEM_EXEMPT_PACKAGES } from './packages';
import { runReleasePoll } from './release-poll';
import {
  type DeviceClock,
  type FakeLockModuleState,
  getActiveLock,
  INITIAL_STATE,
  type Lock,
} from './state';
import { decideWindowAction, isTransientWindow, type WindowAction } from './window-policy';

const SETTINGS_ALLOWANCE_MS = 60_000;

interface FakeLockModuleOptions {
  clock: DeviceClock;
  httpTransport: AxiosAdapter;
  initialState?: Partial<FakeLockModuleState>;
}

function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

/** The Kotlin module in memory. The methods outside `LockModule` simulate Android's events. */
export class FakeLockModule implements LockModule {
  readonly store: StoreApi<FakeLockModuleState>;
  private readonly clock: DeviceClock;
  private readonly httpTransport: AxiosAdapter;

  constructor({ clock, httpTransport, initialState }: FakeLockModuleOptions) {
    this.store = createStore(() => ({ ...INITIAL_STATE, ...initialState }));
    this.clock = clock;
    this.httpTransport = httpTransport;
  }

  async startLock(request: LockRequest): Promise<void> {
    const { lockSessionId, startedAtMs } = request;
    if (this.evaluateLock()?.request.lockSessionId === lockSessionId) return;

    const { lock, lastEndedLockSessionId, essentialPackages } = this.store.getState();
    if (lockSessionId === lastEndedLockSessionId) {
      throw createCodedError('ERR_LOCK_ALREADY_ENDED', `Lock session ${lockSessionId} has ended`);
    }
    if (lock) {
      const message = `Lock session ${lock.request.lockSessionId} is active or unacknowledged`;
      throw createCodedError('ERR_LOCK_IN_PROGRESS', message);
    }

    const lockedMs = Math.max(0, this.clock.getWallClockMs() - startedAtMs);
    this.store.setState({
      lock: {
        request,
        exemptPackages: [...SYSTEM_EXEMPT_PACKAGES, ...essentialPackages],
        checkpoint: createCheckpoint(lockedMs, this.clock),
        interrupted: false,
        clockChanged: false,
        end: null,
      },
      settingsAllowedUntilElapsedMs: 0,
    });
    this.evaluateLock();
  }

  async stopLock(
    lockSessionId: string,
    endReason: 'tap' | 'remote',
    endMethod: ReadMethod | null,
  ): Promise<void> {
    const lock = this.evaluateLock();
    if (lock?.request.lockSessionId !== lockSessionId) return;
    const endedAtMs = getEndedAtMs(lock, this.clock.getWallClockMs());
    this.recordEnd(lock, { endedAtMs, endReason, endMethod });
  }

  async getLockStatus(): Promise<LockStatus | null> {
    this.evaluateLock();
    const { lock } = this.store.getState();
    if (!lock) return null;
    const { request, interrupted, clockChanged, end } = lock;
    const remainingMs = end ? 0 : getRemainingMs(lock, this.clock.getWallClockMs());
    const { lockSessionId } = request;
    return { lockSessionId, request, interrupted, clockChanged, remainingMs, end };
  }

  async acknowledgeLockEnd(lockSessionId: string): Promise<void> {
    const { lock } = this.store.getState();
    if (lock?.end && lock.request.lockSessionId === lockSessionId) {
      this.store.setState({ lock: null });
    }
  }

  async setExemptPackages(essentialPackages: string[]): Promise<void> {
    this.store.setState({ essentialPackages });
  }

  async listLaunchableApps(): Promise<LaunchableApp[]> {
    return LAUNCHABLE_APPS;
  }

  async setServerCredentials(credentials: ServerCredentials | null): Promise<void> {
    this.store.setState({ credentials });
  }

  async getProtectionState(): Promise<ProtectionState> {
    return this.store.getState().protection;
  }

  async openSettings(screen: SettingsScreen, canReadBlock: boolean): Promise<void> {
    if (!this.isProtected() || !canReadBlock) {
      const untilMs = this.clock.getElapsedRealtimeMs() + SETTINGS_ALLOWANCE_MS;
      this.store.setState({ settingsAllowedUntilElapsedMs: untilMs });
    }
    if (this.openPackage(PACKAGE_NAMES.settings) !== 'goHome') {
      this.store.setState({ settingsScreen: screen });
    }
  }

  addLockEndedListener(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (state.lastEndedLockSessionId !== previous.lastEndedLockSessionId) listener();
    });
  }

  addProtectionChangedListener(listener: () => void): Unsubscribe {
    return this.store.subscribe((state, previous) => {
      if (state.protection !== previous.protection) listener();
    });
  }

  /** A window-state event from `packageName`. */
  openPackage(packageName: string, className = ''): WindowAction {
    this.evaluateLock();
    if (isTransientWindow(packageName, className)) return 'none';
    const elapsedRealtimeMs = this.clock.getElapsedRealtimeMs();
    const action = decideWindowAction(this.store.getState(), packageName, elapsedRealtimeMs);
    this.store.setState({
      foregroundPackage: action === 'goHome' ? PACKAGE_NAMES.launcher : packageName,
      isOverlayVisible: action === 'showOverlay',
      settingsScreen: null,
    });
    return action;
  }

  setProtection(change: Partial<ProtectionState>): void {
    this.evaluateLock();
    this.store.setState(({ protection }) => ({ protection: { ...protection, ...change } }));
    if (!this.isProtected()) this.store.setState({ isOverlayVisible: false });
    this.evaluateLock();
  }

  /** The timer and the TIME_SET broadcast. Returns the lock if it is still active. */
  evaluateLock(): Lock | null {
    const storedLock = getActiveLock(this.store.getState());
    if (!storedLock) return null;

    const lock = advanceCheckpoint(storedLock, this.clock);
    if (getRemainingMs(lock, this.clock.getWallClockMs()) === 0) {
      this.recordEnd(lock, createDeadlineEnd(lock));
      return null;
    }
    const isProtected = this.isProtected();
    const activeLock = { ...lock, interrupted: lock.interrupted || !isProtected };
    this.store.setState({ lock: activeLock, notification: isProtected ? null : 'protectionOff' });
    return activeLock;
  }

  /** BOOT_COMPLETED. Call it after the clock's boot count has increased. */
  restoreAfterReboot(): void {
    this.store.setState({ settingsAllowedUntilElapsedMs: 0, notification: null });
    this.openPackage(PACKAGE_NAMES.launcher);
  }

  /** The poll alarm. Resolves to false if a request failed. */
  pollReleases(): Promise<boolean> {
    this.evaluateLock();
    return runReleasePoll({
      store: this.store,
      httpTransport: this.httpTransport,
      releaseLock: (lockSessionId) => this.stopLock(lockSessionId, 'remote', null),
    });
  }

  private isProtected(): boolean {
    const { accessibility, overlay } = this.store.getState().protection;
    return accessibility && overlay;
  }

  private recordEnd(lock: Lock, end: LockEnd): void {
    this.store.setState({
      lock: { ...lock, end },
      lastEndedLockSessionId: lock.request.lockSessionId,
      isOverlayVisible: false,
      notification: end.endReason === 'tap' ? null : 'lockEnded',
    });
  }
}
