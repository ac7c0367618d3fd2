import { createAccount } from '../harness/accounts';
import { expect, test } from '../harness/fixtures';
import { uploadLockSession } from '../harness/lock-sessions';
import { clickButton, confirmDialog } from './support/actions';

test('a new account creates an organisation and gets the checklist', async ({
  backend,
  openPanel,
}) => {
  const page = await openPanel((await createAccount(backend, 'Ada Byron')).email);

  await page.getByLabel('Name').fill('Harbour Studio');
  await page.getByRole('radio', { name: 'Company' }).click();
  await clickButton(page, 'Create organisation');

  await expect(page.getByRole('heading', { name: 'Welcome, Harbour Studio' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Teams' })).toBeVisible();
});

test('the checklist advances with each step and ends with the first lock', async ({
  adminPage: page,
  organisation,
}) => {
  const currentStep = page.locator('[aria-current=step]');

  await clickButton(page, 'Add blocks');
  await page.getByLabel('Labels').fill('Room 14');
  await confirmDialog(page, 'Add block');
  await expect(currentStep).toContainText('Print its label');

  await clickButton(page, 'Print labels');
  await page.getByRole('article', { name: 'Label for Room 14' }).waitFor();
  await page.pdf();
  await page.goBack();
  await expect(currentStep).toContainText('Invite members');

  const member = await organisation.addMember('Maya Okafor');
  await expect(currentStep).toContainText('Lock a phone');

  await uploadLockSession(member, await organisation.addBlock('Library'));
  await expect(page.getByRole('group', { name: 'Locked now' })).toContainText('1of 2 members');
});
