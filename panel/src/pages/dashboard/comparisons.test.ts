import { expect, it } from 'vitest';

import { describeAverageChange, describePhoneCountChange } from './comparisons';

it.each([
  [412, 406, 14, '6 more than the 14 days before'],
  [3, 5, 1, '2 fewer than the day before'],
  [3, 3, 7, 'same as the 7 days before'],
])('compares %i phones with %i over %i days', (count, previousCount, dayCount, expected) => {
  expect(describePhoneCountChange(count, previousCount, dayCount)).toBe(expected);
});

it.each([
  [3120, 3000, '2 min longer than before'],
  [600, 4500, '1 h 5 min shorter than before'],
  [3010, 3000, 'same as before'],
  [3000, null, 'of the locks that have ended'],
  [null, 3000, 'no lock has ended'],
])('compares an average of %s seconds with %s', (seconds, previousSeconds, expected) => {
  expect(describeAverageChange(seconds, previousSeconds)).toBe(expected);
});
