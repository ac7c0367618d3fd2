import { FakeApiError, type FakeRequest } from './http';
import { findLatestMember } from './members';
import type { FakeAccount, FakeApiState, FakeMember } from './state';

function getBearerToken({ headers }: FakeRequest): string {
  return String(headers.get('Authorization')).replace('Bearer ', '');
}

export function requireAccount(state: FakeApiState, request: FakeRequest): FakeAccount {
  const token = getBearerToken(request);
  const authSession = state.authSessions.find(({ accessTokens }) => accessTokens.includes(token));
  if (!authSession) throw new FakeApiError(401, 'invalid_token');
  return authSession.account;
}

function requireLatestMember(state: FakeApiState, request: FakeRequest): FakeMember {
  const member = findLatestMember(state, requireAccount(state, request));
  if (!member) throw new FakeApiError(403, 'membership_required');
  return member;
}

export function rejectRemovedMember(member: FakeMember): FakeMember {
  if (member.removedAtMs !== null) throw new FakeApiError(403, 'member_removed');
  return member;
}

export function requireMember(state: FakeApiState, request: FakeRequest): FakeMember {
  return rejectRemovedMember(requireLatestMember(state, request));
}

export function requireAdministrator(state: FakeApiState, request: FakeRequest): FakeMember {
  const member = requireMember(state, request);
  if (member.role !== 'admin') throw new FakeApiError(403, 'role_required');
  return member;
}

/** Accepts a device token too, and a removed member. `deviceId` is null for an access token. */
export function authenticateDevice(
  state: FakeApiState,
  request: FakeRequest,
): { member: FakeMember; deviceId: string | null } {
  const device = state.devices.find(({ token }) => token === getBearerToken(request));
  if (device) return { member: device.member, deviceId: device.id };
  return { member: requireLatestMember(state, request), deviceId: null };
}
