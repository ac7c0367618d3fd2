import { calculateDeadlines, getDeadline, mergeFlags } from './lock-session';
import { buildActiveLockSession, buildBlockCheck, buildSchedule } from './testing/factories';

const STARTED_AT_MS = Date.parse('2027-01-11T08:55Z');

it.each([
  {
    behaviour: 'ends after 12 hours with no schedule',
    block: {},
    expected: { endTime: '20:55', endReason: 'timeout' },
  },
  {
    behaviour: 'ends after defaultLockMinutes with no schedule',
    block: { defaultLockMinutes: 30 },
    expected: { endTime: '09:25', endReason: 'schedule' },
  },
  {
    behaviour: 'prefers a schedule to defaultLockMinutes',
    block: { defaultLockMinutes: 30, schedules: [buildSchedule()] },
    expected: { endTime: '10:00', endReason: 'schedule' },
  },
  {
    behaviour: 'ends after 12 hours if an early tap makes the schedule longer',
    block: { schedules: [buildSchedule({ endTime: '21:00' })] },
    expected: { endTime: '20:55', endReason: 'timeout' },
  },
])('$behaviour', ({ block, expected }) => {
  const deadline = getDeadline(calculateDeadlines(buildBlockCheck(block), STARTED_AT_MS));

  expect(deadline).toEqual({
    endAtMs: Date.parse(`2027-01-11T${expected.endTime}Z`),
    endReason: expected.endReason,
  });
});

describe('mergeFlags', () => {
  const interruptedSession = {
    ...buildActiveLockSession(),
    interrupted: true,
    syncState: 'synced' as const,
  };

  it('never clears a flag', () => {
    const merged = mergeFlags(interruptedSession, { interrupted: false, clockChanged: false });

    expect(merged).toBe(interruptedSession);
  });

  it('makes the lock session pending again for a new flag', () => {
    const merged = mergeFlags(interruptedSession, { interrupted: false, clockChanged: true });

    expect(merged).toMatchObject({ interrupted: true, clockChanged: true, syncState: 'pending' });
  });
});
