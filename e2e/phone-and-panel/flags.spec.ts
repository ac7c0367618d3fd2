import { subHours } from 'date-fns';

import { expect, test } from '../harness/member-fixtures';
import { getRow } from '../panel/support/locators';

test.beforeEach(async ({ phone, adminPage, member, block }) => {
  await adminPage.goto('/panel/live-locks');
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);
});

test('turning accessibility off shows as Interrupted in Live locks', async ({
  phone,
  adminPage,
  member,
}) => {
  await phone.setProtection({ accessibility: false });

  await expect(phone.app.getByText('Lock protection off')).toBeVisible();
  await expect(getRow(adminPage, member.displayName)).toContainText('Interrupted');
});

test('moving the clock shows as Clock changed in Live locks', async ({
  phone,
  adminPage,
  member,
}) => {
  await phone.setWallClock(subHours(new Date(), 1));

  await expect(getRow(adminPage, member.displayName)).toContainText('Clock changed');
  await phone.expectLocked();
});
