import { createTestApp } from '../../../../dev/test-app/create-test-app';
import { installFakeTimers, MINUTE_MS } from '../testing/fake-timers';
import { launchLockedApp, launchTestApp } from '../testing/launch-app';

installFakeTimers();

it('registers the device once, with its capabilities', async () => {
  const testApp = createTestApp({ device: { nfcState: 'unsupported' } });
  const { account, api, app, organisation } = await launchTestApp(testApp);
  api.addMember(organisation, account);

  await app.signIn();
  await app.restartApp();

  expect(app.listRequests('POST /devices')).toMatchObject([
    { body: { hasNfc: false, platformVersion: 'Android 15' } },
  ]);
});

it('gives the module a new device token after the old one is revoked', async () => {
  const { api, app, lockModule } = await launchLockedApp();
  api.revokeDeviceTokens();

  await app.returnToApp();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(await lockModule.pollReleases()).toBe(true);
});
