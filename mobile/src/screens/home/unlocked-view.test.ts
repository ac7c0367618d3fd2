import { screen } from '@testing-library/react-native';

import { createTestApp } from '../../../../dev/test-app/create-test-app';
import { silenceWarnings } from '../../services/testing/silence-warnings';
import {
  advanceMinutes,
  getAlert,
  getButton,
  getHeading,
  installFakeTimers,
  openTab,
  pressButton,
  renderApp,
  renderLockedApp,
  renderMemberApp,
  returnToApp,
  runAndFlush,
  tapTag,
} from '../testing/render-app';

installFakeTimers();

it.each([
  ['disabled', /NFC is off/],
  ['unsupported', /This phone has no NFC/],
] as const)('offers the Scanner when NFC is %s', async (nfcState, expectedText) => {
  const app = await renderMemberApp();

  await runAndFlush(() => app.controls.setDeviceState({ nfcState }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(getButton('Scan QR')).toBeOnTheScreen();
});

it('opens the NFC settings when NFC is off', async () => {
  const app = await renderMemberApp();
  await runAndFlush(() => app.controls.setDeviceState({ nfcState: 'disabled' }));

  await pressButton('Turn on NFC');

  expect(app.stores.lockModule.getState().settingsScreen).toBe('nfc');
});

it('stops the reader on another tab', async () => {
  const app = await renderMemberApp();

  await openTab('Settings');

  expect(app.stores.device.getState().isReaderActive).toBe(false);
});

it.each([
  ['https://example.com', 'Not a lock block'],
  [
    'blk1:99999999-9999-4999-8999-999999999999:0123abcd',
    "This block isn't registered to your group",
  ],
])('answers the tag %s with "%s"', async (text, expectedMessage) => {
  const app = await renderMemberApp();

  await tapTag(app, text);

  expect(getAlert(expectedMessage)).toBeOnTheScreen();
});

it("shows today's and this week's totals", async () => {
  await renderMemberApp({
    pastLocks: [
      { startedAtMs: new Date(2027, 0, 14, 8).getTime(), durationMs: 50 * 60_000 },
      { startedAtMs: new Date(2027, 0, 12, 8).getTime(), durationMs: 75 * 60_000 },
    ],
  });

  expect(screen.getByLabelText('Locked today: 50 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week: 2 h 5 min')).toBeOnTheScreen();
});

it('says that locks still work offline', async () => {
  const app = await renderMemberApp();

  await runAndFlush(() => app.controls.setDeviceState({ isOnline: false }));

  expect(getAlert('Offline. Locks still work and upload later.')).toBeOnTheScreen();
});

it('counts the locks that are waiting to upload', async () => {
  const app = await renderLockedApp();
  app.network.setFault('serverError');
  await advanceMinutes(app, 5);
  await tapTag(app, app.blocks.library.payload);

  await pressButton('Done');

  expect(getAlert('1 lock waiting to upload')).toBeOnTheScreen();
});

describe('before the blocks are downloaded', () => {
  async function renderWithoutBlockChecks() {
    const protection = { accessibility: true, overlay: true };
    const app = await renderApp(createTestApp({ lockModule: { protection } }));
    app.api.addMember(app.organisation, app.account);
    app.network.setFault('serverError', 'GET /blocks/checks');
    await pressButton('Sign in');
    await pressButton('Continue');
    return app;
  }

  it('says so in a banner', async () => {
    await renderWithoutBlockChecks();

    expect(getAlert('Blocks not downloaded yet')).toBeOnTheScreen();
  });

  it('answers a tap by asking to connect', async () => {
    const app = await renderWithoutBlockChecks();

    await tapTag(app, app.blocks.library.payload);

    expect(getAlert(/Connect to download your group's blocks/)).toBeOnTheScreen();
  });
});

it('still shows the prompt in a group with no blocks', async () => {
  const app = await renderMemberApp();
  app.blocks.library.isRetired = true;
  app.blocks.scienceLab.isRetired = true;

  await returnToApp(app);

  expect(getAlert('Your group has no blocks yet')).toBeOnTheScreen();
  expect(getHeading('Tap your block')).toBeOnTheScreen();
});

it('asks for another tap when a lock cannot be saved', async () => {
  silenceWarnings();
  const app = await renderMemberApp();
  app.controls.setDeviceState({ isStorageFull: true });

  await tapTag(app, app.blocks.library.payload);

  expect(getAlert("That didn't save. Try the block again")).toBeOnTheScreen();
});

it('leads to a permission that was lost', async () => {
  const app = await renderMemberApp();
  await runAndFlush(() => app.controls.setProtection({ overlay: false }));

  await pressButton('Turn on');

  expect(getButton('Draw over apps, Missing')).toBeExpanded();
});
