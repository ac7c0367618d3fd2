import { describe, expect, it } from 'vitest';

import { getDurationMinutes, getVisibleHours } from './schedule-times';

describe('getDurationMinutes', () => {
  it.each([
    ['09:00', '10:30', 90],
    ['10:00', '09:00', -60],
    ['09:00', '', NaN],
  ])('from "%s" to "%s" is %d', (startTime, endTime, expected) => {
    expect(getDurationMinutes({ startTime, endTime })).toBe(expected);
  });
});

describe('getVisibleHours', () => {
  it('covers the earliest start and the latest end', () => {
    const spans = [
      { startTime: '14:00', endTime: '15:10' },
      { startTime: '08:45', endTime: '09:30' },
    ];

    expect(getVisibleHours(spans)).toEqual({ firstHour: 8, hourCount: 8 });
  });

  it('pads a late schedule without passing midnight', () => {
    const spans = [{ startTime: '22:00', endTime: '23:59' }];

    expect(getVisibleHours(spans)).toEqual({ firstHour: 19, hourCount: 5 });
  });
});
