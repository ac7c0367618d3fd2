import { expect, test } from '../harness/member-fixtures';

test('closing the hosted page cancels the sign-in', async ({ phone }) => {
  const popup = await phone.openSignInPopup();

  await popup.close();

  await expect(phone.app.getByRole('alert')).toContainText(/cancelled/i);
});

test("another account on the same phone does not see the first one's locks", async ({
  phone,
  organisation,
  member,
  block,
}) => {
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);
  await phone.unlockWithBlock(block);
  await phone.openTab('Settings');
  await phone.getButton('Sign out').click();
  await phone.getButton('Yes, sign out').click();

  await phone.setUpMember(await organisation.addMember('Leo Martin'));

  await phone.openTab('History');
  await expect(phone.app.getByRole('heading', { name: 'No locks yet' })).toBeVisible();
});
