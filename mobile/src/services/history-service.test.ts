import { addPastLock, type PastLock } from '../../../dev/test-app/create-test-app';
import {
  DAY_MS,
  HOUR_MS,
  installFakeTimers,
  MINUTE_MS,
  START_TIME_MS,
} from './testing/fake-timers';
import { launchMemberApp } from './testing/launch-app';
import { silenceWarnings } from './testing/silence-warnings';

installFakeTimers();

function buildPastLock(daysAgo: number): PastLock {
  return { startedAtMs: START_TIME_MS - daysAgo * DAY_MS, durationMs: HOUR_MS };
}

/** One lock on each of the `dayCount` days before 13 January. */
async function launchWithHistory(dayCount: number) {
  const pastLocks = Array.from({ length: dayCount }, (_, index) => buildPastLock(index + 1));
  const memberApp = await launchMemberApp({ pastLocks });
  return { ...memberApp, history: memberApp.app.services.history };
}

describe('loading', () => {
  it('reads only the month of the current week at launch', async () => {
    const { app } = await launchWithHistory(100);

    expect(app.services.stores.history.getState()).toMatchObject({
      entries: { length: 12 },
      hasOlderEntries: true,
    });
  });

  it('adds only the months back to the requested time', async () => {
    const { app, history } = await launchWithHistory(100);

    await history.loadSince(Date.parse('2026-12-14T00:00Z'));

    expect(app.historyEntries).toHaveLength(12 + 31);
  });

  it('reports a month that cannot be read', async () => {
    silenceWarnings();
    const { adapters, app, history } = await launchWithHistory(100);
    jest.spyOn(adapters.storage, 'getItem').mockRejectedValue(new Error('Database is locked'));

    await history.loadSince(Date.parse('2026-12-14T00:00Z'));

    expect(app.services.stores.history.getState().status).toBe('failed');
  });
});

describe('after a reinstall', () => {
  async function reinstallWithHistory() {
    const memberApp = await launchWithHistory(300);
    memberApp.stores.storage.setState({}, true);
    memberApp.stores.secureStorage.setState({}, true);
    await memberApp.app.restartApp();
    return memberApp;
  }

  it('restores every page from the server', async () => {
    const { app } = await reinstallWithHistory();

    await app.signIn();
    await app.services.history.loadSince(0);

    expect(app.historyEntries).toHaveLength(300);
  });

  it('retries a restore that failed', async () => {
    const { app, network } = await reinstallWithHistory();
    network.setFault('serverError', 'GET /sessions');
    await app.signIn();

    network.setFault(null);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(app.services.stores.history.getState().isRestored).toBe(true);
  });
});

it('downloads nothing at launch once history is restored', async () => {
  const { app } = await launchWithHistory(10);

  await app.restartApp();

  expect(app.listRequests('GET /sessions')).toEqual([]);
});

describe('refreshHistory', () => {
  it('adds a lock session from another phone', async () => {
    const memberApp = await launchWithHistory(0);
    addPastLock(memberApp, buildPastLock(1));

    await memberApp.history.refreshHistory();

    expect(memberApp.app.historyEntries).toMatchObject([{ blockLabel: 'Library' }]);
  });

  it('stops at the first page that adds nothing', async () => {
    const { app, history } = await launchWithHistory(300);

    await history.refreshHistory();

    expect(app.listRequests('GET /sessions')).toHaveLength(1);
  });

  it('keeps the stored entries when it fails', async () => {
    const { app, history } = await launchWithHistory(3);
    await app.setOnline(false);

    await expect(history.refreshHistory()).rejects.toMatchObject({ reason: 'network' });

    expect(app.historyEntries).toHaveLength(3);
  });
});
