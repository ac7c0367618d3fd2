import { expect, it } from 'vitest';

import { getSummarySegments } from './summary-segments';

it.each([
  [
    { lockedCount: 22, attentionCount: 2, expectedCount: 25 },
    ['20 locked', '2 locked, need a look', '3 not locked'],
  ],
  [
    { lockedCount: 5, attentionCount: 1, expectedCount: null },
    ['4 locked', '1 locked, needs a look'],
  ],
  [{ lockedCount: 0, attentionCount: 0, expectedCount: 4 }, ['4 not locked']],
])('splits %j into %j', (counts, expected) => {
  const segments = getSummarySegments({ ...counts, releasableCount: 0 });

  expect(segments.map(({ count, label }) => `${count} ${label}`)).toEqual(expected);
});
