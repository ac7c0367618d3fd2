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
    ['days=1', { from: TODAY, to: TODAY }],
    ['days=30', { from: '2026-12-16', to: TODAY }],
    ['from=2026-10-01&to=2026-10-31', { from: '2026-10-01', to: '2026-10-31' }],
  ])('reads "%s"', (search, expected) => {
    expect(parseDateRange(new URLSearchParams(search), TODAY)).toEqual(expected);
  });

  it.each(['', 'days=-3', 'from=2026-10-31&to=2026-10-01', 'from=2026-02-30&to=2026-03-01'])(
    'uses the last 14 days for "%s"',
    (search) => {
      expect(parseDateRange(new URLSearchParams(search), TODAY)).toEqual({
        from: '2027-01-01',
        to: TODAY,
      });
    },
  );
});

describe('formatDateRange', () => {
  it.each([
    [{ from: TODAY, to: TODAY }, /^Today$/],
    [{ from: '2027-01-08', to: TODAY }, /^Last 7 days$/],
    [{ from: '2026-10-01', to: '2026-10-31' }, /^1\s?–\s?31 Oct 2026$/],
  ])('labels %j', (range, expected) => {
    expect(formatDateRange(range, TODAY)).toMatch(expected);
  });
});
