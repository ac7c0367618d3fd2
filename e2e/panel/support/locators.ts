import type { Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 360, height: 740 };

export function getRow(page: Page, text: string) {
  return page.getByRole('row').filter({ hasText: text });
}

export function getDialog(page: Page) {
  return page.getByRole('dialog');
}
