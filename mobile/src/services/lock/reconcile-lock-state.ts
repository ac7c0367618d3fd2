import type { LockStatus } from '../../adapters/lock-module';
import { getExemptPackages } from '../../domain/essential-apps';
import {
  type ActiveLockSession,
  createLockSession,
  estimateLockEnd,
  toLockRequest,
} from '../../domain/lock-session';
import { applyLockEnd, applyLockStart, applyLockStatus } from '../../domain/lock-state';
import { getUploadingMemberId } from '../../domain/profile';
import type { ServiceContext } from '../service-context';

export async function startModuleLock(
  { adapters: { lockModule }, stores }: ServiceContext,
  lockSession: ActiveLockSession,
): Promise<void> {
  await lockModule.setExemptPackages(getExemptPackages(stores.account.getState()));
  await lockModule.startLock(toLockRequest(lockSession));
}

function isAlreadyEndedError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_LOCK_ALREADY_ENDED';
}

/** The module has no lock: the process died before `startLock`, or the module lost its state. */
async function restoreModuleLock(context: ServiceContext): Promise<void> {
  const { lock } = context.stores;
  const { activeLockSession } = lock.getState();
  if (!activeLockSession) return;

  // No app was covered in the meantime.
  await lock.updateState((state) =>
    applyLockStatus(state, { interrupted: true, clockChanged: false, end: null }),
  );
  try {
    await startModuleLock(context, activeLockSession);
  } catch (error) {
    if (!isAlreadyEndedError(error)) throw error;
    const end = estimateLockEnd(activeLockSession, context.adapters.clock.getNowMs());
    await lock.updateState((state) => applyLockEnd(state, end));
  }
}

/** Rebuilds a lock session that storage lost, so that its block can still end it. */
function restoreLockSession({ stores }: ServiceContext, status: LockStatus): Promise<void> {
  const memberId = getUploadingMemberId(stores.account.getState().profile);
  return stores.lock.updateState((state) => {
    if (!memberId || state.activeLockSession) return state;
    if (state.queue.some(({ id }) => id === status.lockSessionId)) return state;
    return applyLockStart(state, createLockSession(status.request, memberId, null));
  });
}

async function stopRemovedMemberLock({ adapters, stores }: ServiceContext): Promise<void> {
  const { profile } = stores.account.getState();
  const { activeLockSession } = stores.lock.getState();
  if (profile && activeLockSession && profile.membership?.memberId !== activeLockSession.memberId) {
    await adapters.lockModule.stopLock(activeLockSession.id, 'remote', null);
  }
}

/**
 * Makes the lock store and the module agree, and resolves to the module's status. Every step is
 * idempotent, so the next call completes one that was cut short. Calls must not overlap.
 */
export async function reconcileLockState(context: ServiceContext): Promise<LockStatus | null> {
  const { lockModule } = context.adapters;

  const initialStatus = await lockModule.getLockStatus();
  await (initialStatus ? restoreLockSession(context, initialStatus) : restoreModuleLock(context));
  await stopRemovedMemberLock(context);

  const status = await lockModule.getLockStatus();
  if (!status) return null;
  await context.stores.lock.updateState((state) =>
    state.activeLockSession?.id === status.lockSessionId ? applyLockStatus(state, status) : state,
  );
  if (status.end) await lockModule.acknowledgeLockEnd(status.lockSessionId);
  return status;
}
