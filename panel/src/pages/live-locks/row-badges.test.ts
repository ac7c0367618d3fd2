import { expect, it } from 'vitest';

import { getRowBadges } from './row-badges';

const NO_FLAGS = {
  endMethod: null,
  interrupted: false,
  clockChanged: false,
  noContact: false,
  releaseSent: false,
};

it.each([
  [{ status: 'interrupted', interrupted: true }, ['Interrupted']],
  [
    { status: 'interrupted', interrupted: true, clockChanged: true },
    ['Interrupted', 'Clock changed'],
  ],
  [{ status: 'release_sent', releaseSent: true, noContact: true }, ['Release sent', 'No contact']],
  [{ status: 'unlocked_early', endMethod: 'nfc' }, ['Unlocked early']],
  [{ status: 'unlocked_early', endMethod: 'qr' }, ['Unlocked early · QR']],
] as const)('labels %j as %j', (fields, expected) => {
  expect(getRowBadges({ ...NO_FLAGS, ...fields }).map(({ label }) => label)).toEqual(expected);
});
