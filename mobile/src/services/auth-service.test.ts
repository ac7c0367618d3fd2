import { createTestApp } from '../../../dev/test-app/create-test-app';
import { flushPromises, installFakeTimers } from './testing/fake-timers';
import { launchLockedApp, launchMemberApp, launchTestApp } from './testing/launch-app';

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
});

describe.each([
  { memberName: 'member', expectedResult: 'signedIn' },
  { memberName: 'otherMember', expectedResult: 'wrongAccount' },
] as const)('signIn as $memberName during a lock', ({ memberName, expectedResult }) => {
  async function launchWithExpiredSignIn() {
    const lockedApp = await launchLockedApp();
    lockedApp.api.expireSignIns();
    await lockedApp.app.returnToApp();
    lockedApp.setSignInAccount(lockedApp[memberName].account);
    return lockedApp;
  }

  it(`reports ${expectedResult}`, async () => {
    const { app } = await launchWithExpiredSignIn();

    expect(await app.signIn()).toBe(expectedResult);
  });

  it('keeps the lock', async () => {
    const { app } = await launchWithExpiredSignIn();

    await app.signIn();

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

  it('is not undone by a profile response that arrives later', async () => {
    const { app, network } = await launchMemberApp();
    network.setFault('delayedResponse', 'GET /me');
    await app.returnToApp();

    await app.services.auth.signOut();
    network.deliverDelayedMessages();
    await flushPromises();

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
