import { DAY_MS, flushPromises, installFakeTimers, MINUTE_MS } from '../testing/fake-timers';
import { launchLockedApp, launchMemberApp } from '../testing/launch-app';

installFakeTimers();

async function launchWithQueuedLock() {
  const memberApp = await launchMemberApp();
  await memberApp.app.setOnline(false);
  await memberApp.app.completeLock(memberApp.blocks.library.payload);
  return memberApp;
}

it('uploads an offline lock with its original times when connectivity returns', async () => {
  const { api, app } = await launchWithQueuedLock();
  await app.advanceTime(DAY_MS);

  await app.setOnline(true);

  expect(api.listLockSessions()).toMatchObject([
    { startedAt: '2027-01-13T09:00:00.000Z', endedAt: '2027-01-13T09:00:03.000Z' },
  ]);
});

it('uploads a month of offline lock sessions in batches of at most 100', async () => {
  const { app, blocks } = await launchMemberApp();
  await app.setOnline(false);
  for (let lockIndex = 0; lockIndex < 30 * 6; lockIndex += 1) {
    await app.completeLock(blocks.library.payload);
    await app.advanceTime(DAY_MS / 6);
  }
  const failedRequestCount = app.listRequests('POST /sessions/sync').length;

  await app.setOnline(true);

  expect(app.listRequests('POST /sessions/sync').slice(failedRequestCount)).toMatchObject([
    { body: { sessions: { length: 100 } } },
    { body: { sessions: { length: 80 } } },
  ]);
  expect(app.lockState.queue).toEqual([]);
});

it('keeps a row pending if it ended while its start was in flight', async () => {
  const { app, blocks, network } = await launchMemberApp();
  network.setFault('delayedResponse');
  await app.completeLock(blocks.library.payload);
  network.setFault('serverError');

  network.deliverDelayedMessages();
  await flushPromises();

  expect(app.historyEntries).toMatchObject([{ syncState: 'pending' }]);
});

it('keeps a rejected row in History, marked, and out of the queue', async () => {
  const { api, app, blocks } = await launchWithQueuedLock();
  blocks.library.organisation = api.addOrganisation('Hillcrest School', 'HLCR2345');

  await app.setOnline(true);

  expect(app.historyEntries).toMatchObject([{ syncState: 'rejected' }]);
  expect(app.lockState.queue).toEqual([]);
});

it('uploads a deferred row after the device is registered', async () => {
  const { app, blocks, network, stores } = await launchMemberApp();
  const { installation: _installation, ...otherItems } = stores.storage.getState();
  stores.storage.setState(otherItems, true);
  network.setFault('serverError', 'POST /devices');
  await app.restartApp();
  await app.completeLock(blocks.library.payload);

  network.setFault(null);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(app.historyEntries).toMatchObject([{ syncState: 'synced' }]);
});

it('uploads with the device token after the sign-in has expired', async () => {
  const { api, app, blocks } = await launchLockedApp();
  api.expireSignIns();
  await app.returnToApp();

  await app.tapTag(blocks.library.payload);

  expect(api.listLockSessions()).toMatchObject([{ endReason: 'tap' }]);
});

describe('a row queued before sign-out', () => {
  async function signOutWithQueuedLock() {
    const memberApp = await launchWithQueuedLock();
    await memberApp.app.services.auth.signOut();
    await memberApp.app.setOnline(true);
    return memberApp;
  }

  it('is uploaded when its member signs in again', async () => {
    const { api, app, member } = await signOutWithQueuedLock();

    await app.signIn();

    expect(api.listLockSessions(member)).toHaveLength(1);
  });

  it('is neither uploaded nor shown under another account', async () => {
    const { api, app, otherMember, setSignInAccount } = await signOutWithQueuedLock();
    setSignInAccount(otherMember.account);

    await app.signIn();

    expect(api.listLockSessions()).toEqual([]);
    expect(app.historyEntries).toEqual([]);
  });
});
