import { addHours, subMinutes } from 'date-fns';

import { uploadLockSession } from '../harness/lock-sessions';
import { expect, test } from './support/fixtures';
import {
  clickButton,
  clickDialogButton,
  confirmDialog,
  getDialog,
  getRow,
  PHONE_VIEWPORT,
  selectOption,
} from './support/locators';
import { acknowledgePendingReleases, addRoster, setLastContact } from './support/records';

test('a release shows as sent until the phone acknowledges it', async ({
  adminPage: page,
  block,
  member,
}) => {
  await uploadLockSession(member, block);
  await page.goto('/panel/live-locks');

  await clickButton(page, `Release ${member.displayName}`);
  await confirmDialog(page, 'Release');
  await expect(getRow(page, member.displayName)).toContainText('Release sent');

  await acknowledgePendingReleases(member);
  await expect(page.getByRole('heading', { name: 'No phones are locked' })).toBeVisible();
});

test('a release that cannot be sent says so', async ({ adminPage: page, block, member }) => {
  await uploadLockSession(member, block);
  await page.goto('/panel/live-locks');
  await clickButton(page, `Release ${member.displayName}`);

  await page.context().setOffline(true);
  await clickDialogButton(page, 'Release');

  await expect(getDialog(page).getByRole('alert')).toContainText("Can't reach the server");
});

test("releasing one block reports progress and leaves the other blocks' locks", async ({
  adminPage: page,
  organisation,
  block,
  member,
}) => {
  await uploadLockSession(member, block);
  await uploadLockSession(
    await organisation.addMember('Leo Martin'),
    await organisation.addBlock('Library'),
  );
  await page.goto('/panel/live-locks');
  await selectOption(page, 'Filter by block', block.label);

  await clickButton(page, 'Release all 1');
  await confirmDialog(page, 'Release all');
  await expect(page.getByText('0 of 1 released')).toBeVisible();
  await acknowledgePendingReleases(member);
  await expect(page.getByText('1 of 1 released')).toBeVisible();

  await selectOption(page, 'Filter by block', 'All blocks');
  await expect(page.locator('tbody tr')).toHaveText([/Leo Martin\s*Locked/]);
});

test('a class lists everyone, those who need attention first', async ({
  adminPage: page,
  backend,
  organisation,
  block,
}) => {
  const [locked, notLocked, unlockedEarly, noContact, clockChanged, interrupted] =
    await Promise.all([
      organisation.addMember('Ava'),
      organisation.addMember('Ben'),
      organisation.addMember('Cleo'),
      organisation.addMember('Dev'),
      organisation.addMember('Elif'),
      organisation.addMember('Finn'),
    ]);
  const notJoined = { email: 'noah@example.com', displayName: 'Noah' };
  await addRoster(organisation, '9B', [
    locked,
    notLocked,
    unlockedEarly,
    noContact,
    clockChanged,
    interrupted,
    notJoined,
  ]);
  const now = new Date();
  const lesson = {
    startedAt: subMinutes(now, 40).toISOString(),
    scheduledEndAt: addHours(now, 1).toISOString(),
  };
  await uploadLockSession(locked, block, lesson);
  await uploadLockSession(unlockedEarly, block, {
    ...lesson,
    endedAt: now.toISOString(),
    endReason: 'tap',
    endMethod: 'qr',
  });
  await uploadLockSession(noContact, block, lesson);
  await setLastContact(backend, noContact, subMinutes(now, 31));
  await uploadLockSession(clockChanged, block, { ...lesson, clockChanged: true });
  await uploadLockSession(interrupted, block, { ...lesson, interrupted: true });
  await page.goto('/panel/live-locks');

  await selectOption(page, 'Filter by class', '9B');

  await expect(page.getByText('4 of 7 locked')).toBeVisible();
  await expect(page.locator('[data-label=Status]')).toHaveText([
    'Interrupted',
    'Clock changed',
    'No contact',
    'Unlocked early · QR',
    'Not locked',
    'Not joined yet',
    'Locked',
  ]);
  await expect(page.getByText('It may just be offline or switched off')).toBeVisible();
});

test.describe('in a family', () => {
  test.use({ organisationType: 'family', organisationName: 'The Okafors' });

  test('everyone is listed, with no classes to choose', async ({ adminPage: page, member }) => {
    await page.goto('/panel/live-locks');

    await expect(getRow(page, member.displayName)).toContainText('Not locked');
    await expect(page.getByText(/class|team|staff/i)).toHaveCount(0);
  });

  test('a parent releases from a phone without scrolling', async ({
    adminPage: page,
    block,
    member,
  }) => {
    await uploadLockSession(member, block);
    await page.setViewportSize(PHONE_VIEWPORT);
    await page.getByRole('link', { name: 'Live locks' }).click();

    const releaseButton = page.getByRole('button', { name: `Release ${member.displayName}` });
    await expect(releaseButton).toBeInViewport({ ratio: 1 });
    await releaseButton.click();
    await confirmDialog(page, 'Release');

    await expect(page.getByText('Release sent')).toBeVisible();
  });
});
