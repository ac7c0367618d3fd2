import { listBlocks } from '@hushblock/api-client';

import { STICKERS } from '../../dev/fake-adapters';
import { expect, test } from '../harness/member-fixtures';

test.beforeEach(async ({ phone, organisation, block }) => {
  await phone.setUpMember(organisation.administrator);
  await phone.openTab('Settings');
  await phone.getButton('Set up a block').click();
  await phone.app.getByRole('button', { name: block.label }).click();
  await phone.holdSticker('blank');
  await expect(phone.app.getByRole('heading', { name: 'Sticker ready' })).toBeVisible();
});

test('writing a sticker saves its UID on the block', async ({ organisation }) => {
  const { data } = await listBlocks({ client: organisation.administrator.client });

  expect(data.items).toMatchObject([{ tagUid: STICKERS.blank.uid }]);
});

test('a written sticker locks the phone only when it is tapped', async ({ phone, block }) => {
  await phone.getButton('Done').click();
  await phone.getButton('Back').click();
  await phone.openTab('Home');
  await phone.expectUnlocked();
  const { sticker } = await phone.getDeviceState();

  await phone.tapTag(sticker?.text ?? null);

  await phone.expectLocked();
  await expect(phone.app.getByRole('heading', { name: block.label })).toBeVisible();
});
