import testLogins from '../../../dev/seed/test-logins.json' with { type: 'json' };
import { expect, test } from '../../harness/fixtures';
import { saveScreenshots } from '../../harness/screenshots';

test('the preview on a desktop', async ({ phone, page }) => {
  const guide = page.getByRole('region', { name: 'Lock the phone in a minute' });
  await expect(guide).toBeVisible();
  await saveScreenshots(page, 'preview/desktop');

  await phone.setUpMember(testLogins.logins.student);
  await guide.getByRole('button', { name: /^Tap / }).click();
  await phone.expectLocked();
  await guide.getByText('More test logins').click();
  await saveScreenshots(page, 'preview/desktop-locked');

  await phone.openApp('social');
  await phone.saveScreenshots('lock-overlay', { small: true });
});

test('the preview at phone width', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 390, height: 844 });
  await saveScreenshots(phone.page, 'preview/narrow');

  await phone.page.getByRole('button', { name: 'Guide and controls' }).click();
  await saveScreenshots(phone.page, 'preview/narrow-drawer');
});

test('the other apps of the preview', async ({ phone }) => {
  for (const appName of ['launcher', 'social', 'dialer', 'sms', 'settings'] as const) {
    await phone.openApp(appName);
    await phone.saveScreenshots(`system-${appName}`);
  }
});
