import { uploadLockSession } from '../harness/lock-sessions';
import { clickButton, clickDialogButton, confirmDialog, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { getDialog, getRow } from './support/locators';
import { acknowledgePendingReleases } from './support/records';

test('a release shows as sent until the phone acknowledges it', async ({
  adminPage: page,
  block,
  member,
}) => {
  await uploadLockSession(member, block);
  await page.goto('/panel/live-locks');

  await clickButton(page, `Release ${member.displayName}`);
  await confirmDialog(page, 'Release');
  await expect(getRow(page, member.displayName)).toContainText('Release sent');

  await acknowledgePendingReleases(member);
  await expect(page.getByRole('heading', { name: 'No phones are locked' })).toBeVisible();
});

test('a release that cannot be sent says so', async ({ adminPage: page, block, member }) => {
  await uploadLockSession(member, block);
  await page.goto('/panel/live-locks');
  await clickButton(page, `Release ${member.displayName}`);

  await page.context().setOffline(true);
  await clickDialogButton(page, 'Release');

  await expect(getDialog(page).getByRole('alert')).toContainText("Can't reach the server");
});

test("releasing one block reports progress and leaves the other blocks' locks", async ({
  adminPage: page,
  organisation,
  block,
  member,
}) => {
  await uploadLockSession(member, block);
  await uploadLockSession(
    await organisation.addMember('Leo Martin'),
    await organisation.addBlock('Library'),
  );
  await page.goto('/panel/live-locks');
  await selectOption(page, 'Filter by block', block.label);

  await clickButton(page, 'Release all 1');
  await confirmDialog(page, 'Release all');
  await expect(page.getByText('0 of 1 released')).toBeVisible();
  await acknowledgePendingReleases(member);
  await expect(page.getByText('1 of 1 released')).toBeVisible();

  await selectOption(page, 'Filter by block', 'All blocks');
  await expect(page.locator('tbody tr')).toHaveText([/Leo Martin\s*Locked/]);
});
