import type {
  AccountSummary,
  BlockCheck,
  LockSessionUpload,
  MemberRole,
  OrganisationSummary,
  PendingRelease,
} from '@hushblock/api-client';

export interface FakeOrganisation extends OrganisationSummary {
  inviteCode: string;
}

export interface FakeAccount extends AccountSummary {
  deletionRequestedAt: string | null;
}

export interface FakeMember {
  id: string;
  account: FakeAccount;
  organisation: FakeOrganisation;
  role: MemberRole;
  exemptPackageLimit: number;
  removedAtMs: number | null;
}

export interface FakeBlock extends Omit<BlockCheck, 'blockId'> {
  id: string;
  organisation: FakeOrganisation;
  readonly payload: string;
  isRetired: boolean;
  tagUid: string | null;
}

export interface FakeAuthSession {
  account: FakeAccount;
  accessTokens: string[];
  /** The token used last, which stays valid until its successor is used, and that successor. */
  refreshTokens: string[];
}

export interface FakeDevice {
  id: string;
  member: FakeMember;
  token: string | null;
}

export interface FakeLockSession {
  member: FakeMember;
  upload: LockSessionUpload;
  release: PendingRelease | null;
}

export interface FakeApiState {
  getNowMs: () => number;
  createId: () => string;
  organisations: FakeOrganisation[];
  /** Newest first. */
  members: FakeMember[];
  blocks: FakeBlock[];
  accountsByAuthorizationCode: Map<string, FakeAccount>;
  authSessions: FakeAuthSession[];
  devices: FakeDevice[];
  lockSessionsById: Map<string, FakeLockSession>;
}

/** Returns a generator of consecutive UUIDs that start with `prefix`, 8 hexadecimal digits. */
export function createUuidSequence(prefix: string): () => string {
  let count = 0;
  return () => {
    count += 1;
    return `${prefix}-0000-4000-8000-${String(count).padStart(12, '0')}`;
  };
}

export function createState(getNowMs: () => number): FakeApiState {
  return {
    getNowMs,
    createId: createUuidSequence('aaaaaaaa'),
    organisations: [],
    members: [],
    blocks: [],
    accountsByAuthorizationCode: new Map(),
    authSessions: [],
    devices: [],
    lockSessionsById: new Map(),
  };
}
