import { getProfile, requestDeletion } from '@hushblock/api-client';
import { subMinutes } from 'date-fns';

import { uploadLockSession } from '../harness/lock-sessions';
import { clickButton, clickDialogButton, confirmDialog, selectAction } from './support/actions';
import { expect, test } from './support/fixtures';
import { getDialog, getRow } from './support/locators';
import { insertLockedMembers, setLastContact } from './support/records';

test("a member's row shows the role, the phone and the last contact", async ({
  adminPage: page,
  backend,
  block,
  member,
}) => {
  const now = new Date();
  await uploadLockSession(member, block);
  await setLastContact(backend, member, subMinutes(now, 20));
  await page.clock.setFixedTime(now);

  await page.goto('/panel/members');

  const row = getRow(page, member.displayName);
  await expect(row.locator('[data-label=Role]')).toHaveText('Member');
  await expect(row).toContainText('Android 16 · NFC');
  await expect(row).toContainText('20 min ago');
});

test('a search from a later page finds a member, ignoring accents', async ({
  adminPage: page,
  backend,
  organisation,
  block,
}) => {
  await insertLockedMembers(backend, block.id, 30);
  await organisation.addMember('Chloé Dubois');
  await page.goto('/panel/members');
  await clickButton(page, 'Next page');
  await expect(page.getByText('26–32 of 32')).toBeVisible();

  await page.getByRole('searchbox').fill('chloe');

  await expect(page.locator('tbody tr')).toHaveText([/Chloé Dubois/]);
});

test("a member's role is changed", async ({ adminPage: page, member }) => {
  await page.goto('/panel/members');

  await selectAction(page, member.displayName, 'Edit role and phone');
  await page.getByRole('radio', { name: 'Staff' }).check();
  await confirmDialog(page, 'Save');

  await expect(getRow(page, member.displayName)).toContainText('Staff');
});

test("the essential app limit reaches the member's profile", async ({
  adminPage: page,
  member,
}) => {
  await page.goto('/panel/members');

  await selectAction(page, member.displayName, 'Edit role and phone');
  await page.getByRole('radiogroup', { name: 'Essential apps' }).getByText('2').click();
  await confirmDialog(page, 'Save');

  await expect(getRow(page, member.displayName)).toContainText('2 essential apps');
  const { data: profile } = await getProfile({ client: member.client });
  expect(profile.membership?.exemptPackageLimit).toBe(2);
});

test('a removed member can be restored', async ({ adminPage: page, member }) => {
  await page.goto('/panel/members');
  await selectAction(page, member.displayName, 'Remove');
  await confirmDialog(page, 'Remove member');
  await expect(getRow(page, member.displayName)).toBeHidden();

  await page.getByText('Removed', { exact: true }).click();
  await clickButton(page, `Restore ${member.displayName}`);
  await clickButton(page, 'Show current members');

  await expect(getRow(page, member.displayName)).toBeVisible();
});

test('removing the last administrator is refused in the dialog', async ({
  adminPage: page,
  organisation,
}) => {
  await page.goto('/panel/members');

  await selectAction(page, organisation.administrator.displayName, 'Remove');
  await clickDialogButton(page, 'Remove member');

  await expect(getDialog(page).getByRole('alert').last()).toContainText('administrator');
});

test('a deletion request is listed with its status', async ({ adminPage: page, block, member }) => {
  // The active lock keeps the request from being processed during the test.
  await uploadLockSession(member, block);
  await requestDeletion({ client: member.client });

  await page.goto('/panel/members');

  await expect(
    page.getByRole('table', { name: 'Deletion requests' }).getByRole('cell'),
  ).toContainText([member.displayName, 'Received']);
});
