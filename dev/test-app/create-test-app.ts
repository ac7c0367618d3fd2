import type { LockSessionUpload } from '@hushblock/api-client';

import type { AppConfig } from '../../mobile/src/adapters';
import { createServices } from '../../mobile/src/services/create-services';
import { createFakeAdapters, type FakePhone, type FakePhoneState } from '../fake-adapters';
import {
  createFakeApi,
  createFakeNetwork,
  createUuidSequence,
  type FakeAccount,
  type FakeApi,
  type FakeBlock,
  type FakeMember,
  type FakeNetwork,
  type FakeOrganisation,
} from '../fake-api';

/** A fake phone connected to a fake API that holds one school, one account and two blocks. */
export interface TestApp extends FakePhone {
  config: AppConfig;
  api: FakeApi;
  network: FakeNetwork;
  organisation: FakeOrganisation;
  account: FakeAccount;
  blocks: { library: FakeBlock; scienceLab: FakeBlock };
  /** Chooses who signs in on the hosted page from now on. With null, the page is dismissed. */
  setSignInAccount: (account: FakeAccount | null) => void;
}

export interface MemberTestApp extends TestApp {
  member: FakeMember;
  /** Of the same school, and never signed in on this phone. */
  otherMember: FakeMember;
}

export interface PastLock extends Partial<LockSessionUpload> {
  startedAtMs: number;
  durationMs: number;
}

export interface MemberOptions extends Partial<Pick<FakeMember, 'role' | 'exemptPackageLimit'>> {
  /** On the server and in History. They are on the library block and ended by tap by default. */
  pastLocks?: PastLock[];
}

const createPastLockId = createUuidSequence('cccccccc');

export function addPastLock(
  { api, blocks, member }: MemberTestApp,
  { startedAtMs, durationMs, ...overrides }: PastLock,
): void {
  api.addLockSession(member, {
    id: createPastLockId(),
    deviceId: createPastLockId(),
    blockId: blocks.library.id,
    startedAt: new Date(startedAtMs).toISOString(),
    scheduledEndAt: null,
    endedAt: new Date(startedAtMs + durationMs).toISOString(),
    endReason: 'tap',
    startMethod: 'nfc',
    endMethod: 'nfc',
    interrupted: false,
    clockChanged: false,
    ...overrides,
  });
}

/** A fresh install. The account has not joined the school. */
export function createTestApp(initialState?: FakePhoneState): TestApp {
  const api = createFakeApi(() => phone.adapters.clock.getNowMs());
  const network = createFakeNetwork(api.httpTransport);
  const organisation = api.addOrganisation('Riverside School', 'RVSD2345');
  const account = api.addAccount('Maya Okafor', 'maya@example.com');
  let signInAccount: FakeAccount | null = account;

  const phone: FakePhone = createFakeAdapters({
    createUuid: createUuidSequence('bbbbbbbb'),
    httpTransport: network.httpTransport,
    signInBrowser: {
      requestAuthorization: async () =>
        signInAccount && api.createAuthorizationGrant(signInAccount),
    },
    initialState,
  });

  return {
    ...phone,
    config: {
      serverUrl: 'https://hushblock.test',
      appVersion: '1.0.0',
      platformVersion: 'Android 15',
    },
    api,
    network,
    organisation,
    account,
    blocks: {
      library: api.addBlock(organisation, 'Library'),
      scienceLab: api.addBlock(organisation, 'Science Lab 2'),
    },
    setSignInAccount(nextAccount) {
      signInAccount = nextAccount;
    },
  };
}

/** The app is not running, but has run before: the member is signed in, set up and in sync. */
export async function createMemberTestApp(options: MemberOptions = {}): Promise<MemberTestApp> {
  const testApp = createTestApp({
    device: { cameraPermission: 'granted', notificationPermission: 'granted' },
    lockModule: { protection: { accessibility: true, overlay: true } },
  });
  const { account, api, organisation } = testApp;
  const memberTestApp = {
    ...testApp,
    member: api.addMember(organisation, account, options),
    otherMember: api.addMember(organisation, api.addAccount('Noah Okafor', 'noah@example.com')),
  };
  options.pastLocks?.forEach((pastLock) => addPastLock(memberTestApp, pastLock));

  const { app, auth, permissions, sync } = createServices(testApp.adapters, testApp.config);
  await app.startApp();
  await auth.signIn();
  await permissions.completePermissions();
  await sync.syncNow();
  app.stopApp();
  testApp.network.requests.length = 0;
  return memberTestApp;
}
