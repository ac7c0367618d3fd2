import type {
  FakeAccount,
  FakeApiState,
  FakeBlock,
  FakeLockSession,
  FakeMember,
  FakeOrganisation,
} from './state';

export type MemberOverrides = Partial<Pick<FakeMember, 'role' | 'exemptPackageLimit'>>;

export function createMember(
  state: FakeApiState,
  organisation: FakeOrganisation,
  account: FakeAccount,
  { role = 'member', exemptPackageLimit = 0 }: MemberOverrides = {},
): FakeMember {
  const id = state.createId();
  const member = { id, account, organisation, role, exemptPackageLimit, removedAtMs: null };
  state.members.unshift(member);
  return member;
}

export function findLatestMember(
  state: FakeApiState,
  account: FakeAccount,
): FakeMember | undefined {
  return state.members.find((member) => member.account === account);
}

export function listMemberBlocks(state: FakeApiState, member: FakeMember): FakeBlock[] {
  return state.blocks.filter(({ organisation }) => organisation === member.organisation);
}

export function listMemberLockSessions(state: FakeApiState, member: FakeMember): FakeLockSession[] {
  return [...state.lockSessionsById.values()].filter((stored) => stored.member === member);
}
