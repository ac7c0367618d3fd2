import { expect, test } from '../harness/member-fixtures';

test('closing the hosted page cancels the sign-in', async ({ phone }) => {
  const popup = await phone.openSignInPopup();

  await popup.close();

  await expect(phone.app.getByRole('alert')).toContainText(/cancelled/i);
});

test('a locked phone opens on its lock after a restart with no network', async ({
  phone,
  member,
  block,
}) => {
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);
  await phone.setDeviceState({ isOnline: false });

  await phone.page.reload();

  await phone.expectLocked();
});
