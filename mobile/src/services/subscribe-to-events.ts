import type { Unsubscribe } from '../adapters/unsubscribe';
import { type AccountState, getMemberId, isSignedIn } from '../domain/account';
import type { LockState } from '../domain/lock-state';
import type { AuthService } from './auth-service';
import type { HistoryService } from './history-service';
import type { LockService } from './lock/lock-service';
import type { PermissionsService } from './permissions-service';
import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';
import { discardOtherMemberBlockChecks } from './sync/block-checks';
import { updateModuleCredentials } from './sync/device-registration';
import type { SyncService } from './sync/sync-service';

const RELEASE_POLL_INTERVAL_MS = 5 * 60_000;

export interface EventTargets {
  auth: AuthService;
  history: HistoryService;
  lock: LockService;
  permissions: PermissionsService;
  sync: SyncService;
}

/** Connects device events and store changes to the services, and runs the work due at launch. */
export function subscribeToEvents(
  context: ServiceContext,
  { auth, history, lock, permissions, sync }: EventTargets,
): Unsubscribe {
  const { adapters, stores } = context;

  function handleProtectionChange(): void {
    runInBackground(permissions.refreshDeviceState());
    runInBackground(lock.reconcileLockState());
  }

  function handleLifecycleChange(isForeground: boolean): void {
    stores.device.setState({ isForeground });
    if (!isForeground) return;
    runInBackground(permissions.refreshDeviceState());
    // Reconciling first keeps the sync from reporting a lock that ended in the background.
    runInBackground(lock.reconcileLockState().finally(sync.syncNow));
  }

  function handleConnectivityChange(isOnline: boolean): void {
    const wasOnline = stores.device.getState().isOnline;
    stores.device.setState({ isOnline });
    if (isOnline && !wasOnline) void sync.syncNow();
  }

  function handleMemberChange(): void {
    void history.openHistory();
    runInBackground(discardOtherMemberBlockChecks(context));
    runInBackground(updateModuleCredentials(context));
    runInBackground(lock.reconcileLockState().finally(sync.syncNow));
  }

  function handleAccountChange(account: AccountState, previous: AccountState): void {
    if (getMemberId(account) !== getMemberId(previous)) handleMemberChange();
    else if (isSignedIn(account) && !isSignedIn(previous)) void sync.syncNow();
    if (account.isSignInExpired) runInBackground(auth.completeDeletion());
  }

  function handleLockChange({ activeLockSession }: LockState, previous: LockState): void {
    if (activeLockSession === previous.activeLockSession) return;
    const hasEnded = activeLockSession === null;
    if (hasEnded || activeLockSession.syncState === 'pending') {
      void sync.runTasks(['uploads', 'releases', 'blockChecks']);
    }
    if (hasEnded) runInBackground(auth.completeDeletion());
  }

  function pollReleases(): void {
    if (stores.lock.getState().activeLockSession) void sync.runTasks(['uploads', 'releases']);
  }

  const pollTimer = setInterval(pollReleases, RELEASE_POLL_INTERVAL_MS);
  const subscriptions = [
    adapters.appLifecycle.addListener(handleLifecycleChange),
    adapters.connectivity.addListener(handleConnectivityChange),
    adapters.nfcReader.addStateListener((nfcState) => stores.device.setState({ nfcState })),
    adapters.lockModule.addLockEndedListener(() => runInBackground(lock.reconcileLockState())),
    adapters.lockModule.addProtectionChangedListener(handleProtectionChange),
    stores.account.subscribe(handleAccountChange),
    stores.lock.subscribe(handleLockChange),
    stores.credentials.subscribe(({ registration }, previous) => {
      if (registration !== previous.registration) runInBackground(updateModuleCredentials(context));
    }),
  ];
  sync.startSync();
  handleMemberChange();
  runInBackground(auth.completeDeletion());

  return () => {
    sync.stopSync();
    clearInterval(pollTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
