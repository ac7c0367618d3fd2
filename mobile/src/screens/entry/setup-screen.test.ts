import { createTestApp } from '../../../../dev/test-app/create-test-app';
import {
  getButton,
  getHeading,
  installFakeTimers,
  pressButton,
  renderApp,
  returnToApp,
  runAndFlush,
} from '../testing/render-app';

installFakeTimers();

async function renderSetupScreen(protection = { accessibility: false, overlay: false }) {
  const app = await renderApp(createTestApp({ lockModule: { protection } }));
  app.api.addMember(app.organisation, app.account);
  await pressButton('Sign in');
  return app;
}

it.each([
  { accessibility: false, overlay: true },
  { accessibility: true, overlay: false },
])('disables Continue with %j', async (protection) => {
  await renderSetupScreen(protection);

  expect(getButton('Continue')).toBeDisabled();
});

it('continues to Home without notifications or the camera', async () => {
  await renderSetupScreen({ accessibility: true, overlay: true });

  await pressButton('Continue');

  expect(getHeading('Tap your block')).toBeOnTheScreen();
});

it.each([
  ['Agree and continue', 'accessibility'],
  ['No thanks', null],
])(
  'answering the disclosure with "%s" opens settings screen %s',
  async (answer, expectedScreen) => {
    const app = await renderSetupScreen();
    await pressButton('Open settings');

    await pressButton(answer);

    expect(app.stores.lockModule.getState().settingsScreen).toBe(expectedScreen);
  },
);

it('opens App info from the help for restricted settings', async () => {
  const app = await renderSetupScreen();
  await pressButton("Can't turn it on?");

  await pressButton('Open App info');

  expect(app.stores.lockModule.getState().settingsScreen).toBe('appInfo');
});

it('reads the permissions again on return to the app', async () => {
  const app = await renderSetupScreen();
  app.controls.setDeviceState({ notificationPermission: 'granted' });

  await returnToApp(app);

  expect(getButton('Notifications, Granted')).toBeOnTheScreen();
});

it('grants the optional camera through its prompt', async () => {
  const app = await renderSetupScreen();
  await pressButton('Camera, Optional');

  await pressButton('Allow');
  await runAndFlush(() => app.controls.answerPermissionPrompt(true));

  expect(getButton('Camera, Granted')).toBeOnTheScreen();
});
