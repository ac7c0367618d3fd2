import {
  flushPromises,
  HOUR_MS,
  installFakeTimers,
  MINUTE_MS,
  START_TIME_MS,
} from '../testing/fake-timers';
import { launchLockedApp, launchMemberApp } from '../testing/launch-app';

installFakeTimers();

describe('starting a lock', () => {
  it('covers other apps', async () => {
    const { controls, stores } = await launchLockedApp();

    controls.openApp('social');

    expect(stores.lockModule.getState().isOverlayVisible).toBe(true);
  });

  it('uploads the active lock session', async () => {
    const { api, blocks } = await launchLockedApp();

    expect(api.listLockSessions()).toMatchObject([
      { blockId: blocks.library.id, startedAt: '2027-01-13T09:00:00.000Z', endedAt: null },
    ]);
  });

  it('sets interrupted if protection is off', async () => {
    const { app, blocks, controls } = await launchMemberApp();
    controls.setProtection({ accessibility: false });

    await app.tapTag(blocks.library.payload);

    expect(app.lockState.activeLockSession?.interrupted).toBe(true);
  });
});

describe('ending a lock', () => {
  it('records reason tap for the same block', async () => {
    const { app, blocks } = await launchLockedApp();

    await app.tapTag(blocks.library.payload);

    expect(app.historyEntries).toMatchObject([{ endReason: 'tap', syncState: 'synced' }]);
  });

  it('records reason timeout after 12 hours', async () => {
    const { app } = await launchLockedApp();

    await app.advanceTime(12 * HOUR_MS);

    expect(app.historyEntries).toMatchObject([
      { endReason: 'timeout', endedAtMs: START_TIME_MS + 12 * HOUR_MS },
    ]);
  });

  it('keeps the deadline of the tap when the schedule changes later', async () => {
    const { app, blocks } = await launchMemberApp();
    blocks.library.schedules = [
      { weekdays: [3], startTime: '09:00', endTime: '15:00', timezone: 'Europe/London' },
    ];
    await app.returnToApp();
    await app.tapTag(blocks.library.payload);
    blocks.library.schedules = [];
    await app.returnToApp();

    await app.advanceTime(7 * HOUR_MS);

    expect(app.historyEntries).toMatchObject([
      { endReason: 'schedule', endedAtMs: Date.parse('2027-01-13T15:00:00Z') },
    ]);
  });

  it('accepts a block that was retired during the lock', async () => {
    const { app, blocks } = await launchLockedApp();
    blocks.library.isRetired = true;
    await app.restartApp();

    await app.tapTag(blocks.library.payload);

    expect(app.isLocked).toBe(false);
  });
});

describe('a tap after an automatic end', () => {
  async function launchTimedOutApp() {
    const lockedApp = await launchLockedApp();
    await lockedApp.app.advanceTime(12 * HOUR_MS);
    return lockedApp;
  }

  it('asks before locking again, even after a restart', async () => {
    const { app, blocks } = await launchTimedOutApp();
    await app.restartApp();

    await app.tapTag(blocks.library.payload);

    expect(app.readResults.at(-1)).toBe('alreadyEnded');
    expect(app.isLocked).toBe(false);
  });

  it('locks once confirmed', async () => {
    const { app, blocks } = await launchTimedOutApp();
    await app.tapTag(blocks.library.payload);

    await app.services.reader.confirmRelock();

    expect(app.isLocked).toBe(true);
  });

  it('stays locked when confirmed twice', async () => {
    const { app, blocks } = await launchTimedOutApp();
    await app.tapTag(blocks.library.payload);

    await Promise.all([app.services.reader.confirmRelock(), app.services.reader.confirmRelock()]);

    expect(app.isLocked).toBe(true);
  });

  it('locks at once after the notice is dismissed', async () => {
    const { app, blocks } = await launchTimedOutApp();
    app.services.lock.dismissEndNotice();
    await flushPromises();

    await app.tapTag(blocks.library.payload);

    expect(app.isLocked).toBe(true);
  });
});

describe('flags', () => {
  it('uploads interrupted when protection is lost during a lock', async () => {
    const { api, controls } = await launchLockedApp();

    controls.setProtection({ accessibility: false });
    await flushPromises();

    expect(api.listLockSessions()).toMatchObject([{ interrupted: true, endedAt: null }]);
  });

  it('counts no time for a wall clock moved past the deadline', async () => {
    const { api, controls } = await launchLockedApp();

    controls.setWallClock(START_TIME_MS + 13 * HOUR_MS);
    await flushPromises();

    expect(api.listLockSessions()).toMatchObject([
      { clockChanged: true, endedAt: '2027-01-13T09:00:03.000Z' },
    ]);
  });
});

it('does not extend the countdown when the wall clock moves back', async () => {
  const { app, controls } = await launchLockedApp();
  const initialRemainingMs = app.services.lock.getRemainingMs();

  controls.setWallClock(START_TIME_MS - 5 * HOUR_MS);
  await app.advanceTime(MINUTE_MS);

  expect(app.services.lock.getRemainingMs()).toBe(initialRemainingMs - MINUTE_MS);
});

it('ends an overdue lock when the countdown checks the deadline', async () => {
  const { app } = await launchLockedApp();
  jest.setSystemTime(START_TIME_MS + 12 * HOUR_MS);

  app.services.lock.checkDeadline();
  await flushPromises();

  expect(app.isLocked).toBe(false);
});
