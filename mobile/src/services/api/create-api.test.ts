import { installFakeTimers, MINUTE_MS } from '../testing/fake-timers';
import { launchLockedApp, launchMemberApp } from '../testing/launch-app';

installFakeTimers();

it('shares one refresh between concurrent requests', async () => {
  const { api, app, organisation } = await launchMemberApp();
  const { history, membership } = app.services;
  api.expireAccessTokens();

  await Promise.all([history.refreshHistory(), membership.previewInvite(organisation.inviteCode)]);

  expect(app.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each(['lostResponse', 'proxyJson', 'proxyUnauthorised', 'serverError'] as const)(
  'stays signed in after a refresh meets the fault %s',
  async (fault) => {
    const { api, app, network } = await launchMemberApp();
    api.expireAccessTokens();
    network.setFault(fault, 'POST /auth/refresh');
    await app.returnToApp();

    network.setFault(null);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    await expect(app.services.history.refreshHistory()).resolves.toBeUndefined();
  },
);

describe('an expired sign-in', () => {
  it('returns an unlocked app to Welcome', async () => {
    const { api, app } = await launchMemberApp();
    api.expireSignIns();

    await app.returnToApp();

    expect(app.stage).toBe('welcome');
  });

  it('keeps a lock and its screen', async () => {
    const { api, app } = await launchLockedApp();
    api.expireSignIns();

    await app.returnToApp();

    expect(app).toMatchObject({ isLocked: true, stage: 'home' });
  });

  it('returns to Welcome when the lock ends', async () => {
    const { api, app, blocks } = await launchLockedApp();
    api.expireSignIns();

    await app.tapTag(blocks.library.payload);

    expect(app.stage).toBe('welcome');
  });
});
