import { millisecondsInHour } from 'date-fns/constants';

import { buildHistoryEntry } from './testing/factories';
import { getDayTotalMs, getWeekStartMs, summariseWeek } from './week-summary';

const MONDAY_MS = Date.parse('2027-01-11T00:00');

it('starts the week on Monday', () => {
  expect(getWeekStartMs(Date.parse('2027-01-17T23:59'))).toBe(MONDAY_MS);
});

it('finds the previous week with an offset of -1', () => {
  expect(getWeekStartMs(Date.parse('2027-01-18T00:00'), -1)).toBe(MONDAY_MS);
});

it('adds up the locks of one day', () => {
  const entries = [
    buildHistoryEntry('2027-01-12T09:00', '2027-01-12T10:00'),
    buildHistoryEntry('2027-01-11T13:00', '2027-01-11T15:00'),
    buildHistoryEntry('2027-01-11T09:00', '2027-01-11T10:00'),
  ];

  expect(getDayTotalMs(entries, Date.parse('2027-01-11T18:00'))).toBe(3 * millisecondsInHour);
});

it('splits a lock across midnight between both days', () => {
  const entry = buildHistoryEntry('2027-01-11T22:00', '2027-01-12T07:00');

  const { days } = summariseWeek([entry], MONDAY_MS);

  expect(days.map(({ totalMs }) => totalMs / millisecondsInHour)).toEqual([2, 7, 0, 0, 0, 0, 0]);
});

it('counts the time, but not the lock, that carries over from the previous week', () => {
  const entry = buildHistoryEntry('2027-01-10T22:00', '2027-01-11T07:00');

  const summary = summariseWeek([entry], MONDAY_MS);

  expect(summary).toMatchObject({ entries: [], totalMs: 7 * millisecondsInHour });
});
