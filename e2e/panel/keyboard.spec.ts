import type { Locator, Page } from '@playwright/test';

import { uploadLockSession } from '../harness/lock-sessions';
import { clickButton, confirmDialog } from './support/actions';
import { expect, test } from './support/fixtures';
import { getDialog, getRow } from './support/locators';

const MAX_TAB_PRESS_COUNT = 30;

/** Presses Tab until `target` has focus, then presses `key`. */
async function activateByKeyboard(page: Page, target: Locator, key = 'Enter') {
  await target.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
    // Mantine's focus trap corrects focus in a zero-delay timer, which must run before the next key.
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  }
  await expect(target).toBeFocused();
  await page.keyboard.press(key);
}

test('the first tab stop skips the navigation', async ({ adminPage: page }) => {
  await page.getByRole('heading', { level: 1 }).waitFor();

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('main')).toBeFocused();
});

test('a lock is released with the keyboard alone', async ({ adminPage: page, block, member }) => {
  await uploadLockSession(member, block);

  await activateByKeyboard(page, page.getByRole('link', { name: 'Live locks' }));
  await activateByKeyboard(page, page.getByRole('button', { name: 'Release Maya' }));
  await activateByKeyboard(page, getDialog(page).getByRole('button', { name: 'Release' }));

  await expect(getRow(page, member.displayName)).toContainText('Release sent');
});

test('a schedule is added with the keyboard alone', async ({ adminPage: page }) => {
  await activateByKeyboard(page, page.getByRole('link', { name: 'Schedules' }));
  await activateByKeyboard(page, page.getByRole('button', { name: 'Add schedule' }));
  await activateByKeyboard(page, page.getByRole('checkbox', { name: 'Saturday' }), 'Space');
  await activateByKeyboard(page, page.getByRole('button', { name: 'Save' }));

  await expect(page.getByRole('listitem')).toContainText('Mon to Sat');
});

test('closing a dialog returns focus to the menu that opened it', async ({ adminPage: page }) => {
  await page.goto('/panel/blocks');
  const menuButton = page.getByRole('button', { name: 'Actions for Science Lab' });
  await activateByKeyboard(page, menuButton);
  await expect(page.getByRole('menuitem', { name: 'Edit' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getDialog(page).getByLabel('Label')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(menuButton).toBeFocused();
});

test('Escape keeps a dialog with typed text open', async ({ adminPage: page }) => {
  await page.goto('/panel/blocks');
  await clickButton(page, 'Add blocks');
  await getDialog(page).getByLabel('Labels').fill('Library');

  await page.keyboard.press('Escape');

  await confirmDialog(page, 'Add block');
  await expect(page.getByRole('region', { name: 'Library' })).toBeVisible();
});

for (const buttonName of ['Cancel', 'Close']) {
  test(`${buttonName} discards a dialog's typed text`, async ({ adminPage: page }) => {
    await page.goto('/panel/blocks');
    await clickButton(page, 'Add blocks');
    await getDialog(page).getByLabel('Labels').fill('Library');

    await confirmDialog(page, buttonName);

    await clickButton(page, 'Add blocks');
    await expect(getDialog(page).getByLabel('Labels')).toHaveValue('');
  });
}
