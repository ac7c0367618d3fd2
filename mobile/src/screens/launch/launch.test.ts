import { screen } from '@testing-library/react-native';

import { createMemberTestApp, createTestApp } from '../../../../dev/test-app/create-test-app';
import {
  getHeading,
  installFakeTimers,
  pressButton,
  renderApp,
  renderLockedApp,
  reopenApp,
} from '../testing/render-app';

beforeEach(installFakeTimers);
afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  test('opens on Home for a signed-in member who is offline', async () => {
    const app = await createMemberTestApp();
    app.controls.setDeviceState({ isOnline: false });

    await renderApp(app);

    expect(getHeading('Tap your block')).toBeOnTheScreen();
  });

  test('keeps the splash screen up, with nothing behind it, while storage is being read', async () => {
    const app = await createMemberTestApp();
    const hideSplashScreen = jest.spyOn(app.adapters.appLifecycle, 'hideSplashScreen');
    jest.spyOn(app.adapters.storage, 'getItem').mockReturnValue(new Promise(jest.fn()));

    await renderApp(app);

    expect(hideSplashScreen).not.toHaveBeenCalled();
    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });

  test('hides the splash screen once the first screen is ready', async () => {
    const app = createTestApp();
    const hideSplashScreen = jest.spyOn(app.adapters.appLifecycle, 'hideSplashScreen');

    await renderApp(app);

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('recovers from a failed storage read with "Try again"', async () => {
    const app = await createMemberTestApp();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(app.adapters.storage, 'getItem').mockRejectedValueOnce(new Error('Read failed'));
    await renderApp(app);

    await pressButton('Try again');

    expect(getHeading('Tap your block')).toBeOnTheScreen();
  });
});

describe('error boundary', () => {
  async function renderCrashedLockedApp() {
    const app = await renderLockedApp();
    jest.spyOn(console, 'error').mockImplementation();
    const failingRead = jest
      .spyOn(app.adapters.clock, 'uses24HourFormat')
      .mockImplementation(() => {
        throw new Error('Render failed');
      });
    await reopenApp(app);
    failingRead.mockRestore();
    return app;
  }

  test('keeps the lock while it shows the error', async () => {
    const app = await renderCrashedLockedApp();

    expect(screen.getByText(/Your lock is still on/)).toBeOnTheScreen();
    expect(await app.lockModule.getLockStatus()).toMatchObject({ end: null });
  });

  test('leads back to the running countdown', async () => {
    await renderCrashedLockedApp();

    await pressButton('Back to Hushblock');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
