import { screen } from '@testing-library/react-native';

import { createMemberTestApp, createTestApp } from '../../../../dev/test-app/create-test-app';
import { silenceWarnings } from '../../services/testing/silence-warnings';
import {
  getHeading,
  installFakeTimers,
  pressButton,
  renderApp,
  renderLockedApp,
  returnToApp,
} from '../testing/render-app';

installFakeTimers();

describe('launch', () => {
  it('opens on Home for a signed-in member who is offline', async () => {
    const app = await createMemberTestApp();
    app.controls.setDeviceState({ isOnline: false });

    await renderApp(app);

    expect(getHeading('Tap your block')).toBeOnTheScreen();
  });

  it('opens on the lock when the stored account is unreadable', async () => {
    silenceWarnings();
    const app = await renderLockedApp();
    screen.unmount();
    app.controls.setDeviceState({ isOnline: false });
    app.stores.storage.setState({ account: '{"formatVersion":1,"val' });

    await renderApp(app);

    expect(screen.getByText('Tap the same block to unlock.')).toBeOnTheScreen();
  });

  it('keeps the splash screen up, with nothing behind it, while storage is being read', async () => {
    const app = await createMemberTestApp();
    const hideSplashScreen = jest.spyOn(app.adapters.appLifecycle, 'hideSplashScreen');
    jest.spyOn(app.adapters.storage, 'getItem').mockReturnValue(new Promise(jest.fn()));

    await renderApp(app);

    expect(hideSplashScreen).not.toHaveBeenCalled();
    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });

  it('hides the splash screen once the first screen is ready', async () => {
    const app = createTestApp();
    const hideSplashScreen = jest.spyOn(app.adapters.appLifecycle, 'hideSplashScreen');

    await renderApp(app);

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  it('recovers from a failed storage read with "Try again"', async () => {
    const app = await createMemberTestApp();
    silenceWarnings();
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
    await returnToApp(app);
    failingRead.mockRestore();
    return app;
  }

  it('keeps the lock while it shows the error', async () => {
    const app = await renderCrashedLockedApp();

    expect(screen.getByText(/Your lock is still on/)).toBeOnTheScreen();
    expect(await app.lockModule.getLockStatus()).toMatchObject({ end: null });
  });

  it('leads back to the running countdown', async () => {
    await renderCrashedLockedApp();

    await pressButton('Back to Hushblock');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});
