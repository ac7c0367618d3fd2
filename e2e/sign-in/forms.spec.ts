import { expect } from '@playwright/test';

import { createAccount } from '../harness/accounts';
import { test } from './fixtures';
import { openNewPasswordStep, requestCode, submitEmail, submitForm } from './steps';

test('a pasted code replaces the typed digits and fills the cells', async ({ page, visit }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await requestCode(visit);
  await page.getByLabel('6-digit code').pressSequentially('99');
  await page.evaluate(() => navigator.clipboard.writeText('Code: 123 456\n'));

  await page.keyboard.press('ControlOrMeta+V');

  await expect(page.locator('.code-cell')).toHaveText([...'123456']);
});

test('Back keeps the email address for correction', async ({ page, visit }) => {
  await requestCode(visit);

  await submitForm(page, 'Back');

  await expect(page.getByLabel('Email address')).toHaveValue(visit.email);
});

test('the password can be shown', async ({ page, visit }) => {
  await submitEmail(visit, 'Use a password');

  await page.getByRole('button', { name: 'Show what I type' }).click();

  await expect(page.getByLabel('Password', { exact: true })).toHaveAttribute('type', 'text');
});

test('resetting a password signs the account in', async ({ page, backend }) => {
  const { email } = await createAccount(backend, 'Maya Okafor');
  await openNewPasswordStep({ page, backend, email });

  await page.getByLabel('New password').fill('another long password');
  await submitForm(page, 'Save and sign in');

  const profileResponse = await page.request.get('/me');
  expect(await profileResponse.json()).toMatchObject({ account: { email } });
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('Enter submits the code', async ({ page, visit }) => {
    const code = await requestCode(visit);

    await page.getByLabel('6-digit code').fill(code);
    await page.keyboard.press('Enter');

    await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();
  });
});
