import { expect, it } from 'vitest';

import { formatSeconds } from './duration';

it.each([
  [0, '0 min'],
  [20, '< 1 min'],
  [52 * 60, '52 min'],
  [3590, '1 h'],
  [95 * 60, '1 h 35 min'],
  [16_240 * 3600 + 600, '16,240 h'],
])('formats %i seconds as "%s"', (seconds, expected) => {
  expect(formatSeconds(seconds)).toBe(expected);
});
