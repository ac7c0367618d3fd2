import { listLockSessionRows } from '../harness/lock-sessions';
import { expect, test } from '../harness/member-fixtures';
import { getStartOfCurrentHour, getYesterdayAt } from '../harness/time';
import { clickButton, confirmDialog } from '../panel/support/actions';
import { getRow } from '../panel/support/locators';

// The other acceptance checks are in phone/.

test('Acceptance check 10: Release ends the lock with reason remote', async ({
  phone,
  adminPage,
  member,
  block,
}) => {
  await adminPage.goto('/panel/live-locks');
  await phone.setWallClock(getStartOfCurrentHour());
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);

  await clickButton(adminPage, `Release ${member.displayName}`);
  await confirmDialog(adminPage, 'Release');

  await phone.dismissLockEndedSheet();
  await expect(await phone.findHistoryEntries(block)).toContainText('Remote');
  await expect(adminPage.getByRole('heading', { name: 'No phones are locked' })).toBeVisible();
});

test('Acceptance check 11: an offline lock reaches the dashboard with its original times', async ({
  phone,
  adminPage,
  backend,
  member,
  block,
}) => {
  await phone.setUpMember(member);
  await phone.setDeviceState({ isOnline: false });
  await phone.setWallClock(getYesterdayAt('09:02'));
  await phone.lockWithBlock(block);
  await phone.advanceTime({ minutes: 45 });
  await phone.unlockWithBlock(block);
  expect(await listLockSessionRows(backend, member)).toEqual([]);

  await phone.advanceTime({ hours: 3 });
  await phone.setDeviceState({ isOnline: true });

  await expect.poll(() => listLockSessionRows(backend, member)).toHaveLength(1);
  await adminPage.goto('/panel/dashboard');
  await expect(getRow(adminPage, member.displayName)).toContainText(/9:02.*9:47.*45\smin.*Tap/);
});
