import { createSchedule } from '@hushblock/api-client';

import { createEmailAddress } from '../harness/accounts';
import { listLockSessionRows } from '../harness/lock-sessions';
import { expect, test } from '../harness/member-fixtures';
import { signUpWithCode } from '../harness/sign-in-page';
import { getStartOfCurrentHour, getYesterdayAt } from '../harness/time';
import { findRequestsNamingApps, recordRequests } from '../harness/traffic';

// Checks 10 and 11 are in phone-and-panel/. Checks 3 and 4 see the fake lock module's overlay.

test('Acceptance check 1: a valid invite code leads to Permissions', async ({
  phone,
  backend,
  organisation,
}) => {
  const account = { email: createEmailAddress(), displayName: 'Noah Silva' };
  await signUpWithCode(await phone.openSignInPopup(), backend, account);

  await phone.app.getByRole('textbox', { name: 'Invite code' }).fill(organisation.inviteCode);
  await phone.getButton('Continue').click();
  await phone.getButton('Join').click();

  await expect(phone.app.getByRole('heading', { name: 'Set up your phone' })).toBeVisible();
  await expect(phone.app.getByText(organisation.name, { exact: true })).toBeVisible();
});

test('Acceptance check 2: Continue is disabled until accessibility is granted', async ({
  phone,
  member,
}) => {
  await phone.setProtection({ accessibility: false, overlay: true });
  await phone.signIn(member);
  await expect(phone.getButton('Open settings')).toBeVisible();
  await expect(phone.getButton('Continue')).toBeDisabled();

  await phone.getButton('Open settings').click();
  await phone.getButton('Agree and continue').click();
  await phone.systemUi.getByRole('switch', { name: 'Accessibility service' }).check();
  await phone.systemUi.getByRole('button', { name: 'Back' }).click();

  await expect(phone.getButton('Continue')).toBeEnabled();
});

test('Acceptance check 3: a tap locks the phone and covers a social app', async ({
  phone,
  member,
  block,
}) => {
  await phone.setUpMember(member);

  await phone.tapTag(block.payload);

  await phone.expectLocked();
  await phone.openApp('social');
  await expect(phone.overlay).toContainText(block.label);
});

test('Acceptance check 4: the dialer and the SMS app are not covered', async ({
  phone,
  member,
  block,
}) => {
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);

  for (const [appName, title] of [
    ['dialer', 'Phone'],
    ['sms', 'Messages'],
  ] as const) {
    await phone.openApp('social');
    await expect(phone.overlay).toBeVisible();

    await phone.openApp(appName);

    await expect(phone.systemUi.getByRole('heading', { name: title })).toBeVisible();
    await expect(phone.overlay).toBeHidden();
  }
});

test('Acceptance check 5: another block does not end the lock', async ({
  phone,
  organisation,
  member,
  block,
}) => {
  const otherBlock = await organisation.addBlock('Library');
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);

  await phone.tapTag(otherBlock.payload);

  await expect(phone.app.getByText('Use the block you locked with')).toBeVisible();
  await phone.expectLocked();
  await expect(phone.app.getByRole('heading', { name: block.label })).toBeVisible();
});

test('Acceptance check 6: the same block ends the lock with reason tap', async ({
  phone,
  backend,
  member,
  block,
}) => {
  await phone.setWallClock(getStartOfCurrentHour());
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);

  await phone.unlockWithBlock(block);

  await expect(await phone.findHistoryEntries(block)).toContainText('Tap');
  await expect
    .poll(() => listLockSessionRows(backend, member))
    .toMatchObject([{ block_id: block.id, end_reason: 'tap' }]);
});

test('Acceptance check 7: a phone without NFC locks by QR', async ({
  phone,
  backend,
  member,
  block,
}) => {
  await phone.setDeviceState({ nfcState: 'unsupported' });
  await phone.setUpMember(member);

  await phone.getButton('Scan QR').click();
  await phone.showQrCode(block.payload);

  await phone.expectLocked();
  await expect
    .poll(() => listLockSessionRows(backend, member))
    .toMatchObject([{ ended_at: null, start_method: 'qr' }]);
});

test('Acceptance check 8: a lock with no schedule times out after 12 hours', async ({
  phone,
  member,
  block,
}) => {
  await phone.setWallClock(getYesterdayAt('08:00'));
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);

  await phone.advanceTime({ hours: 12 });

  await phone.dismissLockEndedSheet();
  await expect(await phone.findHistoryEntries(block)).toContainText(/12\sh\W*Timeout/);
});

test('Acceptance check 9: a lock ends with its schedule at 15:00', async ({
  phone,
  organisation,
  member,
  block,
}) => {
  await createSchedule({
    client: organisation.administrator.client,
    path: { block_id: block.id },
    body: { weekdays: [1, 2, 3, 4, 5, 6, 7], startTime: '09:00', endTime: '15:00' },
  });
  await phone.setWallClock(getYesterdayAt('14:30'));
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);

  await phone.advanceTime({ minutes: 30 });

  await phone.dismissLockEndedSheet();
  await expect(await phone.findHistoryEntries(block)).toContainText(/– 15:00.*Schedule/);
});

test('Acceptance check 12: traffic during a lock has no package name', async ({
  phone,
  member,
  block,
}) => {
  const requests = recordRequests(phone.page);
  await phone.setUpMember(member);
  await phone.lockWithBlock(block);

  for (const appName of ['social', 'game', 'dialer', 'hushblock'] as const) {
    await phone.openApp(appName);
  }
  await phone.unlockWithBlock(block);

  await expect.poll(() => requests).toContainEqual(expect.stringContaining('"endReason":"tap"'));
  expect(findRequestsNamingApps(requests)).toEqual([]);
});
