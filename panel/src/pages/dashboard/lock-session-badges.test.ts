import { expect, it } from 'vitest';

import { getLockSessionBadges } from './lock-session-badges';

const NO_FLAGS = {
  endMethod: null,
  isEndEstimated: false,
  interrupted: false,
  clockChanged: false,
};

it.each([
  [{ endReason: null }, ['Still locked']],
  [{ endReason: 'tap', endMethod: 'nfc' }, ['Tap']],
  [{ endReason: 'tap', endMethod: 'qr' }, ['QR scan']],
  [{ endReason: 'timeout', isEndEstimated: true }, ['12-hour limit', 'Estimated']],
  [
    { endReason: 'remote', interrupted: true, clockChanged: true },
    ['Released', 'Interrupted', 'Clock changed'],
  ],
] as const)('labels %j as %j', (fields, expected) => {
  const badges = getLockSessionBadges({ ...NO_FLAGS, ...fields });

  expect(badges.map(({ label }) => label)).toEqual(expected);
});
