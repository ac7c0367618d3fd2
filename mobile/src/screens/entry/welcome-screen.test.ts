import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/test-app/create-test-app';
import {
  getAlert,
  getButton,
  getHeading,
  installFakeTimers,
  pressButton,
  renderApp,
  renderMemberApp,
  returnToApp,
} from '../testing/render-app';

installFakeTimers();

it('says that a block is needed', async () => {
  await renderApp(createTestApp());

  expect(screen.getByText(/You need a block/)).toBeOnTheScreen();
});

it('leads an account with no group to Join', async () => {
  await renderApp(createTestApp());

  await pressButton('Sign in');

  expect(getHeading('Join your group')).toBeOnTheScreen();
});

it('marks the button as busy while signing in', async () => {
  const app = await renderApp(createTestApp());
  app.network.setFault('delayedResponse');

  await pressButton('Sign in');

  expect(getButton('Sign in')).toBeBusy();
});

it('reports a cancelled sign-in', async () => {
  const app = await renderApp(createTestApp());
  app.setSignInAccount(null);

  await pressButton('Sign in');

  expect(getAlert('Sign-in was cancelled.')).toBeOnTheScreen();
});

it('reports an unreachable server', async () => {
  await renderApp(createTestApp({ device: { isOnline: false } }));

  await pressButton('Sign in');

  expect(getAlert(/Can't reach the server/)).toBeOnTheScreen();
});

it('returns with an explanation when the sign-in expires', async () => {
  const app = await renderMemberApp();
  app.api.expireSignIns();

  await returnToApp(app);

  expect(getHeading(/Be here/)).toBeOnTheScreen();
  expect(getAlert('Your sign-in has expired')).toBeOnTheScreen();
});
