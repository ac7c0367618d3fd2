import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { LockEnd, LockRequest } from '../adapters/lock-module';
import type { BlockCheck } from './block';
import { findScheduledEnd } from './schedule';

export const MAX_LOCK_DURATION_MS = 12 * millisecondsInHour;

export type SyncState = 'pending' | 'synced' | 'rejected';

interface LockSessionFields extends Omit<LockRequest, 'lockSessionId'> {
  id: string;
  memberId: string;
  interrupted: boolean;
  clockChanged: boolean;
  syncState: SyncState;
}

export interface ActiveLockSession extends LockSessionFields {
  /** The check value that started the lock. Null if the session was rebuilt from the module. */
  startHmac8: string | null;
}

export interface EndedLockSession extends LockSessionFields, LockEnd {}

export type LockSession = ActiveLockSession | EndedLockSession;

interface Deadline {
  endAtMs: number;
  endReason: 'schedule' | 'timeout';
}

type Deadlines = Pick<LockSession, 'scheduledEndAtMs' | 'hardEndAtMs'>;

function findScheduledEndAtMs(block: BlockCheck, startedAtMs: number): number | null {
  const scheduledEnd = findScheduledEnd(block.schedules, new Date(startedAtMs));
  if (scheduledEnd) return scheduledEnd.getTime();
  if (block.defaultLockMinutes === null) return null;
  return startedAtMs + block.defaultLockMinutes * millisecondsInMinute;
}

export function calculateDeadlines(block: BlockCheck, startedAtMs: number): Deadlines {
  return {
    scheduledEndAtMs: findScheduledEndAtMs(block, startedAtMs),
    hardEndAtMs: startedAtMs + MAX_LOCK_DURATION_MS,
  };
}

export function getDeadline({ scheduledEndAtMs, hardEndAtMs }: Deadlines): Deadline {
  if (scheduledEndAtMs !== null && scheduledEndAtMs <= hardEndAtMs) {
    return { endAtMs: scheduledEndAtMs, endReason: 'schedule' };
  }
  return { endAtMs: hardEndAtMs, endReason: 'timeout' };
}

/** For a lock that is known to have ended, but whose recorded end was lost. */
export function estimateLockEnd(lockSession: ActiveLockSession, nowMs: number): LockEnd {
  const { endAtMs, endReason } = getDeadline(lockSession);
  const endedAtMs = Math.max(lockSession.startedAtMs, Math.min(nowMs, endAtMs));
  return { endedAtMs, endReason, endMethod: null };
}

export function createLockSession(
  { lockSessionId, ...request }: LockRequest,
  memberId: string,
  startHmac8: string | null,
): ActiveLockSession {
  return {
    ...request,
    id: lockSessionId,
    memberId,
    startHmac8,
    interrupted: false,
    clockChanged: false,
    syncState: 'pending',
  };
}

export function toLockRequest(lockSession: ActiveLockSession): LockRequest {
  return {
    lockSessionId: lockSession.id,
    deviceId: lockSession.deviceId,
    blockId: lockSession.blockId,
    blockLabel: lockSession.blockLabel,
    startMethod: lockSession.startMethod,
    startedAtMs: lockSession.startedAtMs,
    scheduledEndAtMs: lockSession.scheduledEndAtMs,
    hardEndAtMs: lockSession.hardEndAtMs,
  };
}

export function endLockSession(
  { startHmac8: _startHmac8, ...lockSession }: ActiveLockSession,
  end: LockEnd,
): EndedLockSession {
  return { ...lockSession, ...end, syncState: 'pending' };
}

/** Flags never clear. Returns `lockSession` itself if no flag is new. */
export function mergeFlags(
  lockSession: ActiveLockSession,
  flags: Pick<LockSession, 'interrupted' | 'clockChanged'>,
): ActiveLockSession {
  const interrupted = lockSession.interrupted || flags.interrupted;
  const clockChanged = lockSession.clockChanged || flags.clockChanged;
  if (interrupted === lockSession.interrupted && clockChanged === lockSession.clockChanged) {
    return lockSession;
  }
  return { ...lockSession, interrupted, clockChanged, syncState: 'pending' };
}

export function filterByMember(
  queue: EndedLockSession[],
  memberId: string | null | undefined,
): EndedLockSession[] {
  return queue.filter((lockSession) => lockSession.memberId === memberId);
}
