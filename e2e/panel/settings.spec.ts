import { getOrganisation } from '@hushblock/api-client';
import type { Page } from '@playwright/test';

import { uploadLockSession } from '../harness/lock-sessions';
import { clickButton, clickDialogButton, confirmDialog } from './support/actions';
import { expect, test } from './support/fixtures';
import { getDialog } from './support/locators';

async function submitDeletion(page: Page, typedName: string) {
  await clickButton(page, 'Delete organisation');
  await getDialog(page).getByRole('textbox').fill(typedName);
  await clickDialogButton(page, 'Delete everything');
}

test.beforeEach(({ adminPage }) => adminPage.goto('/panel/settings'));

test('the name, type and timezone are saved', async ({ adminPage: page, organisation }) => {
  await page.getByLabel('Name').fill('Harbour Studio');
  await page.getByRole('radio', { name: 'Company' }).click();
  await page.getByRole('combobox', { name: 'Timezone' }).fill('new york');
  await page.getByRole('option', { name: 'America/New York' }).click();
  await clickButton(page, 'Save changes');

  await expect(page.getByRole('navigation')).toContainText('Harbour Studio');
  const { data } = await getOrganisation({ client: organisation.administrator.client });
  expect(data).toMatchObject({ type: 'company', timezone: 'America/New_York' });
});

test('shortening the retention warns that locks will be deleted', async ({ adminPage: page }) => {
  await expect(page.getByText('Kept for 13 months')).toBeVisible();

  await clickButton(page, 'Change');
  await page.getByLabel('Months to keep locks').fill('6');
  await expect(getDialog(page)).toContainText('Locks older than 6 months will be deleted');
  await confirmDialog(page, 'Save and delete older locks');

  await expect(page.getByText('Kept for 6 months')).toBeVisible();
});

test('the chosen colour scheme survives a reload', async ({ adminPage: page }) => {
  await page.getByText('Dark', { exact: true }).click();

  await page.reload();

  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('deleting the organisation returns to the first-run page', async ({ adminPage: page }) => {
  await submitDeletion(page, 'hillcrest school ');

  await expect(page.getByRole('heading', { name: 'Set up your organisation' })).toBeVisible();
});

test('deletion is refused when the typed name differs', async ({ adminPage: page }) => {
  await submitDeletion(page, 'Hillcrest');

  await expect(getDialog(page)).toContainText("That isn't the organisation's name.");
});

test('deletion is refused while a phone is locked', async ({ adminPage: page, block, member }) => {
  await uploadLockSession(member, block);

  await submitDeletion(page, 'Hillcrest School');

  await expect(getDialog(page).getByRole('alert')).toContainText('still locked');
});
