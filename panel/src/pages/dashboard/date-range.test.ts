import { describe, expect, it } from 'vitest';

import { formatDateRange, getToday, parseDateRange } from './date-range';

const TODAY = '2027-01-14';

describe('getToday', () => {
  it("is the date in the organisation's timezone", () => {
    expect(getToday(new Date('2027-01-13T20:00:00Z'), 'Pacific/Auckland')).toBe(TODAY);
  });
});

describe('parseDateRange', () => {
  it.each([
    ['days=1', { startDate: TODAY, endDate: TODAY }],
    ['days=30', { startDate: '2026-12-16', endDate: TODAY }],
    ['startDate=2026-10-01&endDate=2026-10-31', { startDate: '2026-10-01', endDate: '2026-10-31' }],
  ])('reads "%s"', (search, expected) => {
    expect(parseDateRange(new URLSearchParams(search), TODAY)).toEqual(expected);
  });

  it.each([
    '',
    'days=-3',
    'startDate=2026-10-31&endDate=2026-10-01',
    'startDate=2026-02-30&endDate=2026-03-01',
  ])('uses the last 14 days for "%s"', (search) => {
    expect(parseDateRange(new URLSearchParams(search), TODAY)).toEqual({
      startDate: '2027-01-01',
      endDate: TODAY,
    });
  });
});

describe('formatDateRange', () => {
  it.each([
    [{ startDate: TODAY, endDate: TODAY }, /^Today$/],
    [{ startDate: '2027-01-08', endDate: TODAY }, /^Last 7 days$/],
    [{ startDate: '2026-10-01', endDate: '2026-10-31' }, /^1\s?–\s?31 Oct 2026$/],
  ])('labels %j', (range, expected) => {
    expect(formatDateRange(range, TODAY)).toMatch(expected);
  });
});
