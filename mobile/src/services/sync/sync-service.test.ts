import { FAILING_FAULTS } from '../../../../dev/fake-api';
import { installFakeTimers, MINUTE_MS } from '../testing/fake-timers';
import { launchMemberApp } from '../testing/launch-app';
import { silenceWarnings } from '../testing/silence-warnings';

installFakeTimers();

describe.each(FAILING_FAULTS)('under the fault %s', (fault) => {
  async function lockUnderFault() {
    silenceWarnings();
    const memberApp = await launchMemberApp();
    memberApp.network.setFault(fault);
    await memberApp.app.returnToApp();
    await memberApp.app.tapTag(memberApp.blocks.library.payload);
    return memberApp;
  }

  it('keeps the lock', async () => {
    const { app } = await lockUnderFault();

    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    expect(app.isLocked).toBe(true);
  });

  it('stays signed in', async () => {
    const { app } = await lockUnderFault();

    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

    expect(app.services.stores.account.getState().isSignInExpired).toBe(false);
  });

  it('unlocks at once and keeps the lock session pending', async () => {
    const { app, blocks } = await lockUnderFault();

    await app.tapTag(blocks.library.payload);

    expect(app.historyEntries).toMatchObject([{ endReason: 'tap', syncState: 'pending' }]);
  });

  it('uploads by itself once the fault has cleared', async () => {
    const { api, app, blocks, network } = await lockUnderFault();
    await app.tapTag(blocks.library.payload);

    network.setFault(null);
    await jest.advanceTimersByTimeAsync(3 * MINUTE_MS);

    expect(api.listLockSessions()).toMatchObject([{ endedAt: '2027-01-13T09:00:03.000Z' }]);
    expect(app.lockState.queue).toEqual([]);
  });
});

it('abandons a request after 10 seconds', async () => {
  const { app, network } = await launchMemberApp();
  const onFinished = jest.fn();
  network.setFault('timeout');

  void app.services.sync.syncNow().then(onFinished);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onFinished).toHaveBeenCalled();
});

it('doubles the delay between retries', async () => {
  const { app, blocks, network } = await launchMemberApp();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  network.setFault('serverError');
  await app.tapTag(blocks.library.payload);

  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000 + 8_000);

  expect(app.listRequests('POST /sessions/sync')).toHaveLength(5);
});

it('sends nothing until Retry-After has passed, even after a tap', async () => {
  const { app, blocks, network } = await launchMemberApp();
  network.setFault('rateLimited');

  await app.completeLock(blocks.library.payload);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(network.requests).toHaveLength(1);
});

it('runs the other tasks when one route keeps failing', async () => {
  const { app, blocks, network } = await launchMemberApp();
  network.setFault('serverError', 'GET /releases/pending');
  blocks.library.isRetired = true;
  await app.returnToApp();

  await app.tapTag(blocks.library.payload);

  expect(app.readResults).toEqual(['unregisteredBlock']);
});
