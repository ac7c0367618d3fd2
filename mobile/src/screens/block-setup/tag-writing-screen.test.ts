import { screen } from '@testing-library/react-native';

import { STICKERS, type FakeSticker } from '../../../../dev/fake-adapters';
import type { TestApp } from '../../../../dev/test-app/create-test-app';
import {
  getButton,
  getHeading,
  installFakeTimers,
  openTab,
  pressButton,
  renderMemberApp,
  runAndFlush,
} from '../testing/render-app';

installFakeTimers();

async function renderTagWriting() {
  const app = await renderMemberApp({ role: 'admin' });
  await openTab('Settings');
  await pressButton('Set up a block');
  await pressButton('Library');
  return app;
}

function holdSticker(app: TestApp, sticker: FakeSticker) {
  return runAndFlush(() => app.controls.holdSticker(sticker));
}

it('marks the block in the list after writing a blank sticker', async () => {
  const app = await renderTagWriting();

  await holdSticker(app, STICKERS.blank);
  await pressButton('Done');

  expect(getButton('Library')).toHaveTextContent(/Sticker written/);
});

it.each([
  ['small', 'This sticker is too small'],
  ['readOnly', 'This sticker is read-only'],
  ['movedTooSoon', 'Moved too soon'],
] as const)('answers the %s sticker with "%s"', async (stickerName, expectedTitle) => {
  const app = await renderTagWriting();

  await holdSticker(app, STICKERS[stickerName]);

  expect(getHeading(expectedTitle)).toBeOnTheScreen();
});

it("replaces another block's sticker after asking", async () => {
  const app = await renderTagWriting();
  const otherSticker = { ...STICKERS.blank, text: app.blocks.scienceLab.payload };
  await holdSticker(app, otherSticker);

  await pressButton('Replace it');
  await holdSticker(app, otherSticker);

  expect(app.stores.device.getState().sticker?.text).toBe(app.blocks.library.payload);
});

it('warns that read-only is permanent', async () => {
  const app = await renderTagWriting();
  await holdSticker(app, STICKERS.blank);

  await pressButton('Make read-only');

  expect(screen.getByText(/This is permanent/)).toBeOnTheScreen();
});

it('makes the sticker read-only once confirmed', async () => {
  const app = await renderTagWriting();
  await holdSticker(app, STICKERS.blank);
  await pressButton('Make read-only');

  await pressButton('Make read-only for good');
  await holdSticker(app, { ...STICKERS.blank, text: app.blocks.library.payload });

  expect(getHeading('Sticker is now read-only')).toBeOnTheScreen();
});

it("saves the sticker's UID again after a server failure", async () => {
  const app = await renderTagWriting();
  app.network.setFault('serverError');
  await holdSticker(app, STICKERS.blank);
  app.network.setFault(null);

  await pressButton('Save again');

  expect(app.blocks.library.tagUid).toBe(STICKERS.blank.uid);
});

it('stops waiting for a sticker on Cancel', async () => {
  const app = await renderTagWriting();

  await pressButton('Cancel');

  expect(app.stores.device.getState().isWaitingForTag).toBe(false);
});

it('asks for NFC when it is turned off', async () => {
  const app = await renderTagWriting();

  await runAndFlush(() => app.controls.setDeviceState({ nfcState: 'disabled' }));

  expect(getButton('Turn on NFC')).toBeOnTheScreen();
});
