import { DAY_MS, HOUR_MS, installFakeTimers, START_TIME_MS } from '../testing/fake-timers';
import { launchLockedApp, launchMemberApp } from '../testing/launch-app';
import { silenceWarnings } from '../testing/silence-warnings';

installFakeTimers();

describe('after a reboot', () => {
  it('keeps an active lock', async () => {
    const { app, controls, lockSessionId } = await launchLockedApp();
    app.killApp();
    controls.rebootDevice();

    await app.restartApp();

    expect(app.lockState.activeLockSession).toMatchObject({
      id: lockSessionId,
      interrupted: false,
    });
  });

  it('ends an expired lock at its deadline', async () => {
    const { app, controls } = await launchLockedApp();
    app.killApp();
    jest.setSystemTime(START_TIME_MS + DAY_MS);
    controls.rebootDevice();

    await app.restartApp();

    expect(app.historyEntries).toMatchObject([{ endedAtMs: START_TIME_MS + 12 * HOUR_MS }]);
  });
});

describe('after process death', () => {
  it('starts a lock that was persisted but not passed to the module, as interrupted', async () => {
    const { app, blocks, lockModule } = await launchMemberApp();
    app.process.killAfterWrites(1);
    await app.tapTag(blocks.library.payload);

    await app.restartApp();

    expect(await lockModule.getLockStatus()).toMatchObject({ end: null });
    expect(app.lockState.activeLockSession?.interrupted).toBe(true);
  });

  it.each([
    { step: 'stopLock', writeCount: 1 },
    { step: 'the write of the end', writeCount: 2 },
    { step: 'acknowledgeLockEnd', writeCount: 3 },
    { step: 'the write to history', writeCount: 4 },
  ])('records the end once if the process died after $step', async ({ writeCount }) => {
    const { app, blocks } = await launchLockedApp();
    app.process.killAfterWrites(writeCount);
    await app.tapTag(blocks.library.payload);

    await app.restartApp();

    expect(app.historyEntries).toMatchObject([{ endReason: 'tap', syncState: 'synced' }]);
  });
});

describe('with full storage', () => {
  beforeEach(() => void silenceWarnings());

  it('starts no lock and reports the failure', async () => {
    const { app, blocks, controls, lockModule } = await launchMemberApp();
    controls.setDeviceState({ isStorageFull: true });

    await app.tapTag(blocks.library.payload);

    expect(app.readResults).toEqual(['failed']);
    expect(await lockModule.getLockStatus()).toBeNull();
  });

  it('still uncovers apps when the block is tapped', async () => {
    const { app, blocks, controls, stores } = await launchLockedApp();
    controls.setDeviceState({ isStorageFull: true });
    await app.restartApp();

    await app.tapTag(blocks.library.payload);
    controls.openApp('social');

    expect(stores.lockModule.getState().isOverlayVisible).toBe(false);
  });

  it('completes an unsaved unlock on the next tap, and starts no new lock', async () => {
    const { app, blocks, controls } = await launchLockedApp();
    controls.setDeviceState({ isStorageFull: true });
    await app.tapTag(blocks.library.payload);
    controls.setDeviceState({ isStorageFull: false });

    await app.tapTag(blocks.library.payload);

    expect(app.readResults).toEqual(['locked', 'failed', 'unlocked']);
  });
});

it('does not revive an ended lock from an outdated stored value', async () => {
  const { app, blocks, stores } = await launchLockedApp();
  const itemsWhileLocked = stores.storage.getState();
  await app.tapTag(blocks.library.payload);
  stores.storage.setState(itemsWhileLocked, true);

  await app.restartApp();

  expect(app.isLocked).toBe(false);
});
