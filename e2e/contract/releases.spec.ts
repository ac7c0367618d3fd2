import { acknowledgeReleases } from '@hushblock/api-client';

import { expect, test } from './support/fixtures';
import {
  fetchPendingReleases,
  getOutcome,
  registerTestDevice,
  uploadSessions,
} from './support/requests';

test.beforeEach(async ({ organisation, member, activeUpload }) => {
  await uploadSessions(member, [activeUpload]);
  await organisation.releaseLockSession(activeUpload.id);
});

test('lists a release for the device token and the access token alike', async ({
  member,
  device,
  activeUpload,
}) => {
  const expectedReleases = [
    { id: expect.any(String), sessionId: activeUpload.id, issuedAt: expect.any(String) },
  ];

  expect(await fetchPendingReleases(device)).toEqual(expectedReleases);
  expect(await fetchPendingReleases(member)).toEqual(expectedReleases);
});

test("does not list a release for the member's other device", async ({ api, member }) => {
  const otherDevice = await registerTestDevice(api, member);

  expect(await fetchPendingReleases(otherDevice)).toEqual([]);
});

test('stops listing an acknowledged release', async ({ device }) => {
  const releaseIds = (await fetchPendingReleases(device)).map(({ id }) => id);

  await acknowledgeReleases({ client: device.client, body: { releaseIds } });

  expect(await fetchPendingReleases(device)).toEqual([]);
});

test('stops listing a release once its lock has ended', async ({ device, endedUpload }) => {
  await uploadSessions(device, [endedUpload]);

  expect(await fetchPendingReleases(device)).toEqual([]);
});

test("answers a removed member's device with member_removed", async ({
  organisation,
  member,
  device,
}) => {
  await organisation.removeMember(member.memberId);

  expect(await getOutcome(fetchPendingReleases(device))).toBe('403 member_removed');
});
