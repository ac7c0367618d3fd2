import { installFakeTimers, START_TIME_MS } from './testing/fake-timers';
import { launchLockedApp } from './testing/launch-app';
import { silenceWarnings } from './testing/silence-warnings';

const TRUNCATED_VALUE = '{"formatVersion":1,"val';

installFakeTimers();
beforeEach(() => void silenceWarnings());

describe('when the stored account becomes unreadable during a lock', () => {
  async function restartOfflineWithoutAccount() {
    const lockedApp = await launchLockedApp();
    await lockedApp.app.setOnline(false);
    lockedApp.stores.storage.setState({ account: TRUNCATED_VALUE });
    await lockedApp.app.restartApp();
    return lockedApp;
  }

  it('opens on Home', async () => {
    const { app } = await restartOfflineWithoutAccount();

    expect(app.stage).toBe('home');
  });

  it('lets the block unlock offline', async () => {
    const { app, blocks } = await restartOfflineWithoutAccount();

    await app.tapTag(blocks.library.payload);

    expect(app.isLocked).toBe(false);
  });

  it('lets the module fetch a release while the app is closed', async () => {
    const { api, app, lockModule, lockSessionId } = await restartOfflineWithoutAccount();
    app.killApp();
    await app.setOnline(true);
    api.releaseLockSession(lockSessionId);

    await lockModule.pollReleases();

    expect(await lockModule.getLockStatus()).toMatchObject({ end: { endReason: 'remote' } });
  });

  it('restores the profile when connectivity returns', async () => {
    const { account, app } = await restartOfflineWithoutAccount();

    await app.setOnline(true);

    expect(app.services.stores.account.getState().profile?.account.id).toBe(account.id);
  });
});

it('lets the block unlock after every value outside the secure store is lost', async () => {
  const { app, blocks, lockModule, stores } = await launchLockedApp();
  stores.storage.setState({}, true);
  await app.restartApp();

  await app.tapTag(blocks.library.payload);

  expect(await lockModule.getLockStatus()).toBeNull();
});

it('lets the block end a lock whose stored value became unreadable', async () => {
  const { app, blocks, lockSessionId, stores } = await launchLockedApp();
  stores.storage.setState({ lock: TRUNCATED_VALUE });
  await app.restartApp();

  await app.tapTag(blocks.library.payload);

  expect(app.historyEntries).toMatchObject([{ id: lockSessionId, startedAtMs: START_TIME_MS }]);
});

it('lets the block unlock when the keystore cannot decrypt the tokens', async () => {
  const { adapters, app, blocks } = await launchLockedApp();
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValue(new Error('Could not decrypt'));
  await app.restartApp();

  await app.tapTag(blocks.library.payload);

  expect(app).toMatchObject({ isLocked: false, stage: 'welcome' });
});
