import { createTestApp } from '../../../dev/test-app/create-test-app';
import { flushPromises, installFakeTimers } from './testing/fake-timers';
import { launchLockedApp, launchMemberApp, launchTestApp } from './testing/launch-app';

installFakeTimers();

it('reads permissions again on return to the app', async () => {
  const { app, controls } = await launchMemberApp();
  controls.setDeviceState({ cameraPermission: 'blocked' });

  await app.returnToApp();

  expect(app.services.stores.device.getState().cameraPermission).toBe('blocked');
});

it('records the answer to the notification prompt', async () => {
  const { app, controls } = await launchTestApp(createTestApp());

  app.services.permissions.requestNotificationAccess();
  controls.answerPermissionPrompt(true);
  await flushPromises();

  expect(app.services.stores.device.getState().notificationPermission).toBe('granted');
});

it('opens Settings when Android no longer shows the notification prompt', async () => {
  const testApp = createTestApp({ device: { notificationPermission: 'blocked' } });
  const { app, stores } = await launchTestApp(testApp);

  app.services.permissions.requestNotificationAccess();

  expect(stores.lockModule.getState().settingsScreen).toBe('notifications');
});

it.each([
  ['stays closed while NFC works', 'enabled', 'blocked', false, null],
  ['stays closed while the camera works', 'disabled', 'granted', false, null],
  ['opens with NFC off and the camera denied', 'disabled', 'blocked', false, 'appInfo'],
  ['opens with NFC off and the camera unavailable', 'disabled', 'granted', true, 'appInfo'],
] as const)(
  'Settings during a lock %s',
  async (_behaviour, nfcState, cameraPermission, isCameraUnavailable, expectedScreen) => {
    const { app, controls, stores } = await launchLockedApp();
    controls.setDeviceState({ nfcState, cameraPermission });
    await app.returnToApp();
    app.services.permissions.setCameraUnavailable(isCameraUnavailable);

    app.services.permissions.openSettings('appInfo');

    expect(stores.lockModule.getState().settingsScreen).toBe(expectedScreen);
  },
);

it('opens Settings during a lock started by QR, with NFC on and the camera denied', async () => {
  const { app, blocks, controls, stores } = await launchMemberApp();
  await app.services.reader.submitQrScan(blocks.library.payload);
  controls.setDeviceState({ nfcState: 'enabled', cameraPermission: 'blocked' });
  await app.returnToApp();

  app.services.permissions.openSettings('appInfo');

  expect(stores.lockModule.getState().settingsScreen).toBe('appInfo');
});
