import { getOrganisation } from '@hushblock/api-client';

import { clickButton, confirmDialog } from './support/actions';
import { expect, test } from './support/fixtures';

test('the invite code is copied to the clipboard', async ({ adminPage: page, organisation }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/panel/members');

  await clickButton(page, 'Copy code');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(organisation.inviteCode);
});

test('a new invite code replaces the old one', async ({ adminPage: page, organisation }) => {
  await page.goto('/panel/members');

  await clickButton(page, 'New code');
  await confirmDialog(page, 'Make new code');

  const { data } = await getOrganisation({ client: organisation.administrator.client });
  expect(data.inviteCode).not.toBe(organisation.inviteCode);
  await expect(page.getByRole('region', { name: 'Invite' })).toContainText(data.inviteCode);
});
