import { type FakeSticker, STICKERS } from '../../../dev/fake-adapters';
import { flushPromises, installFakeTimers } from './testing/fake-timers';
import { launchMemberApp } from './testing/launch-app';

installFakeTimers();

/** An administrator who has left Home to set up the library block. */
async function launchTagWriting() {
  const memberApp = await launchMemberApp({ role: 'admin' });
  const { app, blocks, controls, stores } = memberApp;
  const { reader, tagWriting } = app.services;
  reader.stopReader();
  return {
    ...memberApp,
    tagWriting,
    getSticker: () => stores.device.getState().sticker,
    writeSticker(sticker: FakeSticker, canOverwrite = false) {
      controls.holdSticker(sticker);
      return tagWriting.writeTag(blocks.library, { canOverwrite });
    },
  };
}

it('lists only active blocks', async () => {
  const { blocks, tagWriting } = await launchTagWriting();
  blocks.scienceLab.isRetired = true;

  expect(await tagWriting.listBlocks()).toMatchObject([{ label: 'Library' }]);
});

describe('writeTag', () => {
  it("writes the block's payload to a sticker of exactly 57 bytes", async () => {
    const { blocks, getSticker, writeSticker } = await launchTagWriting();

    await writeSticker({ ...STICKERS.blank, capacityBytes: 57 });

    expect(getSticker()?.text).toBe(blocks.library.payload);
  });

  it('saves tagUid on the server', async () => {
    const { blocks, writeSticker } = await launchTagWriting();

    await writeSticker(STICKERS.blank);

    expect(blocks.library.tagUid).toBe(STICKERS.blank.uid);
  });

  it('never starts a lock', async () => {
    const { app, writeSticker } = await launchTagWriting();

    await writeSticker(STICKERS.blank);
    await flushPromises();

    expect(app.isLocked).toBe(false);
  });

  it.each([
    ['tooSmall', STICKERS.small],
    ['readOnly', STICKERS.readOnly],
    ['movedTooSoon', STICKERS.movedTooSoon],
  ])('reports %s', async (status, sticker) => {
    const { writeSticker } = await launchTagWriting();

    expect(await writeSticker(sticker)).toEqual({ status });
  });

  it.each([
    { canOverwrite: false, status: 'otherBlock' },
    { canOverwrite: true, status: 'written' },
  ])(
    "reports $status for another block's sticker if canOverwrite is $canOverwrite",
    async (testCase) => {
      const { blocks, writeSticker } = await launchTagWriting();
      const sticker = { ...STICKERS.blank, text: blocks.scienceLab.payload };

      expect((await writeSticker(sticker, testCase.canOverwrite)).status).toBe(testCase.status);
    },
  );

  it('says that tagUid is not saved while offline', async () => {
    const { app, writeSticker } = await launchTagWriting();
    await app.setOnline(false);

    expect(await writeSticker(STICKERS.blank)).toMatchObject({ status: 'written', isSaved: false });
  });

  it('reports that NFC is off', async () => {
    const { controls, writeSticker } = await launchTagWriting();
    controls.setDeviceState({ nfcState: 'disabled' });

    expect(await writeSticker(STICKERS.blank)).toEqual({ status: 'nfcUnavailable' });
  });

  it('can be cancelled while it waits', async () => {
    const { blocks, tagWriting } = await launchTagWriting();
    const result = tagWriting.writeTag(blocks.library, { canOverwrite: false });

    tagWriting.cancelTagRequest();

    expect(await result).toEqual({ status: 'cancelled' });
  });
});

describe('makeTagReadOnly', () => {
  it.each([
    { blockName: 'library', canMakeReadOnly: true, status: 'madeReadOnly', isWritable: false },
    { blockName: 'library', canMakeReadOnly: false, status: 'unsupported', isWritable: true },
    { blockName: 'scienceLab', canMakeReadOnly: true, status: 'differentTag', isWritable: true },
  ] as const)('reports $status', async ({ blockName, canMakeReadOnly, status, isWritable }) => {
    const { blocks, controls, getSticker, tagWriting } = await launchTagWriting();
    controls.holdSticker({ ...STICKERS.blank, canMakeReadOnly, text: blocks[blockName].payload });

    const result = await tagWriting.makeTagReadOnly(blocks.library);

    expect(result).toEqual({ status });
    expect(getSticker()?.isWritable).toBe(isWritable);
  });
});
