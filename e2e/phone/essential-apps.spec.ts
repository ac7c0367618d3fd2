import { updateMember } from '@hushblock/api-client';

import { expect, test } from '../harness/member-fixtures';
import type { TestMember, TestOrganisation } from '../harness/organisation';
import type { PhoneDriver } from '../harness/phone-driver';
import { findRequestsNamingApps, recordRequests } from '../harness/traffic';

async function setLimit(organisation: TestOrganisation, member: TestMember, limit: number) {
  await updateMember({
    client: organisation.administrator.client,
    path: { member_id: member.memberId },
    body: { exemptPackageLimit: limit },
  });
}

async function chooseGlucoseMonitor(phone: PhoneDriver) {
  await phone.openTab('Settings');
  await phone.getButton(/^Essential apps/).click();
  await phone.app.getByRole('searchbox', { name: 'Search apps' }).fill('gluc');
  await phone.app.getByRole('checkbox', { name: 'Glucose Monitor' }).click();
  await phone.getButton('Save').click();
  await phone.openTab('Home');
}

test.beforeEach(async ({ phone, organisation, member }) => {
  await setLimit(organisation, member, 1);
  await phone.setUpMember(member);
});

test('an essential app stays usable while other apps are covered', async ({ phone, block }) => {
  await chooseGlucoseMonitor(phone);

  await phone.lockWithBlock(block);

  await phone.openApp('social');
  await expect(phone.overlay).toBeVisible();
  await phone.openApp('glucoseMonitor');
  await expect(phone.overlay).toBeHidden();
});

test('the choice of an essential app is in no request', async ({ phone, block }) => {
  const requests = recordRequests(phone.page);

  await chooseGlucoseMonitor(phone);
  await phone.lockWithBlock(block);
  await phone.openApp('glucoseMonitor');
  await phone.openApp('hushblock');
  await phone.unlockWithBlock(block);

  await expect.poll(() => requests).toContainEqual(expect.stringContaining('"endReason":"tap"'));
  expect(findRequestsNamingApps(requests)).toEqual([]);
});

test('a lowered limit applies from the next lock', async ({
  phone,
  organisation,
  member,
  block,
}) => {
  await chooseGlucoseMonitor(phone);
  await phone.lockWithBlock(block);

  await setLimit(organisation, member, 0);
  await phone.page.reload();
  await phone.unlockWithBlock(block);
  await expect(phone.app.getByText('Your essential apps limit was lowered')).toBeVisible();
  await phone.advanceTime({ minutes: 1 });
  await phone.lockWithBlock(block);

  await phone.openApp('glucoseMonitor');
  await expect(phone.overlay).toBeVisible();
});
