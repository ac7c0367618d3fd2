import { expect, type Page } from '@playwright/test';

import testLogins from '../../../dev/seed/test-logins.json' with { type: 'json' };
import type { Backend } from '../../harness/backend';
import { createTestOrganisation, type TestOrganisation } from '../../harness/organisation';

/** One screen of the panel on a seeded backend, for the screenshots and the accessibility tests. */
export interface PanelState {
  name: string;
  /** Relative to /panel/. */
  path: string;
  /** The account to sign in as. Defaults to the seeded school's administrator. */
  getEmail?: (backend: Backend) => string | Promise<string>;
  /** Runs before the page loads. */
  interceptRequests?: (page: Page) => Promise<unknown>;
  /** Runs after the page has loaded. Must not change seeded data, which all states share. */
  interact?: (page: Page) => Promise<unknown>;
  isLoading?: boolean;
}

export const SEED_LOGINS = testLogins.logins;
/** 40 characters, the most that a block's label can have. */
export const LONGEST_LABEL = 'Upper school chemistry laboratory, north';

/** A `getEmail` for the administrator of a new school, filled by `addData`. */
export function createSchoolLogin(addData?: (organisation: TestOrganisation) => Promise<unknown>) {
  return async (backend: Backend) => {
    const organisation = await createTestOrganisation(backend, 'Hillcrest School', 'school');
    await addData?.(organisation);
    return organisation.administrator.email;
  };
}

async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy=true], [data-loading]')).toHaveCount(0);
  await expect(page.getByText('Connecting', { exact: true })).toBeHidden();
}

export async function openPanelState(
  state: PanelState,
  backend: Backend,
  openPanel: (email: string) => Promise<Page>,
) {
  const page = await openPanel(
    (await state.getEmail?.(backend)) ?? SEED_LOGINS.administrator.email,
  );
  await state.interceptRequests?.(page);
  await page.goto(`/panel/${state.path}`);
  if (state.isLoading) {
    await expect(page.getByRole('main').getByLabel('Loading').first()).toBeVisible();
    return page;
  }

  await waitUntilLoaded(page);
  await state.interact?.(page);
  await waitUntilLoaded(page);
  await page.mouse.move(0, 0);
  return page;
}
