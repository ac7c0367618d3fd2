import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures';
import { SIGN_IN_STATES } from './states';

for (const { name, expectedText, openState } of SIGN_IN_STATES) {
  test(`axe reports no violation in the ${name} state`, async ({ page, visit }) => {
    await openState(visit);
    await expect(page.getByText(expectedText)).toBeVisible();

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
    }
  });
}
