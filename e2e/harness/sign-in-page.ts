import { expect, type Page } from '@playwright/test';

import { waitForSignInCode } from '../../dev/stack/inbox-client';
import { TEST_PASSWORD } from './accounts';
import type { Backend } from './backend';

/** `page` must be showing the hosted sign-in page. */
export async function signInWithPassword(page: Page, email: string) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Use a password' }).click();
  await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Creates an account with the code that the server sends over SMTP. */
export async function signUpWithCode(
  page: Page,
  backend: Backend,
  { email, displayName }: { email: string; displayName: string },
) {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('6-digit code').fill(await waitForSignInCode(backend.devToolsUrl, email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Your name').fill(displayName);
  await page.getByRole('button', { name: 'Create account' }).click();
}
