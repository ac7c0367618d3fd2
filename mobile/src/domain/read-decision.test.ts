import type { EndReason } from '../adapters/lock-module';
import { type BlockCheck, type BlockPayload, indexBlockChecks } from './block';
import { applyLockEnd, type LockState } from './lock-state';
import { decideRead } from './read-decision';
import { buildActiveLockSession, buildBlockCheck, buildSchedule } from './testing/factories';

const NOW_MS = Date.parse('2027-01-11T09:30Z');
const LIBRARY = buildBlockCheck();
const ROTATED_LIBRARY = buildBlockCheck({ hmac8: 'cccc3333' });
const GYM = buildBlockCheck({ blockId: 'gym', hmac8: 'bbbb2222' });

const UNLOCKED: LockState = { activeLockSession: null, queue: [], endNotice: null };
const LOCKED: LockState = { ...UNLOCKED, activeLockSession: buildActiveLockSession(LIBRARY) };

function getDecision(
  payload: BlockPayload,
  state: LockState,
  cached: BlockCheck[] = [LIBRARY, GYM],
) {
  return decideRead(payload, state, indexBlockChecks(cached), NOW_MS);
}

function buildEndedState(endReason: EndReason) {
  return applyLockEnd(LOCKED, { endedAtMs: NOW_MS, endReason, endMethod: null });
}

describe('while unlocked', () => {
  it('starts a lock on a cached block', () => {
    expect(getDecision(LIBRARY, UNLOCKED)).toEqual({ action: 'start', block: LIBRARY });
  });

  it.each([
    ['an unknown block', { blockId: 'unknown', hmac8: LIBRARY.hmac8 }],
    ['a wrong check value', { blockId: LIBRARY.blockId, hmac8: '00000000' }],
  ])('rejects %s as unregistered', (_description, payload) => {
    expect(getDecision(payload, UNLOCKED)).toMatchObject({ reason: 'unregisteredBlock' });
  });

  it('says when no checks have been downloaded', () => {
    const decision = decideRead(LIBRARY, UNLOCKED, null, NOW_MS);

    expect(decision).toMatchObject({ reason: 'blocksNotDownloaded' });
  });
});

describe('while locked', () => {
  it.each([
    ['the same block', LIBRARY, [LIBRARY]],
    ['the same block after it is retired', LIBRARY, []],
    ['the starting payload after a rotation', LIBRARY, [ROTATED_LIBRARY]],
    ['the current payload after a rotation', ROTATED_LIBRARY, [ROTATED_LIBRARY]],
  ])('ends the lock for %s', (_description, payload, cached) => {
    expect(getDecision(payload, LOCKED, cached).action).toBe('end');
  });

  it('keeps the lock for another block', () => {
    expect(getDecision(GYM, LOCKED)).toEqual({ action: 'reject', reason: 'wrongBlock' });
  });

  it('keeps the lock for the same block id with a wrong check value', () => {
    const decision = getDecision({ ...LIBRARY, hmac8: '00000000' }, LOCKED);

    expect(decision).toEqual({ action: 'reject', reason: 'unregisteredBlock' });
  });
});

describe('while the end notice is showing', () => {
  it.each(['schedule', 'timeout', 'remote'] as const)('asks first after a %s end', (endReason) => {
    expect(getDecision(LIBRARY, buildEndedState(endReason)).action).toBe('confirmRelock');
  });

  it('starts a lock after an end by tap', () => {
    expect(getDecision(LIBRARY, buildEndedState('tap')).action).toBe('start');
  });

  it('starts a lock on another block', () => {
    expect(getDecision(GYM, buildEndedState('schedule')).action).toBe('start');
  });

  it('starts a lock if a schedule applies now', () => {
    const cached = [buildBlockCheck({ schedules: [buildSchedule()] })];

    expect(getDecision(LIBRARY, buildEndedState('schedule'), cached).action).toBe('start');
  });
});
