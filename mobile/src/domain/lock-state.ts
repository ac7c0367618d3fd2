import type { LockEnd, LockStatus } from '../adapters/lock-module';
import type { BlockRead } from './block';
import {
  type ActiveLockSession,
  type EndedLockSession,
  endLockSession,
  type LockSession,
  mergeFlags,
} from './lock-session';

/** The "Lock ended" sheet, until the member dismisses it. */
export interface EndNotice {
  lockSession: EndedLockSession;
  /** A later read of the same block, which starts a lock only once it is confirmed. */
  relockRead: BlockRead | null;
}

/** One stored value, so that starting or ending a lock is one atomic write. */
export interface LockState {
  activeLockSession: ActiveLockSession | null;
  /** Ended lock sessions that the server has not answered for, oldest first, of every member. */
  queue: EndedLockSession[];
  endNotice: EndNotice | null;
}

export function applyLockStart(state: LockState, activeLockSession: ActiveLockSession): LockState {
  return { ...state, activeLockSession, endNotice: null };
}

export function applyLockEnd(state: LockState, end: LockEnd): LockState {
  if (!state.activeLockSession) return state;
  const lockSession = endLockSession(state.activeLockSession, end);
  return {
    activeLockSession: null,
    queue: [...state.queue, lockSession],
    endNotice: { lockSession, relockRead: null },
  };
}

/** Returns `state` itself if `status` adds nothing to it. */
export function applyLockStatus(
  state: LockState,
  status: Pick<LockStatus, 'interrupted' | 'clockChanged' | 'end'>,
): LockState {
  if (!state.activeLockSession) return state;
  const activeLockSession = mergeFlags(state.activeLockSession, status);
  if (status.end) return applyLockEnd({ ...state, activeLockSession }, status.end);
  return activeLockSession === state.activeLockSession ? state : { ...state, activeLockSession };
}

export function listPendingUploads(
  { queue, activeLockSession }: LockState,
  memberId: string | null,
): LockSession[] {
  const lockSessions = activeLockSession ? [...queue, activeLockSession] : queue;
  return lockSessions.filter(
    (lockSession) => lockSession.memberId === memberId && lockSession.syncState === 'pending',
  );
}

/** The server's answers, keyed by object identity, so a row that changed in flight has no answer. */
export type UploadOutcomes = Map<LockSession, 'synced' | 'rejected'>;

export function applyUploadOutcomes(state: LockState, outcomes: UploadOutcomes): LockState {
  const { activeLockSession } = state;
  const syncState = activeLockSession && outcomes.get(activeLockSession);
  return {
    ...state,
    activeLockSession: syncState ? { ...activeLockSession, syncState } : activeLockSession,
    queue: state.queue.filter((lockSession) => !outcomes.has(lockSession)),
  };
}
