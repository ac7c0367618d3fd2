import { screen } from '@testing-library/react-native';

import type { FakeDeviceState } from '../../../../dev/fake-adapters';
import { createMemberTestApp } from '../../../../dev/test-app/create-test-app';
import {
  getButton,
  getHeading,
  installFakeTimers,
  pressButton,
  renderApp,
  renderLockedApp,
  runAndFlush,
} from '../testing/render-app';

installFakeTimers();

async function renderScanner(deviceState: Partial<FakeDeviceState> = {}) {
  const app = await createMemberTestApp();
  app.controls.setDeviceState({ nfcState: 'unsupported', ...deviceState });
  await renderApp(app);
  await pressButton('Scan QR');
  return app;
}

it('locks once when the camera reads the same code in two frames', async () => {
  const app = await renderScanner();

  await runAndFlush(() => {
    app.controls.showQrCode(app.blocks.library.payload);
    app.controls.showQrCode(app.blocks.library.payload);
  });

  expect(screen.getByText('Scan the same block to unlock.')).toBeOnTheScreen();
});

it('explains the camera while the permission prompt is showing', async () => {
  await renderScanner({ cameraPermission: 'requestable' });

  expect(getHeading('Allow the camera')).toBeOnTheScreen();
});

it('starts scanning once the camera is allowed', async () => {
  const app = await renderScanner({ cameraPermission: 'requestable' });

  await runAndFlush(() => app.controls.answerPermissionPrompt(true));

  expect(screen.getByText('Point the camera at the QR on the block.')).toBeOnTheScreen();
});

it('opens App info when the camera is denied', async () => {
  const app = await renderScanner({ cameraPermission: 'blocked' });

  await pressButton('Open settings');

  expect(app.stores.lockModule.getState().settingsScreen).toBe('appInfo');
});

it('leads a locked member back to NFC when the camera is denied', async () => {
  const app = await renderLockedApp();
  app.controls.setDeviceState({ cameraPermission: 'blocked' });
  await pressButton('Use the QR instead');

  await pressButton('Tap with NFC instead');

  expect(app.stores.device.getState().isReaderActive).toBe(true);
});

it('opens App info when the camera is denied during a lock started by QR', async () => {
  const app = await renderScanner();
  await runAndFlush(() => app.controls.showQrCode(app.blocks.library.payload));
  app.controls.showQrCode(null);
  await runAndFlush(() =>
    app.controls.setDeviceState({ nfcState: 'enabled', cameraPermission: 'blocked' }),
  );
  await pressButton('Use the QR instead');

  await pressButton('Open settings');

  expect(app.stores.lockModule.getState().settingsScreen).toBe('appInfo');
});

it('retries a camera that was unavailable', async () => {
  const app = await renderScanner({ isCameraAvailable: false });
  app.controls.setDeviceState({ isCameraAvailable: true });

  await pressButton('Try again');

  expect(getButton('Turn torch on')).toBeOnTheScreen();
});

it('switches the torch', async () => {
  await renderScanner();

  await pressButton('Turn torch on');

  expect(getButton('Turn torch off')).toBeOnTheScreen();
});
