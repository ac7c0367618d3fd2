import { listLockSessionRows } from '../harness/lock-sessions';
import { expect, test } from '../harness/member-fixtures';
import { getYesterdayAt } from '../harness/time';

test.beforeEach(async ({ phone, member, block }) => {
  await phone.setWallClock(getYesterdayAt('08:00'));
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);
});

test('a reboot keeps apps covered until the block is tapped again', async ({ phone, block }) => {
  await phone.reboot();

  await phone.systemUi.getByRole('button', { name: 'Chatter' }).click();
  await phone.overlay.getByRole('button', { name: 'open Hushblock' }).click();
  await phone.expectLocked();
  await phone.unlockWithBlock(block);
});

test('a lock that expires while the app is not running ends at its deadline', async ({
  phone,
  block,
}) => {
  await phone.reboot();

  await phone.advanceTime({ hours: 14 });
  await phone.openApp('hushblock');

  await phone.dismissLockEndedSheet();
  await expect(await phone.findHistoryEntries(block)).toContainText(/12\sh\W*Timeout/);
});

test('History returns after a reinstall', async ({ phone, backend, member, block }) => {
  await phone.unlockWithBlock(block);
  await expect
    .poll(() => listLockSessionRows(backend, member))
    .toMatchObject([{ end_reason: 'tap' }]);

  await phone.reinstall();
  await phone.setUpMember(member);

  await expect(await phone.findHistoryEntries(block)).toContainText('Tap');
});

test('a locked phone opens on its lock after a restart with no network', async ({ phone }) => {
  await phone.setDeviceState({ isOnline: false });

  await phone.page.reload();

  await phone.expectLocked();
});
