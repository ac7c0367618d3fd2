import { expect, it } from 'vitest';

import { formatWeekdays } from './weekdays';

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon to Fri'],
  [[6, 7], 'Sat, Sun'],
  [[5, 1, 3], 'Mon, Wed, Fri'],
  [[2], 'Tue'],
])('formats weekdays %j as "%s"', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});
