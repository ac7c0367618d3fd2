import type {
  DeletionReceipt,
  InvitePreview,
  JoinRequest,
  Membership,
  Profile,
} from '@hushblock/api-client';

import { requireAccount } from './authentication';
import { FakeApiError, type FakeRequest, type FakeResponse, type RouteHandler } from './http';
import { createMember, findLatestMember } from './members';
import type { FakeApiState, FakeMember, FakeOrganisation } from './state';

function toMembership({ id, role, exemptPackageLimit, organisation }: FakeMember): Membership {
  const { inviteCode: _inviteCode, ...summary } = organisation;
  return { memberId: id, role, exemptPackageLimit, organisation: summary };
}

function requireOrganisation(state: FakeApiState, body: JoinRequest): FakeOrganisation {
  const code = body.inviteCode.replace(/[\s-]/g, '').toUpperCase();
  const organisation = state.organisations.find(({ inviteCode }) => inviteCode === code);
  if (!organisation) throw new FakeApiError(404, 'invite_code_not_found');
  return organisation;
}

export const ACCOUNT_ROUTES: Record<string, RouteHandler> = {
  'GET /me': (state, request): FakeResponse<Profile> => {
    const account = requireAccount(state, request);
    const { deletionRequestedAt, ...summary } = account;
    const member = findLatestMember(state, account);
    const isActive = member?.removedAtMs === null;
    const body = {
      account: summary,
      membership: isActive ? toMembership(member) : null,
      removedMembership:
        member && !isActive
          ? { memberId: member.id, organisationName: member.organisation.name }
          : null,
      deletionRequestedAt,
      canCreateOrganisation: true,
    };
    return { status: 200, body };
  },

  'POST /join/preview': (state, request: FakeRequest<JoinRequest>): FakeResponse<InvitePreview> => {
    requireAccount(state, request);
    const { name, type } = requireOrganisation(state, request.body);
    return { status: 200, body: { organisationName: name, organisationType: type } };
  },

  'POST /join': (state, request: FakeRequest<JoinRequest>): FakeResponse<Membership> => {
    const account = requireAccount(state, request);
    const organisation = requireOrganisation(state, request.body);
    const members = state.members.filter((member) => member.account === account);
    const member =
      members.find(({ removedAtMs }) => removedAtMs === null) ??
      members.find((candidate) => candidate.organisation === organisation) ??
      createMember(state, organisation, account);
    if (member.organisation !== organisation) throw new FakeApiError(409, 'already_member');
    if (member.removedAtMs !== null) throw new FakeApiError(409, 'rejoin_not_allowed');
    return { status: 200, body: toMembership(member) };
  },

  'POST /deletion': (state, request): FakeResponse<DeletionReceipt> => {
    const account = requireAccount(state, request);
    account.deletionRequestedAt ??= new Date(state.getNowMs()).toISOString();
    return { status: 200, body: { requestedAt: account.deletionRequestedAt, status: 'received' } };
  },
};
