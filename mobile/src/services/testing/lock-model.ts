import type { FakeBlock } from '../../../../dev/fake-api';
import type { LockEnd } from '../../adapters/lock-module';
import type { ActiveLockSession } from '../../domain/lock-session';
import { HOUR_MS, MINUTE_MS } from './fake-timers';

interface ModelLockSession {
  id: string;
  memberId: string;
  block: FakeBlock;
  startedAtMs: number;
  /** Time passed plus forward clock changes: the most that either clock can have measured. */
  maxElapsedMs: number;
  isReleased: boolean;
  end: LockEnd | null;
}

/**
 * What has happened to the phone, kept apart from the app's own state. A fault can cut any step
 * short, so the model is told of each start and end, and checks that it had a cause.
 */
export class LockModel {
  readonly lockSessions: ModelLockSession[] = [];
  /** Includes restored members, since a delayed response can still report their removal. */
  readonly removedMemberIds = new Set<string>();
  readonly violations: string[] = [];
  /** Set only during a tap. */
  tappedBlock: FakeBlock | null = null;

  get activeLockSession() {
    return this.lockSessions.find(({ end }) => end === null);
  }

  advanceClock(durationMs: number) {
    const lockSession = this.activeLockSession;
    if (lockSession) lockSession.maxElapsedMs += Math.max(0, durationMs);
  }

  recordStart({ id, memberId, blockId }: ActiveLockSession, startedAtMs: number) {
    if (this.lockSessions.some((lockSession) => lockSession.id === id)) return;
    if (this.activeLockSession) this.violations.push(`${id} started during another lock session`);
    const block = this.tappedBlock;
    if (block?.id !== blockId) {
      this.violations.push(`${id} started without a tap on its block`);
      return;
    }
    const progress = { maxElapsedMs: 0, isReleased: false, end: null };
    this.lockSessions.push({ id, memberId, block, startedAtMs, ...progress });
  }

  recordEnd(id: string, end: LockEnd) {
    const lockSession = this.activeLockSession;
    if (lockSession?.id !== id) {
      this.violations.push(`${id} ended while it was not active`);
      return;
    }
    if (!this.hasCause(lockSession, end)) {
      this.violations.push(`${id} ended with reason ${end.endReason} and no cause`);
    }
    lockSession.end = end;
  }

  private hasCause(lockSession: ModelLockSession, { endReason }: LockEnd) {
    const { block, isReleased, maxElapsedMs, memberId } = lockSession;
    switch (endReason) {
      case 'tap':
        return this.tappedBlock === block;
      case 'schedule':
        return maxElapsedMs >= (block.defaultLockMinutes ?? Infinity) * MINUTE_MS;
      case 'timeout':
        return maxElapsedMs >= 12 * HOUR_MS;
      case 'remote':
        return isReleased || this.removedMemberIds.has(memberId);
    }
  }
}
