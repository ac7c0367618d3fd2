import {
  getBlockChecks,
  getProfile,
  joinOrganisation,
  previewInvite,
  requestDeletion,
} from '@hushblock/api-client';

import { TIMEZONE } from '../harness/time';
import { ORGANISATION_NAME } from './support/api-under-test';
import { expect, test } from './support/fixtures';
import { getOutcome, signInNewAccount, uploadSessions } from './support/requests';

test('returns the profile of a new account with no membership', async ({ api }) => {
  const { client } = await signInNewAccount(api);

  const { data } = await getProfile({ client });

  expect(data).toEqual({
    account: { id: expect.any(String), email: expect.any(String), displayName: 'Noah Silva' },
    membership: null,
    removedMembership: null,
    deletionRequestedAt: null,
    canCreateOrganisation: true,
  });
});

test('requires a membership on member routes', async ({ api }) => {
  const { client } = await signInNewAccount(api);

  expect(await getOutcome(getBlockChecks({ client }))).toBe('403 membership_required');
});

test('previews an invite code typed in lower case with a hyphen', async ({ api, organisation }) => {
  const { client } = await signInNewAccount(api);
  const inviteCode = organisation.inviteCode.toLowerCase().replace(/^.{4}/, '$&-');

  const { data } = await previewInvite({ client, body: { inviteCode } });

  expect(data).toEqual({ organisationName: ORGANISATION_NAME, organisationType: 'school' });
});

test('refuses an unknown invite code', async ({ api }) => {
  const { client } = await signInNewAccount(api);

  const request = previewInvite({ client, body: { inviteCode: 'ZZZZ9999' } });

  expect(await getOutcome(request)).toBe('404 invite_code_not_found');
});

test('returns the membership on joining', async ({ api, organisation: { inviteCode } }) => {
  const { client } = await signInNewAccount(api);

  const { data } = await joinOrganisation({ client, body: { inviteCode } });

  expect(data).toEqual({
    memberId: expect.any(String),
    role: 'member',
    exemptPackageLimit: 0,
    organisation: {
      id: expect.any(String),
      name: ORGANISATION_NAME,
      type: 'school',
      timezone: TIMEZONE,
      retentionMonths: 13,
    },
  });
});

test('keeps the membership when a member joins again', async ({
  organisation: { inviteCode },
  member,
}) => {
  const { data } = await joinOrganisation({ client: member.client, body: { inviteCode } });

  expect(data.memberId).toBe(member.memberId);
});

test('refuses to join a second organisation', async ({ api, member: { client } }) => {
  const { inviteCode } = await api.createOrganisation();

  const request = joinOrganisation({ client, body: { inviteCode } });

  expect(await getOutcome(request)).toBe('409 already_member');
});

test('shows the time of the first deletion request in the profile', async ({
  member: { client },
  activeUpload,
}) => {
  // The active lock keeps the server's job from processing the request during the test.
  await uploadSessions({ client }, [activeUpload]);
  const { data: receipt } = await requestDeletion({ client });
  await requestDeletion({ client });

  const { data } = await getProfile({ client });

  expect(receipt).toEqual({ status: 'received', requestedAt: data.deletionRequestedAt });
});

test.describe('a removed member', () => {
  test.beforeEach(({ organisation, member }) => organisation.removeMember(member.memberId));

  test('sees the removal in the profile', async ({ member: { client, memberId } }) => {
    const { data } = await getProfile({ client });

    expect(data).toMatchObject({
      membership: null,
      removedMembership: { memberId, organisationName: ORGANISATION_NAME },
    });
  });

  test('is refused on member routes', async ({ member: { client } }) => {
    expect(await getOutcome(getBlockChecks({ client }))).toBe('403 member_removed');
  });

  test('cannot join again', async ({ organisation: { inviteCode }, member: { client } }) => {
    const request = joinOrganisation({ client, body: { inviteCode } });

    expect(await getOutcome(request)).toBe('409 rejoin_not_allowed');
  });
});
