import { describe, expect, it } from 'vitest';

import { createTimeFormatter } from './time-formatter';

// 09:00 on Thursday 14 January in Auckland, and still Wednesday in UTC.
const NOW = '2027-01-13T20:00:00Z';
const formatter = createTimeFormatter('Pacific/Auckland', false);

describe('formatTime', () => {
  it("uses the organisation's timezone", () => {
    expect(formatter.formatTime(NOW)).toBe('9:00');
  });

  it('follows a 12-hour clock preference', () => {
    expect(createTimeFormatter('America/New_York', true).formatTime(NOW)).toBe('3:00 pm');
  });
});

describe('formatDateTime', () => {
  it.each([
    ['omits the date on the same local day', '2027-01-13T11:00:00Z', '0:00'],
    ['adds the date before local midnight', '2027-01-13T10:59:00Z', 'Wed 13 Jan, 23:59'],
    ['adds the year when it differs', '2026-12-01T20:00:00Z', '2 Dec 2026, 9:00'],
  ])('%s', (_behaviour, instant, expected) => {
    expect(formatter.formatDateTime(instant, NOW)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [null, 'Never'],
    ['2027-01-13T20:03:00Z', 'Just now'],
    ['2027-01-13T19:59:30Z', 'Just now'],
    ['2027-01-13T19:26:00Z', '34 min ago'],
    ['2027-01-13T16:30:00Z', '3 h ago'],
    ['2027-01-13T10:00:00Z', 'Yesterday'],
    ['2027-01-10T20:00:00Z', 'Mon 11 Jan'],
  ])('formats %s as "%s"', (instant, expected) => {
    expect(formatter.formatTimeAgo(instant, NOW)).toBe(expected);
  });
});
