import { expect, test } from '../harness/member-fixtures';
import { getStartOfCurrentHour } from '../harness/time';

// Every other test reduces motion, which skips the animation code.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('locking and unlocking work with animations on', async ({ phone, member, block }) => {
  await phone.setWallClock(getStartOfCurrentHour());
  await phone.setUpMember(member);

  await phone.lockWithBlock(block);
  await phone.unlockWithBlock(block);

  await expect(await phone.findHistoryEntries(block)).toBeVisible();
});
