import { clickButton, selectOption, uploadCsv } from './support/actions';
import { expect, test } from './support/fixtures';
import { getRow } from './support/locators';

const CSV =
  'Name;E-mail;Class\r\nZoë Müller;zoe@example.com;9B\r\nTom Baker;tom.example.com;9B\r\n';

test.beforeEach(({ adminPage }) => adminPage.goto('/panel/rosters/import'));

test("a Windows file is previewed with each row's problem, then imported", async ({
  adminPage: page,
}) => {
  await uploadCsv(page, Buffer.from(CSV, 'latin1'));
  await expect(getRow(page, 'Row 2')).toContainText('Zoë Müller');
  await expect(getRow(page, 'Row 3')).toContainText("isn't an email address");

  await clickButton(page, 'Import 1 row');

  await expect(page.getByRole('link', { name: 'Manage 9B' })).toBeVisible();
});

test('a file that was already imported has nothing to add', async ({ adminPage: page }) => {
  await uploadCsv(page, CSV);
  await clickButton(page, 'Import 1 row');
  await page.getByRole('link', { name: 'Import CSV' }).click();

  await uploadCsv(page, CSV);

  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});

test('an unrecognised column is mapped manually', async ({ adminPage: page }) => {
  await uploadCsv(page, 'Email,Locker,Cohort code\nzoe@example.com,7,12A');

  await selectOption(page, 'Class', 'Cohort code');
  await clickButton(page, 'Import 1 row');

  await expect(page.getByRole('link', { name: 'Manage 12A' })).toBeVisible();
});

test('a file that the server refuses is explained', async ({ adminPage: page }) => {
  await uploadCsv(page, '\n');

  await expect(page.getByText('This file is empty')).toBeVisible();
});

test('a file over 5 MB is refused', async ({ adminPage: page }) => {
  await uploadCsv(page, Buffer.alloc(5 * 1024 * 1024 + 1, 'a'));

  await expect(page.getByRole('alert')).toContainText('larger than 5 MB');
});
