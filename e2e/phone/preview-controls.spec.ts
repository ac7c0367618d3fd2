import type { Page } from '@playwright/test';

import { expect, test } from '../harness/member-fixtures';

// The controls show the oldest organisation and the latest email, so they need their own backend.
test.use({ hasOwnBackend: true });

function getCard(page: Page, name: string) {
  return page.getByRole('complementary', { name: 'Controls' }).getByRole('region', { name });
}

test('the guide leads from Welcome to a covered app', async ({ phone, page, member, block }) => {
  const guide = getCard(page, 'Lock the phone in a minute');
  const latestCode = guide.getByRole('group', { name: 'Latest sign-in code' }).getByRole('button');
  await expect(guide).toContainText(`Sent to ${member.email}`);
  const signUpCode = await latestCode.innerText();

  const popup = await phone.openSignInPopup();
  await popup.getByLabel('Email address').fill(member.email);
  await popup.getByRole('button', { name: 'Email me a code' }).click();
  await expect(latestCode).not.toHaveText(signUpCode);
  await popup.getByLabel('6-digit code').fill(await latestCode.innerText());
  await popup.getByRole('button', { name: 'Continue' }).click();
  await guide.getByRole('button', { name: 'Grant both' }).click();
  await phone.getButton('Continue').click();
  await phone.expectUnlocked();
  await phone.waitForBlockCheck(block);
  await guide.getByRole('button', { name: `Tap ${block.label}` }).click();
  await phone.expectLocked();
  await guide.getByRole('button', { name: 'Open Chatter' }).click();

  await expect(phone.overlay).toBeVisible();
});

test('at phone width, a tap from the drawer closes it and locks the phone', async ({
  phone,
  page,
  member,
  block,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await phone.setUpMember(member);
  const blockRow = getCard(page, 'Blocks and codes').getByRole('group', { name: block.label });

  await page.getByRole('button', { name: 'Guide and controls' }).click();
  await blockRow.getByRole('button', { name: 'Tap' }).click();

  await expect(blockRow).toBeHidden();
  await phone.expectLocked();
});
