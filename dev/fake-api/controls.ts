import type { LockSessionUpload } from '@hushblock/api-client';

import type { AuthorizationGrant } from '../../mobile/src/adapters/sign-in-browser';
import { createMember, type MemberOverrides } from './members';
import type { FakeAccount, FakeApiState, FakeBlock, FakeMember, FakeOrganisation } from './state';

type BlockOverrides = Partial<Pick<FakeBlock, 'schedules' | 'defaultLockMinutes'>>;

/**
 * Replaces the panel and the hosted sign-in page. The returned records are live: a test can set
 * `block.isRetired`, `block.hmac8` or `member.exemptPackageLimit` directly.
 */
export interface FakeApiControls {
  addOrganisation: (name: string, inviteCode: string) => FakeOrganisation;
  addAccount: (displayName: string, email: string) => FakeAccount;
  addMember: (
    organisation: FakeOrganisation,
    account: FakeAccount,
    overrides?: MemberOverrides,
  ) => FakeMember;
  addBlock: (
    organisation: FakeOrganisation,
    label: string,
    overrides?: BlockOverrides,
  ) => FakeBlock;
  /** Stores a lock session as if another installation had uploaded it. */
  addLockSession: (member: FakeMember, upload: LockSessionUpload) => void;
  listLockSessions: (member?: FakeMember) => LockSessionUpload[];
  createAuthorizationGrant: (account: FakeAccount) => AuthorizationGrant;
  releaseLockSession: (lockSessionId: string) => void;
  removeMember: (member: FakeMember) => void;
  restoreMember: (member: FakeMember) => void;
  expireAccessTokens: () => void;
  /** Expires every access token and refresh token. Device tokens stay valid. */
  expireSignIns: () => void;
  revokeDeviceTokens: () => void;
}

export function createControls(state: FakeApiState): FakeApiControls {
  return {
    addOrganisation(name, inviteCode) {
      const organisation: FakeOrganisation = {
        id: state.createId(),
        name,
        inviteCode,
        type: 'school',
        timezone: 'Europe/London',
        retentionMonths: 13,
      };
      state.organisations.push(organisation);
      return organisation;
    },
    addAccount: (displayName, email) => ({
      id: state.createId(),
      displayName,
      email,
      deletionRequestedAt: null,
    }),
    addMember: (organisation, account, overrides) =>
      createMember(state, organisation, account, overrides),
    addBlock(organisation, label, { schedules = [], defaultLockMinutes = null } = {}) {
      const id = state.createId();
      const block: FakeBlock = {
        id,
        organisation,
        label,
        schedules,
        defaultLockMinutes,
        hmac8: `ab${id.slice(-6)}`,
        isRetired: false,
        tagUid: null,
        get payload() {
          return `blk1:${id}:${block.hmac8}`;
        },
      };
      state.blocks.push(block);
      return block;
    },
    addLockSession(member, upload) {
      state.lockSessionsById.set(upload.id, { member, upload, release: null });
    },
    listLockSessions: (member) =>
      [...state.lockSessionsById.values()]
        .filter((stored) => !member || stored.member === member)
        .map(({ upload }) => upload),
    createAuthorizationGrant(account) {
      const code = state.createId();
      state.accountsByAuthorizationCode.set(code, account);
      return { code, codeVerifier: `verifier-${code}`, redirectUri: 'hushblock://sign-in' };
    },
    releaseLockSession(sessionId) {
      const stored = state.lockSessionsById.get(sessionId);
      if (!stored) throw new Error(`Lock session ${sessionId} has not been uploaded`);
      const issuedAt = new Date(state.getNowMs()).toISOString();
      stored.release ??= { id: state.createId(), sessionId, issuedAt };
    },
    removeMember(member) {
      // Under a frozen clock, a lock started in the current millisecond still precedes the removal.
      member.removedAtMs ??= state.getNowMs() + 1;
    },
    restoreMember(member) {
      member.removedAtMs = null;
    },
    expireAccessTokens() {
      for (const authSession of state.authSessions) authSession.accessTokens = [];
    },
    expireSignIns() {
      state.authSessions = [];
    },
    revokeDeviceTokens() {
      for (const device of state.devices) device.token = null;
    },
  };
}
