import { saveBlockTag } from '@hushblock/api-client';

import { uploadLockSession } from '../harness/lock-sessions';
import { clickButton, clickDialogButton, confirmDialog, selectAction } from './support/actions';
import { expect, test } from './support/fixtures';
import { getDialog } from './support/locators';

test.beforeEach(({ adminPage }) => adminPage.goto('/panel/blocks'));

test('pasted labels become one block each', async ({ adminPage: page }) => {
  await clickButton(page, 'Add blocks');
  await getDialog(page).getByLabel('Labels').fill('Room 10\n\n  Room 2  \n');
  await confirmDialog(page, 'Add 2 blocks');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Room 2',
    'Room 10',
    'Science Lab',
  ]);
});

test('a refused label is quoted and the typed text is kept', async ({ adminPage: page }) => {
  await clickButton(page, 'Add blocks');
  const labelsInput = getDialog(page).getByLabel('Labels');
  const longLabel = 'x'.repeat(41);
  await labelsInput.fill(`Library\n${longLabel}`);
  await clickDialogButton(page, 'Add 2 blocks');

  await expect(labelsInput).toHaveAccessibleDescription(
    new RegExp(`“${longLabel}”.*40 characters`),
  );
  await expect(labelsInput).toHaveValue(`Library\n${longLabel}`);
});

test('a block shows its identifier, QR code and payload', async ({ adminPage: page, block }) => {
  const card = page.getByRole('region', { name: block.label });

  await expect(card).toContainText(`ID ${block.id.slice(0, 8)}`);
  await expect(card.getByLabel(`QR code for ${block.label}`)).toBeVisible();
  await expect(card).toContainText(block.payload);
});

test('a block shows whether a tag was written', async ({
  adminPage: page,
  organisation,
  block,
}) => {
  const card = page.getByRole('region', { name: block.label });
  await expect(card).toContainText('No tag yet');

  await saveBlockTag({
    client: organisation.administrator.client,
    path: { block_id: block.id },
    body: { tagUid: '04A1B2C3D4E5F6' },
  });
  await page.reload();

  await expect(card).toContainText('Tag written');
});

test('editing saves the label and the lock length', async ({ adminPage: page, block }) => {
  await selectAction(page, block.label, 'Edit');
  await getDialog(page).getByLabel('Label').fill('Boardroom');
  await page.getByLabel('Lock length').fill('45');
  await confirmDialog(page, 'Save');

  await expect(page.getByRole('region', { name: 'Boardroom' })).toContainText('Locks for 45 min');
});

test('replacing the code changes the payload', async ({ adminPage: page, block }) => {
  await selectAction(page, block.label, 'Replace code');
  await confirmDialog(page, 'Replace code');

  await expect(page.getByText(`blk1:${block.id}:`)).not.toHaveText(block.payload);
});

test('retiring states the number of active locks first', async ({
  adminPage: page,
  block,
  member,
}) => {
  await uploadLockSession(member, block);
  await page.reload();

  await selectAction(page, block.label, 'Retire');
  await expect(getDialog(page)).toContainText('1 lock is active on this block');
  await confirmDialog(page, 'Retire block');

  await expect(page.getByRole('region', { name: 'Retired blocks' })).toContainText(block.label);
});
