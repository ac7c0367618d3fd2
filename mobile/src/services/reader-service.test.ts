import { flushPromises, installFakeTimers } from './testing/fake-timers';
import { launchLockedApp, launchMemberApp } from './testing/launch-app';

installFakeTimers();

describe('reader mode', () => {
  it('reads no tag after Home loses focus', async () => {
    const { app, blocks } = await launchMemberApp();

    app.services.reader.stopReader();
    await app.tapTag(blocks.library.payload);

    expect(app.isLocked).toBe(false);
  });

  it('stops while the app is in the background', async () => {
    const { controls, stores } = await launchMemberApp();

    controls.openApp('launcher');
    await flushPromises();

    expect(stores.device.getState().isReaderActive).toBe(false);
  });

  it('starts again when NFC is switched back on', async () => {
    const { controls, stores } = await launchMemberApp();
    controls.setDeviceState({ nfcState: 'disabled', isReaderActive: false });
    await flushPromises();

    controls.setDeviceState({ nfcState: 'enabled' });
    await flushPromises();

    expect(stores.device.getState().isReaderActive).toBe(true);
  });
});

describe('repeated reads', () => {
  it.each([
    { delayMs: 2_999, expectedResults: ['locked'] },
    { delayMs: 3_000, expectedResults: ['locked', 'unlocked'] },
  ])('reports $expectedResults for an NFC payload repeated after $delayMs ms', async (testCase) => {
    const { app, blocks, controls } = await launchMemberApp();
    controls.tapTag(blocks.library.payload);
    await app.advanceTime(testCase.delayMs);

    await app.tapTag(blocks.library.payload);

    expect(app.readResults).toEqual(testCase.expectedResults);
  });

  it('handles simultaneous reads of two blocks one at a time', async () => {
    const { app, blocks, controls } = await launchMemberApp();

    controls.tapTag(blocks.library.payload);
    await app.tapTag(blocks.scienceLab.payload);

    expect(app.readResults).toEqual(['locked', 'wrongBlock']);
  });
});

describe('a tag that is not a block', () => {
  it('is reported once per visit to Home', async () => {
    const { app } = await launchMemberApp();

    await app.tapTag('https://example.com');
    await app.tapTag(null);

    expect(app.readResults).toEqual(['notLockBlock']);
  });

  it('is reported again on the next visit', async () => {
    const { app } = await launchMemberApp();
    await app.tapTag(null);
    app.services.reader.stopReader();
    app.services.reader.startReader();

    await app.tapTag(null);

    expect(app.readResults).toEqual(['notLockBlock', 'notLockBlock']);
  });
});

describe('a QR scan', () => {
  it('starts a lock with startMethod qr', async () => {
    const { app, blocks } = await launchMemberApp();

    await app.services.reader.submitQrScan(blocks.library.payload);

    expect(app.lockState.activeLockSession?.startMethod).toBe('qr');
  });

  it('ends a lock that NFC started', async () => {
    const { app, blocks } = await launchLockedApp();

    await app.services.reader.submitQrScan(blocks.library.payload);

    expect(app.historyEntries).toMatchObject([{ startMethod: 'nfc', endMethod: 'qr' }]);
  });

  it('reports an unrelated code even after a foreign tag', async () => {
    const { app } = await launchMemberApp();
    await app.tapTag(null);

    await app.services.reader.submitQrScan('https://example.com');

    expect(app.readResults).toEqual(['notLockBlock', 'notLockBlock']);
  });
});

it('accepts a newly added block on the second tap', async () => {
  const { app, api, organisation } = await launchMemberApp();
  const newBlock = api.addBlock(organisation, 'Gym');

  await app.tapTag(newBlock.payload);
  await app.tapTag(newBlock.payload);

  expect(app.readResults).toEqual(['unregisteredBlock', 'locked']);
});

it.each([
  { blockNames: ['library'], expectedFeedback: 'lock' },
  { blockNames: ['library', 'library'], expectedFeedback: 'unlock' },
  { blockNames: ['library', 'scienceLab'], expectedFeedback: 'rejection' },
] as const)('plays the $expectedFeedback haptic after tapping $blockNames', async (testCase) => {
  const { app, blocks, stores } = await launchMemberApp();

  for (const blockName of testCase.blockNames) await app.tapTag(blocks[blockName].payload);

  expect(stores.device.getState().lastHapticFeedback).toBe(testCase.expectedFeedback);
});
