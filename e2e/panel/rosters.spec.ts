import { updateMember } from '@hushblock/api-client';

import { uploadLockSession } from '../harness/lock-sessions';
import { clickButton, confirmDialog, selectAction } from './support/actions';
import { expect, test } from './support/fixtures';
import { getDialog, getRow } from './support/locators';
import { addRoster } from './support/records';

const NOAH = { email: 'noah@example.com', displayName: 'Noah Silva' };

test('a class is created and filled with pasted people', async ({ adminPage: page, member }) => {
  await page.goto('/panel/rosters');
  await clickButton(page, 'Add class');
  await page.getByLabel('Name').fill('9B');
  await confirmDialog(page, 'Save');

  await clickButton(page, 'Add people');
  await page.getByLabel('Email addresses').fill(`${member.email}\nNoah Silva <noah@example.com>`);
  await confirmDialog(page, 'Add 2 people');

  await expect(getRow(page, member.displayName)).toContainText('Joined');
  await expect(getRow(page, 'Noah Silva')).toContainText('Not joined yet');
});

test('staff are assigned to a class', async ({ adminPage: page, organisation, member }) => {
  const roster = await addRoster(organisation, '9B', [NOAH]);
  await updateMember({
    client: organisation.administrator.client,
    path: { member_id: member.memberId },
    body: { role: 'staff' },
  });
  await page.goto(`/panel/rosters/${roster.id}`);

  await clickButton(page, 'Choose staff');
  await page.getByRole('checkbox', { name: member.displayName }).check();
  await confirmDialog(page, 'Save');

  await expect(page.getByRole('region', { name: 'Staff' })).toContainText(member.displayName);
});

test('"No supported phone" takes a person out of the count', async ({
  adminPage: page,
  organisation,
  block,
  member,
}) => {
  const roster = await addRoster(organisation, '9B', [member, NOAH]);
  await uploadLockSession(member, block);
  await page.goto(`/panel/rosters/${roster.id}`);

  await selectAction(page, NOAH.displayName, 'Has no supported phone');
  await expect(getRow(page, NOAH.displayName)).toContainText('No supported phone');
  await page.getByRole('link', { name: 'See who is locked' }).click();

  await expect(page.getByText('1 of 1 locked')).toBeVisible();
});

test.describe('with a class open', () => {
  test.beforeEach(async ({ adminPage, organisation }) => {
    const roster = await addRoster(organisation, '9B', [NOAH]);
    await adminPage.goto(`/panel/rosters/${roster.id}`);
  });

  test('taking out its last person leaves it empty', async ({ adminPage: page }) => {
    await selectAction(page, NOAH.displayName, 'Take out of this list');
    await confirmDialog(page, 'Take out');

    await expect(page.getByRole('heading', { name: 'Nobody here yet' })).toBeVisible();
  });

  test('renaming changes the heading', async ({ adminPage: page }) => {
    await selectAction(page, '9B', 'Rename');
    await getDialog(page).getByRole('textbox').fill('10B');
    await confirmDialog(page, 'Save');

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('10B');
  });

  test('deleting returns to the list', async ({ adminPage: page }) => {
    await selectAction(page, '9B', 'Delete');
    await confirmDialog(page, 'Delete class');

    await expect(page.getByRole('heading', { name: 'No classes yet' })).toBeVisible();
  });
});
