import type { OrganisationType } from '@hushblock/api-client';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { type Backend, getSharedBackend, startBackend } from './backend';
import { createTestOrganisation, type TestOrganisation } from './organisation';
import { collectPageErrors } from './page-errors';
import { PhoneDriver } from './phone-driver';
import { signInWithPassword } from './sign-in-page';

export { expect };

interface Fixtures {
  /** Starts a server on an empty database for each test, instead of using the shared one. */
  hasOwnBackend: boolean;
  backend: Backend;
  organisationName: string;
  organisationType: OrganisationType;
  /** The test's own organisation, created through the public API. */
  organisation: TestOrganisation;
  /** Signs an existing account in to the panel, in a browser context of its own. */
  openPanel: (email: string) => Promise<Page>;
  /** The panel, signed in as the administrator of `organisation`. */
  adminPage: Page;
  /** A fresh install of the app. A console error or an uncaught exception fails the test. */
  phone: PhoneDriver;
}

export const test = base.extend<Fixtures>({
  hasOwnBackend: [false, { option: true }],
  organisationName: ['Hillcrest School', { option: true }],
  organisationType: ['school', { option: true }],

  backend: async ({ hasOwnBackend }, provide) => {
    if (!hasOwnBackend) return provide(getSharedBackend());
    const { backend, stopBackend } = await startBackend(getSharedBackend().previewUrl);
    await provide(backend);
    await stopBackend();
  },

  baseURL: ({ backend }, provide) => provide(backend.serverUrl),

  organisation: async ({ backend, organisationName, organisationType }, provide) => {
    await provide(await createTestOrganisation(backend, organisationName, organisationType));
  },

  openPanel: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (email) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await page.goto('/auth/sign-in');
      await signInWithPassword(page, email);
      await page.waitForURL(/\/panel\//);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  adminPage: async ({ organisation, openPanel }, provide) => {
    await provide(await openPanel(organisation.administrator.email));
  },

  phone: async ({ page, backend }, provide) => {
    const errors = collectPageErrors(page, backend.serverUrl);
    const phone = new PhoneDriver(page);
    try {
      await phone.openPreview(backend);
      await provide(phone);
    } finally {
      expect(errors, 'errors in the preview').toEqual([]);
    }
  },
});
