import { groupEntriesByDay, mergeEntries } from './history';
import { buildHistoryEntry } from './testing/factories';

const MONDAY_MORNING = buildHistoryEntry('2027-01-11T09:00', '2027-01-11T10:00');
const MONDAY_NIGHT = buildHistoryEntry('2027-01-11T22:00', '2027-01-12T07:00');
const TUESDAY = buildHistoryEntry('2027-01-12T09:00', '2027-01-12T10:00');

it('merges entries newest first', () => {
  const merged = mergeEntries([TUESDAY, MONDAY_MORNING], [MONDAY_NIGHT]);

  expect(merged).toEqual([TUESDAY, MONDAY_NIGHT, MONDAY_MORNING]);
});

it('replaces an entry with an override of the same id', () => {
  const override = { ...TUESDAY, syncState: 'pending' as const };

  expect(mergeEntries([TUESDAY], [override])).toEqual([override]);
});

it('groups entries by the day on which they started', () => {
  expect(groupEntriesByDay([TUESDAY, MONDAY_NIGHT, MONDAY_MORNING])).toEqual([
    { dayStartMs: Date.parse('2027-01-12T00:00'), entries: [TUESDAY] },
    { dayStartMs: Date.parse('2027-01-11T00:00'), entries: [MONDAY_NIGHT, MONDAY_MORNING] },
  ]);
});
