import { addHours, subMinutes } from 'date-fns';

import { uploadLockSession } from '../harness/lock-sessions';
import { confirmDialog, selectOption } from './support/actions';
import { expect, test } from './support/fixtures';
import { getRow, PHONE_VIEWPORT } from './support/locators';
import { addRoster, setLastContact } from './support/records';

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
