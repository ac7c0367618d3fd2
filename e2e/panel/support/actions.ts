import { expect, type Page } from '@playwright/test';

import { getDialog } from './locators';

export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function clickDialogButton(page: Page, name: string) {
  await getDialog(page).getByRole('button', { name, exact: true }).click();
}

/** Submits the dialog and waits until the save has closed it. */
export async function confirmDialog(page: Page, buttonName: string) {
  await clickDialogButton(page, buttonName);
  await expect(getDialog(page)).toBeHidden();
}

export async function selectMenuItem(page: Page, menuName: string, itemName: string) {
  await clickButton(page, menuName);
  await page.getByRole('menuitem', { name: itemName, exact: true }).click();
}

/** Selects an item in the actions menu of the row or card named `subject`. */
export async function selectAction(page: Page, subject: string, itemName: string) {
  await selectMenuItem(page, `Actions for ${subject}`, itemName);
}

export async function selectOption(page: Page, selectName: string, optionName: string) {
  await page.getByRole('combobox', { name: selectName, exact: true }).click();
  await page.getByRole('option', { name: optionName, exact: true }).click();
}

export async function uploadCsv(page: Page, content: string | Buffer) {
  const file = { name: 'classes.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await page.getByLabel('CSV file').setInputFiles(file);
}
