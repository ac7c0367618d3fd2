import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { seedDatabase } from '../../dev/stack/api-server';
import { type Backend, getSharedBackend, startBackend } from '../harness/backend';
import { expect, test as base } from '../harness/fixtures';
import { TIMEZONE } from '../harness/time';
import { buildQueryStates, openPanelState, PANEL_STATES } from './states';
import { PHONE_VIEWPORT } from './support/locators';

const SEED_TIMEOUT_MS = 300_000;

const test = base.extend<object, { seededBackend: Backend }>({
  seededBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const { backend, stopBackend } = await startBackend(getSharedBackend().previewUrl);
      try {
        await seedDatabase(backend.databaseUrl, TIMEZONE);
        await provide(backend);
      } finally {
        await stopBackend();
      }
    },
    { scope: 'worker', timeout: SEED_TIMEOUT_MS },
  ],
  backend: ({ seededBackend }, provide) => provide(seededBackend),
});

// One worker runs the whole file, so the seed is loaded once.
test.describe.configure({ mode: 'default' });

async function listViolations(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  // axe would otherwise measure the contrast of a colour in mid-transition.
  await page.addStyleTag({ content: '* { transition: none !important }' });
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const state of [...PANEL_STATES, ...buildQueryStates('live-locks')]) {
  test(`${state.name} has no accessibility violation`, async ({ backend, openPanel }) => {
    const page = await openPanelState(state, backend, openPanel);

    expect(await listViolations(page, 'light')).toEqual([]);
    expect(await listViolations(page, 'dark')).toEqual([]);

    // Reflow (WCAG 1.4.10) is a criterion that axe does not check.
    await page.setViewportSize(PHONE_VIEWPORT);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', PHONE_VIEWPORT.width);
  });
}
