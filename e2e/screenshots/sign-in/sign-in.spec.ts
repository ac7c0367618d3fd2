import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { listEmails } from '../../../dev/stack/inbox-client';
import { SERVER_DIRECTORY } from '../../../dev/stack/directories';
import { saveScreenshots } from '../../harness/screenshots';
import { test } from '../../sign-in/fixtures';
import { SIGN_IN_STATES } from '../../sign-in/states';
import { requestCode } from '../../sign-in/steps';

const VIEWPORTS = {
  phone: { width: 412, height: 915 },
  small: { width: 360, height: 640 },
  desktop: { width: 1440, height: 900 },
};
const MAIL_LOGO_PATH = path.join(SERVER_DIRECTORY, 'src/hushblock/mail/logo.png');

for (const { name, expectedText, openState } of SIGN_IN_STATES) {
  test(`sign-in page: ${name}`, async ({ page, visit }) => {
    await openState(visit);
    await expect(page.getByText(expectedText)).toBeVisible();

    for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshots(page, `sign-in/${name}-${viewportName}`, { fullPage: true });
    }
  });
}

test('sign-in email', async ({ context, visit }) => {
  const code = await requestCode(visit);
  const [email] = await listEmails(visit.backend.devToolsUrl, visit.email);
  // A browser cannot resolve the cid: address of the attached logo.
  const logoUrl = `data:image/png;base64,${await readFile(MAIL_LOGO_PATH, 'base64')}`;

  const mailPage = await context.newPage();
  await mailPage.setViewportSize(VIEWPORTS.small);
  await mailPage.setContent(email?.html.replace(/cid:[^"]+/, logoUrl) ?? '');
  await expect(mailPage.getByText(code)).toBeVisible();
  await saveScreenshots(mailPage, 'sign-in/mail');
});
