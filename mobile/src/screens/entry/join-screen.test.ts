import { fireEvent, screen } from '@testing-library/react-native';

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
  runAndFlush,
} from '../testing/render-app';

installFakeTimers();

async function renderJoinScreen() {
  const app = await renderApp(createTestApp({ device: { cameraPermission: 'granted' } }));
  await pressButton('Sign in');
  return app;
}

/** Inserts `text` in one change, as a paste or a single key press does. */
function insertText(text: string) {
  const field = screen.getByLabelText('Invite code');
  return runAndFlush(() => fireEvent.changeText(field, `${field.props.value}${text}`));
}

async function submitCode(text: string) {
  await insertText(text);
  await pressButton('Continue');
}

it.each(['RVSD2345', 'rvsd2345', ' RVSD 2345 ', 'rvsd-2345'])(
  'accepts the pasted code "%s"',
  async (text) => {
    await renderJoinScreen();

    await submitCode(text);

    expect(getHeading('Join Riverside School?')).toBeOnTheScreen();
  },
);

it('accepts a code typed in lower case with a hyphen and spaces', async () => {
  await renderJoinScreen();

  for (const character of 'rvsd - 2345') await insertText(character);
  await pressButton('Continue');

  expect(getHeading('Join Riverside School?')).toBeOnTheScreen();
});

it('replaces a wrong code with a pasted one', async () => {
  await renderJoinScreen();
  await submitCode('AAAA2222');

  await insertText('RVSD2345');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('RVSD2345');
});

it.each([
  ['AAAA2222', 'Code not recognised'],
  ['RVSD2340', 'Code not recognised'],
  ['RVSD', 'Enter all 8 characters'],
  ['', 'Enter your invite code'],
])('answers the code "%s" with "%s"', async (text, expectedMessage) => {
  await renderJoinScreen();

  await submitCode(text);

  expect(getAlert(expectedMessage)).toBeOnTheScreen();
});

it('marks Continue as busy while the code is being checked', async () => {
  const app = await renderJoinScreen();
  app.network.setFault('delayedResponse');

  await submitCode('RVSD2345');

  expect(getButton('Continue')).toBeBusy();
});

it('says that checking a code needs a connection', async () => {
  const app = await renderJoinScreen();

  await runAndFlush(() => app.controls.setDeviceState({ isOnline: false }));

  expect(getAlert('Offline. Connect to check your code.')).toBeOnTheScreen();
});

it('keeps the code when the server cannot be reached', async () => {
  const app = await renderJoinScreen();
  await runAndFlush(() => app.controls.setDeviceState({ isOnline: false }));

  await submitCode('RVSD2345');

  expect(getAlert(/Can't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('RVSD2345');
});

it('reads the invite from its QR', async () => {
  const app = await renderJoinScreen();
  await pressButton('Scan the invite QR');

  await runAndFlush(() => app.controls.showQrCode(app.organisation.inviteCode));

  expect(getHeading('Join Riverside School?')).toBeOnTheScreen();
});

it("shows the permissions with the organisation's name after confirming", async () => {
  await renderJoinScreen();
  await submitCode('RVSD2345');

  await pressButton('Join');

  expect(getHeading('Set up your phone')).toBeOnTheScreen();
  expect(screen.getByText('Riverside School')).toBeOnTheScreen();
});

it("closes the confirmation on Android's back button", async () => {
  await renderJoinScreen();
  await submitCode('RVSD2345');

  await runAndFlush(() => fireEvent(getButton('Join'), 'requestClose'));

  expect(screen.queryByRole('button', { name: 'Join' })).not.toBeOnTheScreen();
});

it('tells a removed member which group removed them', async () => {
  const app = await renderMemberApp();
  app.api.removeMember(app.member);

  await returnToApp(app);

  expect(getAlert('You were removed from Riverside School')).toBeOnTheScreen();
});

it.each(['Sign out', 'Request data deletion'])('offers "%s" before joining', async (name) => {
  await renderJoinScreen();

  await pressButton('Account');

  expect(getButton(name)).toBeEnabled();
});
