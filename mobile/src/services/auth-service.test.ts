import { createTestApp, type MemberTestApp } from '../../../dev/test-app/create-test-app';
import {
  flushPromises,
  installFakeTimers,
  launchLockedApp,
  launchMemberApp,
  launchTestApp,
} from './testing/running-app';

installFakeTimers();

describe('signIn', () => {
  it('leads to Join for an account with no membership', async () => {
    const { app } = await launchTestApp(createTestApp());

    await app.signIn();

    expect(app.stage).toBe('join');
  });

  it('reports a dismissed sign-in page', async () => {
    const { app, setSignInAccount } = await launchTestApp(createTestApp());
    setSignInAccount(null);

    expect(await app.signIn()).toBe('cancelled');
  });

  it('opens no browser when the server is unreachable', async () => {
    const { adapters, app } = await launchTestApp(createTestApp({ device: { isOnline: false } }));
    const requestAuthorization = jest.spyOn(adapters.signInBrowser, 'requestAuthorization');

    await expect(app.signIn()).rejects.toMatchObject({ reason: 'network' });

    expect(requestAuthorization).not.toHaveBeenCalled();
  });

  it('keeps tokens out of ordinary storage', async () => {
    const { stores } = await launchMemberApp();

    expect(JSON.stringify(stores.storage.getState())).not.toMatch(/(access|refresh|device)-a{8}/);
  });

  it.each([
    { memberName: 'member', expectedResult: 'signedIn' },
    { memberName: 'otherMember', expectedResult: 'wrongAccount' },
  ] as const)('keeps a lock and reports $expectedResult for $memberName', async (testCase) => {
    const { api, app, setSignInAccount, ...members } = await launchLockedApp();
    api.expireSignIns();
    await app.returnToApp();
    setSignInAccount(members[testCase.memberName].account);

    const result = await app.signIn();

    expect(result).toBe(testCase.expectedResult);
    expect(app.isLocked).toBe(true);
  });
});

describe('signOut', () => {
  it('is refused while locked', async () => {
    const { app } = await launchLockedApp();

    const result = await app.services.auth.signOut();

    expect(result).toBe('locked');
    expect(app.stage).toBe('home');
  });

  it('works offline', async () => {
    const { app } = await launchMemberApp();
    await app.setOnline(false);

    await app.services.auth.signOut();

    expect(app.stage).toBe('welcome');
  });

  it('asks the server to revoke the tokens', async () => {
    const { app } = await launchMemberApp();
    const { credentials, installation } = app.services.stores;
    const refreshToken = credentials.getState().tokens?.refreshToken;

    await app.services.auth.signOut();
    await flushPromises();

    expect(app.listRequests('POST /auth/sign-out')).toMatchObject([
      { body: { refreshToken, deviceId: installation.getState().deviceId } },
    ]);
  });

  it("removes the module's device token", async () => {
    const { app, stores } = await launchMemberApp();

    await app.services.auth.signOut();

    expect(stores.lockModule.getState().credentials).toBeNull();
  });
});

describe('after a deletion request', () => {
  function findPersonalData({ account, exportState, member }: MemberTestApp) {
    const phoneContents = JSON.stringify(exportState());
    return [account.email, member.id, 'Library'].filter((text) => phoneContents.includes(text));
  }

  /** Has one uploaded and one queued lock session. */
  async function launchAppAwaitingDeletion() {
    const memberApp = await launchMemberApp();
    const { app, blocks } = memberApp;
    await app.completeLock(blocks.library.payload);
    await app.services.auth.requestDeletion();
    await app.setOnline(false);
    await app.completeLock(blocks.library.payload);
    return memberApp;
  }

  it("erases the phone's copy at sign-out", async () => {
    const memberApp = await launchAppAwaitingDeletion();

    await memberApp.app.services.auth.signOut();
    await flushPromises();

    expect(findPersonalData(memberApp)).toEqual([]);
  });

  it("erases the phone's copy when the server has deleted the account", async () => {
    const memberApp = await launchAppAwaitingDeletion();
    memberApp.api.expireSignIns();
    memberApp.api.revokeDeviceTokens();

    await memberApp.app.setOnline(true);

    expect(findPersonalData(memberApp)).toEqual([]);
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    const memberApp = await launchAppAwaitingDeletion();
    const { app } = memberApp;
    app.services.stores.account.subscribe(app.process.killProcess);
    void app.services.auth.signOut();
    await flushPromises();

    await app.restartApp();

    expect(findPersonalData(memberApp)).toEqual([]);
  });

  it('keeps an active lock when the sign-in expires', async () => {
    const { api, app } = await launchLockedApp();
    await app.services.auth.requestDeletion();
    api.expireSignIns();

    await app.returnToApp();

    expect(app).toMatchObject({ isLocked: true, stage: 'home' });
  });
});
