import { expect, test } from '../harness/member-fixtures';
import { clickButton, confirmDialog } from '../panel/support/actions';
import { getRow } from '../panel/support/locators';

// A proxy can block the event stream. The release then waits for the phone's next fetch.
test.beforeEach(async ({ phone, adminPage, member, block }) => {
  await phone.page.route('**/releases/stream', (route) => route.abort());
  await phone.page.route('**/releases/pending*', (route) =>
    route.fulfill({ json: { releases: [] } }),
  );
  await adminPage.goto('/panel/live-locks');
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);
  await phone.openApp('social');
  await clickButton(adminPage, `Release ${member.displayName}`);
  await confirmDialog(adminPage, 'Release');
  await expect(getRow(adminPage, member.displayName)).toContainText('Release sent');
  await expect(phone.overlay).toBeVisible();
  await phone.page.unroute('**/releases/pending*');
});

test('without the event stream, a release arrives within 5 minutes', async ({ phone }) => {
  await phone.advanceTime({ minutes: 5 });

  await expect(phone.overlay).toBeHidden();
});

test('without the event stream, a release arrives when the app is reopened', async ({ phone }) => {
  await phone.openApp('hushblock');

  await expect(phone.app.getByRole('dialog')).toContainText(/released/i);
});
