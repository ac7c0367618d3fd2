import path from 'node:path';

import type { Page, PageScreenshotOptions } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/directories';

const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** A change of size or colour scheme takes a render, a layout measurement and another render. */
const RENDER_FRAME_COUNT = 6;

async function waitForRendering(page: Page) {
  for (const frame of page.frames()) {
    await frame.evaluate(async (frameCount) => {
      await document.fonts.ready;
      for (let index = 0; index < frameCount; index += 1) await new Promise(requestAnimationFrame);
    }, RENDER_FRAME_COUNT);
  }
}

/** Writes screenshots/`name`-dark.png and screenshots/`name`-light.png. */
export async function saveScreenshots(
  page: Page,
  name: string,
  options: PageScreenshotOptions = {},
) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForRendering(page);
    const filePath = path.join(SCREENSHOT_DIRECTORY, `${name}-${colorScheme}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled', ...options });
  }
}
