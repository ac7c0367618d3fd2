import { listLockSessionRows, uploadLockSession } from '../harness/lock-sessions';
import { expect, test } from '../harness/member-fixtures';
import {
  clickButton,
  clickDialogButton,
  confirmDialog,
  selectAction,
} from '../panel/support/actions';
import { getRow } from '../panel/support/locators';

test.beforeEach(async ({ phone, adminPage, member }) => {
  await adminPage.goto('/panel/live-locks');
  await phone.setUpMember(member);
});

test('a release uncovers an app while Hushblock is not running', async ({
  phone,
  adminPage,
  member,
  block,
}) => {
  await phone.lockWithBlock(block);
  await expect(getRow(adminPage, member.displayName)).toBeVisible();
  await phone.reboot();
  await phone.openApp('social');
  await expect(phone.overlay).toBeVisible();

  await clickButton(adminPage, `Release ${member.displayName}`);
  await confirmDialog(adminPage, 'Release');

  await expect(phone.overlay).toBeHidden();
});

test('a release shows as sent until an offline phone reconnects', async ({
  phone,
  adminPage,
  member,
  block,
}) => {
  const row = getRow(adminPage, member.displayName);
  await phone.lockWithBlock(block);
  await clickButton(adminPage, `Release ${member.displayName}`);
  await phone.setDeviceState({ isOnline: false });
  await confirmDialog(adminPage, 'Release');
  await expect(row).toContainText('Release sent');

  await phone.setDeviceState({ isOnline: true });

  await phone.dismissLockEndedSheet();
  await expect(row).toBeHidden();
});

test('Release all reports its progress as the phone unlocks', async ({
  phone,
  adminPage,
  organisation,
  member,
  block,
}) => {
  await uploadLockSession(await organisation.addMember('Leo Martin'), block);
  await phone.lockWithBlock(block);
  await expect(getRow(adminPage, member.displayName)).toBeVisible();

  await adminPage.getByRole('button', { name: /^Release all/ }).click();
  await clickDialogButton(adminPage, 'Release all');

  await phone.dismissLockEndedSheet();
  await expect(adminPage.getByText('1 of 2 released')).toBeVisible();
});

test('Release all ends a lock that is uploaded after the press', async ({
  phone,
  adminPage,
  backend,
  member,
  block,
}) => {
  await phone.setDeviceState({ isOnline: false });
  await phone.lockWithBlock(block);
  await adminPage.getByRole('button', { name: /^Release all/ }).click();
  const releaseResponse = adminPage.waitForResponse(
    (response) => response.request().method() === 'POST',
  );
  await clickDialogButton(adminPage, 'Release all');
  await releaseResponse;

  await phone.setDeviceState({ isOnline: true });

  await phone.dismissLockEndedSheet();
  await expect
    .poll(() => listLockSessionRows(backend, member))
    .toMatchObject([{ end_reason: 'remote' }]);
});

test('removing a locked member ends the lock and returns the app to Join', async ({
  phone,
  adminPage,
  backend,
  organisation,
  member,
  block,
}) => {
  await phone.lockWithBlock(block);
  await adminPage.goto('/panel/members');

  await selectAction(adminPage, member.displayName, 'Remove');
  await confirmDialog(adminPage, 'Remove member');

  await expect(phone.app.getByText(`You were removed from ${organisation.name}`)).toBeVisible();
  await expect(phone.app.getByRole('heading', { name: 'Join your group' })).toBeVisible();
  await expect
    .poll(() => listLockSessionRows(backend, member))
    .toMatchObject([{ end_reason: 'remote' }]);
});
