import { createRequire } from 'node:module';

import { TZDate } from '@date-fns/tz';
import type { Route } from '@playwright/test';
import { addDays, parse, previousThursday } from 'date-fns';

import type * as Theme from '../../../mobile/src/config/theme';
import { expect, test as base } from '../../harness/fixtures';
import type { PhoneDriver } from '../../harness/phone-driver';
import { TIMEZONE } from '../../harness/time';

// mobile/ is a CommonJS package, whose named exports Playwright cannot import from an ES module.
const require = createRequire(import.meta.url);
const { typography } = require('../../../mobile/src/config/theme') as typeof Theme;

export const LONGEST_LABEL = 'Design and Technology Workshop, Room 214';

// A browser has no system font scale, so this applies each text style's largest size.
const LARGE_TEXT_CSS = Object.values(typography)
  .map(
    ({ fontSize, lineHeight, maxScale }) => `
      [style*="font-size: ${fontSize}px"]:not([role="timer"] *) {
        font-size: ${fontSize * maxScale}px !important;
        line-height: ${lineHeight * maxScale}px !important;
      }`,
  )
  .join('');

/** Waits until the app shows `expectedText`, then saves the screenshots under `name`. */
type Capture = (name: string, expectedText: string | RegExp) => Promise<void>;

interface CaptureFixtures {
  captureState: Capture;
  /** Also captures the small phone, and 200% text. */
  captureCrowdedState: Capture;
}

async function waitForText(phone: PhoneDriver, text: string | RegExp) {
  await expect(phone.app.getByText(text).filter({ visible: true }).last()).toBeVisible();
}

export const test = base.extend<CaptureFixtures>({
  organisationName: 'Riverside School',

  captureState: ({ phone }, provide) =>
    provide(async (name, expectedText) => {
      await waitForText(phone, expectedText);
      await phone.saveScreenshots(name);
    }),

  captureCrowdedState: ({ phone }, provide) =>
    provide(async (name, expectedText) => {
      await waitForText(phone, expectedText);
      await phone.saveScreenshots(name, { small: true });
      const style = await phone.app
        .locator('head')
        .evaluateHandle(
          (head, textContent) =>
            head.appendChild(Object.assign(document.createElement('style'), { textContent })),
          LARGE_TEXT_CSS,
        );
      await phone.saveScreenshots(`${name}-large-text`);
      await style.evaluate((element) => element.remove());
    }),
});

/** A time ("HH:mm") on the last Thursday, plus `dayOffset`, so that the week looks the same on every run. */
export function getThursdayAt(time: string, dayOffset = 0): Date {
  const day = addDays(previousThursday(TZDate.tz(TIMEZONE)), dayOffset);
  return new Date(parse(time, 'HH:mm', day));
}

/** Leaves requests to `path` pending. The returned function makes them fail. */
export async function holdRequests({ page }: PhoneDriver, path: string) {
  const heldRoutes: Route[] = [];
  await page.route(`**${path}`, (route) => void heldRoutes.push(route));
  return async function failRequests() {
    await Promise.all(heldRoutes.map((route) => route.abort()));
    await page.unroute(`**${path}`);
  };
}

/** Leaves the app and returns, which makes it sync. */
export async function reopenApp(phone: PhoneDriver) {
  await phone.openApp('launcher');
  await phone.openApp('hushblock');
}

export async function expireSignIn(phone: PhoneDriver) {
  const json = { code: 'invalid_token', message: 'The token has expired.' };
  await phone.page.route(/\/(me|auth\/refresh)$/, (route) => route.fulfill({ status: 401, json }));
  await reopenApp(phone);
}
