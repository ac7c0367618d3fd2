import type { LockEnd, LockRequest } from '../../mobile/src/adapters/lock-module';
import type { DeviceClock, Lock } from './state';

const MAX_LOCK_DURATION_MS = 12 * 60 * 60_000;
const CLOCK_TOLERANCE_MS = 2 * 60_000;

export function getDeadlineMs({ startedAtMs, scheduledEndAtMs, hardEndAtMs }: LockRequest): number {
  return Math.min(scheduledEndAtMs ?? hardEndAtMs, hardEndAtMs, startedAtMs + MAX_LOCK_DURATION_MS);
}

export function createCheckpoint(lockedMs: number, clock: DeviceClock): Lock['checkpoint'] {
  return {
    lockedMs,
    elapsedRealtimeMs: clock.getElapsedRealtimeMs(),
    bootCount: clock.getBootCount(),
  };
}

function measureLockedMs({ checkpoint, clockChanged, request }: Lock, clock: DeviceClock): number {
  if (clock.getBootCount() === checkpoint.bootCount) {
    return checkpoint.lockedMs + clock.getElapsedRealtimeMs() - checkpoint.elapsedRealtimeMs;
  }
  const runningMs = checkpoint.lockedMs + clock.getElapsedRealtimeMs();
  // Only the wall clock spans a reboot, and it is unusable once it has been changed.
  if (clockChanged) return runningMs;
  return Math.max(runningMs, clock.getWallClockMs() - request.startedAtMs);
}

/** Moves the checkpoint to the present. The functions below expect a lock that is up to date. */
export function advanceCheckpoint(lock: Lock, clock: DeviceClock): Lock {
  const lockedMs = measureLockedMs(lock, clock);
  const driftMs = clock.getWallClockMs() - lock.request.startedAtMs - lockedMs;
  return {
    ...lock,
    checkpoint: createCheckpoint(lockedMs, clock),
    clockChanged: lock.clockChanged || Math.abs(driftMs) > CLOCK_TOLERANCE_MS,
  };
}

function getMeasuredTimeMs({ request, checkpoint }: Lock): number {
  return request.startedAtMs + checkpoint.lockedMs;
}

export function getRemainingMs(lock: Lock, wallClockMs: number): number {
  return Math.max(0, getDeadlineMs(lock.request) - Math.max(wallClockMs, getMeasuredTimeMs(lock)));
}

export function getEndedAtMs(lock: Lock, wallClockMs: number): number {
  const endedAtMs = lock.clockChanged ? getMeasuredTimeMs(lock) : wallClockMs;
  return Math.max(lock.request.startedAtMs, Math.min(endedAtMs, getDeadlineMs(lock.request)));
}

export function createDeadlineEnd(lock: Lock): LockEnd {
  const deadlineMs = getDeadlineMs(lock.request);
  return {
    endedAtMs: getEndedAtMs(lock, deadlineMs),
    endReason: deadlineMs === lock.request.scheduledEndAtMs ? 'schedule' : 'timeout',
    endMethod: null,
  };
}
