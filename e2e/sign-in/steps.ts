import type { Page } from '@playwright/test';

import { waitForSignInCode } from '../../dev/stack/inbox-client';
import type { Backend } from '../harness/backend';

export interface SignInVisit {
  page: Page;
  backend: Backend;
  email: string;
}

/** Presses a submit button and waits for the page that the server responds with. */
export async function submitForm(page: Page, buttonName: string) {
  const nextPageLoad = page.waitForEvent('load');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await nextPageLoad;
}

export async function submitEmail({ page, email }: SignInVisit, buttonName: string) {
  await page.goto('/auth/sign-in');
  await page.getByLabel('Email address').fill(email);
  await submitForm(page, buttonName);
}

export async function requestCode(visit: SignInVisit): Promise<string> {
  await submitEmail(visit, 'Email me a code');
  return waitForSignInCode(visit.backend.devToolsUrl, visit.email);
}

export async function submitCode(page: Page, code: string) {
  await page.getByLabel('6-digit code').fill(code);
  await submitForm(page, 'Continue');
}

export async function submitWrongCodes(visit: SignInVisit, attemptCount: number) {
  const wrongCode = (await requestCode(visit)) === '481926' ? '481927' : '481926';
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await submitCode(visit.page, wrongCode);
  }
}

export async function openNewPasswordStep(visit: SignInVisit) {
  await submitEmail(visit, 'Use a password');
  await submitForm(visit.page, 'Forgot your password?');
  await submitCode(visit.page, await waitForSignInCode(visit.backend.devToolsUrl, visit.email));
}
