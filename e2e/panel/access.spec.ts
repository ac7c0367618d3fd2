import { setRosterStaff, updateMember } from '@hushblock/api-client';

import { uploadLockSession } from '../harness/lock-sessions';
import type { TestMember, TestOrganisation } from '../harness/organisation';
import { clickButton, confirmDialog } from './support/actions';
import { expect, test } from './support/fixtures';
import { getRow } from './support/locators';
import { addRoster } from './support/records';

async function addTeacher(organisation: TestOrganisation, student: TestMember) {
  const { client } = organisation.administrator;
  const teacher = await organisation.addMember('Daniel Mensah');
  const roster = await addRoster(organisation, '9B', [student]);
  await updateMember({ client, path: { member_id: teacher.memberId }, body: { role: 'staff' } });
  await setRosterStaff({
    client,
    path: { roster_id: roster.id },
    body: { memberIds: [teacher.memberId] },
  });
  return teacher;
}

test('a signed-out visitor is sent to the sign-in page', async ({ page }) => {
  await page.goto('/panel/members');

  await expect(page).toHaveURL('/auth/sign-in');
});

test('signing out ends the panel session', async ({ adminPage: page }) => {
  await page.goto('/panel/settings');

  await clickButton(page, 'Sign out');

  await expect(page).toHaveURL('/auth/sign-in');
  expect((await page.request.get('/me')).status()).toBe(401);
});

test('a member gets an explanation, and the panel requests no data', async ({
  member,
  openPanel,
}) => {
  const page = await openPanel(member.email);
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto('/panel/members');

  await expect(page.getByRole('heading')).toHaveText('This panel is for administrators');
  expect(requestUrls.filter((url) => url.includes('/admin/'))).toEqual([]);
});

test("staff are redirected from an administrator's page to their own class", async ({
  organisation,
  block,
  member,
  openPanel,
}) => {
  await uploadLockSession(member, block);
  await uploadLockSession(await organisation.addMember('Leo Martin'), block);
  const page = await openPanel((await addTeacher(organisation, member)).email);

  await page.goto('/panel/members');

  await expect(page.getByText('1 of 1 locked')).toBeVisible();
  await expect(getRow(page, 'Leo Martin')).toBeHidden();
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    'Live locks',
    'Settings',
  ]);
});

test('staff release their class', async ({ organisation, block, member, openPanel }) => {
  await uploadLockSession(member, block);
  const page = await openPanel((await addTeacher(organisation, member)).email);

  await clickButton(page, 'Release all 1');
  await confirmDialog(page, 'Release all');

  await expect(getRow(page, member.displayName)).toContainText('Release sent');
});
