import { Mutex } from 'async-mutex';

import { getMemberId } from '../../domain/account';
import type { BlockCheck, BlockRead } from '../../domain/block';
import { calculateDeadlines, createLockSession, getDeadline } from '../../domain/lock-session';
import { applyLockStart } from '../../domain/lock-state';
import { decideRead, type ReadResult } from '../../domain/read-decision';
import { selectBlockChecks } from '../../store/selectors';
import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import { reconcileLockState, startModuleLock } from './reconcile-lock-state';

export interface LockService {
  reconcileLockState: () => Promise<void>;
  /** Starts or ends a lock, or says why not. Makes no network request. */
  applyRead: (read: BlockRead, options?: { isRelockConfirmed: boolean }) => Promise<ReadResult>;
  /** Ends the active lock as `remote` if `lockSessionIds` includes it. */
  releaseLock: (lockSessionIds: string[]) => Promise<void>;
  /** Runs `operation` only if no lock is active, and lets none start until it has finished. */
  runWhileUnlocked: <Result>(operation: () => Promise<Result>) => Promise<Result | 'locked'>;
  getRemainingMs: () => number;
  /** For the countdown to call when it reaches zero. */
  checkDeadline: () => void;
  dismissEndNotice: () => void;
}

export function createLockService(context: ServiceContext): LockService {
  const { adapters, stores } = context;
  const { clock, lockModule } = adapters;
  const mutex = new Mutex();
  /** The module's deadline on the monotonic clock, which moving the wall clock back cannot delay. */
  let monotonicDeadlineMs = Infinity;

  async function refreshLockState(): Promise<void> {
    const status = await reconcileLockState(context);
    const isActive = status !== null && status.end === null;
    monotonicDeadlineMs = isActive ? clock.getMonotonicMs() + status.remainingMs : Infinity;
  }

  async function startLock(block: BlockCheck, read: BlockRead): Promise<void> {
    const memberId = getMemberId(stores.account.getState());
    if (!memberId) throw new Error('A lock session cannot start without a membership');
    const startedAtMs = clock.getNowMs();
    const request = {
      lockSessionId: adapters.createUuid(),
      deviceId: stores.installation.getState().deviceId,
      blockId: block.blockId,
      blockLabel: block.label,
      startMethod: read.method,
      startedAtMs,
      ...calculateDeadlines(block, startedAtMs),
    };
    const activeLockSession = createLockSession(request, memberId, read.hmac8);
    await stores.lock.updateState((state) => applyLockStart(state, activeLockSession));
    await startModuleLock(context, activeLockSession);
  }

  async function applyRead(read: BlockRead, isRelockConfirmed: boolean): Promise<ReadResult> {
    const wasLockedWithBlock = stores.lock.getState().activeLockSession?.blockId === read.blockId;
    await refreshLockState();
    const state = stores.lock.getState();
    // An earlier tap ended the lock but could not be saved. Its repeat must not start another.
    if (wasLockedWithBlock && state.endNotice?.lockSession.endReason === 'tap') return 'unlocked';
    // A second press of "Lock again" must not end the lock that the first press started.
    if (isRelockConfirmed && state.activeLockSession) return 'locked';

    const endNotice = isRelockConfirmed ? null : state.endNotice;
    const blockChecks = selectBlockChecks(stores);
    const decision = decideRead(read, { ...state, endNotice }, blockChecks, clock.getNowMs());
    switch (decision.action) {
      case 'start':
        await startLock(decision.block, read);
        await refreshLockState();
        return 'locked';
      case 'end':
        await lockModule.stopLock(decision.lockSessionId, 'tap', read.method);
        await refreshLockState();
        return 'unlocked';
      case 'confirmRelock':
        await stores.lock.updateState((current) => ({
          ...current,
          endNotice: endNotice && { ...endNotice, relockRead: read },
        }));
        return 'alreadyEnded';
      case 'reject':
        return decision.reason;
    }
  }

  async function releaseLock(lockSessionIds: string[]): Promise<void> {
    await refreshLockState();
    const { activeLockSession } = stores.lock.getState();
    if (!activeLockSession || !lockSessionIds.includes(activeLockSession.id)) return;
    await lockModule.stopLock(activeLockSession.id, 'remote', null);
    await refreshLockState();
  }

  function getRemainingMs(): number {
    const { activeLockSession } = stores.lock.getState();
    if (!activeLockSession) return 0;
    const wallClockRemainingMs = getDeadline(activeLockSession).endAtMs - clock.getNowMs();
    const monotonicRemainingMs = monotonicDeadlineMs - clock.getMonotonicMs();
    return Math.max(0, Math.min(wallClockRemainingMs, monotonicRemainingMs));
  }

  return {
    reconcileLockState: () => mutex.runExclusive(refreshLockState),
    applyRead: (read, options) =>
      mutex.runExclusive(() => applyRead(read, options?.isRelockConfirmed ?? false)),
    releaseLock: (lockSessionIds) => mutex.runExclusive(() => releaseLock(lockSessionIds)),
    runWhileUnlocked: (operation) =>
      mutex.runExclusive(async () => {
        await refreshLockState();
        return stores.lock.getState().activeLockSession ? 'locked' : operation();
      }),
    getRemainingMs,
    checkDeadline: () => runInBackground(mutex.runExclusive(refreshLockState)),
    dismissEndNotice: () =>
      runInBackground(stores.lock.updateState((state) => ({ ...state, endNotice: null }))),
  };
}
