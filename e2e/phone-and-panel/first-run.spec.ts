import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { expect, test } from '../harness/fixtures';
import { signUpWithCode } from '../harness/sign-in-page';
import { clickButton, confirmDialog } from '../panel/support/actions';
import { getRow } from '../panel/support/locators';

test.use({ hasOwnBackend: true });

async function decodeQrCode(element: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await element.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (!qrCode) throw new Error(`The ${width}×${height} screenshot has no readable QR code`);
  return qrCode.data;
}

test('an administrator gets from an empty database to a phone locked by a printed label', async ({
  phone,
  backend,
  context,
}) => {
  const panel = await context.newPage();

  await test.step('create an account and an organisation', async () => {
    await panel.goto('/');
    await signUpWithCode(panel, backend, {
      email: 'grace@example.com',
      displayName: 'Grace Whitfield',
    });
    await panel.getByLabel('Name').fill('Hillcrest School');
    await panel.getByRole('radio', { name: 'School' }).click();
    await clickButton(panel, 'Create organisation');
  });

  const blockPayload = await test.step('add a block and print its label', async () => {
    await clickButton(panel, 'Add blocks');
    await panel.getByRole('textbox', { name: 'Labels' }).fill('Room 14');
    await confirmDialog(panel, 'Add block');
    await clickButton(panel, 'Print labels');
    await panel.emulateMedia({ media: 'print' });
    const text = await decodeQrCode(panel.getByRole('article', { name: 'Label for Room 14' }));
    await panel.emulateMedia({ media: 'screen' });
    return text;
  });

  await test.step('join by scanning the invite', async () => {
    await panel.getByRole('link', { name: 'Members', exact: true }).click();
    const inviteText = await decodeQrCode(panel.getByRole('region', { name: 'Invite' }));
    await signUpWithCode(await phone.openSignInPopup(), backend, {
      email: 'noah@example.com',
      displayName: 'Noah Silva',
    });
    await phone.getButton(/^Scan the invite QR/).click();
    await phone.answerPermissionPrompt(true);
    await phone.showQrCode(inviteText);
    await phone.getButton('Join').click();
    await expect(phone.app.getByRole('heading', { name: 'Set up your phone' })).toBeVisible();
    await phone.setProtection({ accessibility: true, overlay: true });
    await phone.getButton('Continue').click();
    await phone.waitForBlockCheck({ label: 'Room 14' });
  });

  await phone.getButton('Use the QR instead').click();
  await phone.showQrCode(blockPayload);

  await phone.expectLocked();
  await panel.getByRole('link', { name: 'Live locks', exact: true }).click();
  await expect(getRow(panel, 'Noah Silva')).toContainText('Room 14');
});
