import type { AppDriver } from '../testing/app-driver';
import { flushPromises, installFakeTimers, MINUTE_MS } from '../testing/fake-timers';
import { launchLockedApp } from '../testing/launch-app';
import { silenceWarnings } from '../testing/silence-warnings';

installFakeTimers();

async function launchReleasedApp() {
  const lockedApp = await launchLockedApp();
  lockedApp.api.releaseLockSession(lockedApp.lockSessionId);
  return lockedApp;
}

it.each<[string, (app: AppDriver) => Promise<void>]>([
  ['at launch', (app) => app.restartApp()],
  ['on return to the app', (app) => app.returnToApp()],
  ['when connectivity returns', (app) => app.setOnline(false).then(() => app.setOnline(true))],
  ['within 5 minutes', () => jest.advanceTimersByTimeAsync(5 * MINUTE_MS)],
])('applies a release %s', async (_occasion, triggerFetch) => {
  const { app } = await launchReleasedApp();

  await triggerFetch(app);

  expect(app.historyEntries).toMatchObject([{ endReason: 'remote', syncState: 'synced' }]);
});

it('records a release that the module applied', async () => {
  const { app, lockModule } = await launchReleasedApp();

  await lockModule.pollReleases();
  await flushPromises();

  expect(app.lockState.endNotice?.lockSession.endReason).toBe('remote');
});

it.each([
  { isStorageFull: false, expectedCount: 1 },
  { isStorageFull: true, expectedCount: 0 },
])('acknowledges only a persisted end (isStorageFull: $isStorageFull)', async (testCase) => {
  silenceWarnings();
  const { app, controls } = await launchReleasedApp();
  controls.setDeviceState({ isStorageFull: testCase.isStorageFull });

  await app.returnToApp();

  expect(app.listRequests('POST /releases/acknowledge')).toHaveLength(testCase.expectedCount);
});

it('ends no later lock with a delayed release of an earlier one', async () => {
  const { app, blocks, network } = await launchReleasedApp();
  network.setFault('delayedResponse', 'GET /releases/pending');
  await app.returnToApp();
  await app.tapTag(blocks.library.payload);
  await app.tapTag(blocks.scienceLab.payload);

  network.deliverDelayedMessages();
  await flushPromises();

  expect(app.isLocked).toBe(true);
});
