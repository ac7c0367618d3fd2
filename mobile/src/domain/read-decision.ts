import { type BlockCheck, type BlockCheckIndex, type BlockPayload, findBlockCheck } from './block';
import type { EndNotice, LockState } from './lock-state';
import { findScheduledEnd } from './schedule';

export type RejectionReason = 'unregisteredBlock' | 'blocksNotDownloaded' | 'wrongBlock';

type ReadDecision =
  | { action: 'start'; block: BlockCheck }
  | { action: 'end'; lockSessionId: string }
  | { action: 'confirmRelock' }
  | { action: 'reject'; reason: RejectionReason };

export type ReadResult =
  'locked' | 'unlocked' | 'alreadyEnded' | 'notLockBlock' | 'failed' | RejectionReason;

/** A tap just after an automatic end is more likely a late attempt to unlock than a new lock. */
function isLateUnlock(endNotice: EndNotice | null, block: BlockCheck, nowMs: number): boolean {
  return (
    endNotice?.lockSession.blockId === block.blockId &&
    endNotice.lockSession.endReason !== 'tap' &&
    findScheduledEnd(block.schedules, new Date(nowMs)) === null
  );
}

export function decideRead(
  payload: BlockPayload,
  { activeLockSession, endNotice }: LockState,
  checksByBlockId: BlockCheckIndex | null,
  nowMs: number,
): ReadDecision {
  const block = findBlockCheck(checksByBlockId, payload);

  // The payload that started the lock ends it even after the block is retired or its secret rotated.
  if (
    activeLockSession?.blockId === payload.blockId &&
    (block || activeLockSession.startHmac8 === payload.hmac8)
  ) {
    return { action: 'end', lockSessionId: activeLockSession.id };
  }
  if (!checksByBlockId) return { action: 'reject', reason: 'blocksNotDownloaded' };
  if (!block) return { action: 'reject', reason: 'unregisteredBlock' };
  if (activeLockSession) return { action: 'reject', reason: 'wrongBlock' };
  if (isLateUnlock(endNotice, block, nowMs)) return { action: 'confirmRelock' };
  return { action: 'start', block };
}
