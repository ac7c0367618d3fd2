import { createTestApp } from '../../../dev/test-app/create-test-app';
import { flushPromises, installFakeTimers } from './testing/fake-timers';
import { launchLockedApp, launchTestApp } from './testing/launch-app';

installFakeTimers();

async function launchAtJoin() {
  const testApp = await launchTestApp(createTestApp());
  await testApp.app.signIn();
  return { ...testApp, membership: testApp.app.services.membership };
}

describe('previewInvite', () => {
  it('names the organisation for a code as people type it', async () => {
    const { membership } = await launchAtJoin();

    expect(await membership.previewInvite(' rvsd-2345 ')).toMatchObject({
      inviteCode: 'RVSD2345',
      organisationName: 'Riverside School',
    });
  });

  it.each(['ZZZZ9999', 'https://example.com'])('does not recognise %j', async (text) => {
    const { membership } = await launchAtJoin();

    await expect(membership.previewInvite(text)).rejects.toMatchObject({
      reason: 'inviteCodeNotFound',
    });
  });

  it('does not send the text of an unrelated QR code', async () => {
    const { app, membership } = await launchAtJoin();

    await Promise.allSettled([membership.previewInvite('WIFI:S:Home;P:secret;;')]);

    expect(app.listRequests('POST /join/preview')).toEqual([]);
  });
});

describe('joinOrganisation', () => {
  it('leads to Permissions', async () => {
    const { app, membership, organisation } = await launchAtJoin();

    await membership.joinOrganisation(organisation.inviteCode);

    expect(app.stage).toBe('permissions');
  });

  it('downloads the blocks, so that the first tap locks', async () => {
    const { app, blocks, membership, organisation } = await launchAtJoin();
    await membership.joinOrganisation(organisation.inviteCode);
    await flushPromises();

    await app.tapTag(blocks.library.payload);

    expect(app.isLocked).toBe(true);
  });

  it('is not undone by an earlier profile response that arrives later', async () => {
    const { app, membership, network, organisation } = await launchAtJoin();
    network.setFault('delayedResponse', 'GET /me');
    await app.returnToApp();
    await membership.joinOrganisation(organisation.inviteCode);

    network.deliverDelayedMessages();
    await flushPromises();

    expect(app.stage).toBe('permissions');
  });
});

describe('removal during a lock', () => {
  async function launchRemovedApp() {
    const lockedApp = await launchLockedApp();
    lockedApp.api.removeMember(lockedApp.member);
    return lockedApp;
  }

  it('ends the lock as remote at the next sync, and uploads that end', async () => {
    const { api, app } = await launchRemovedApp();

    await app.services.sync.runTasks(['releases']);
    await flushPromises();

    expect(api.listLockSessions()).toMatchObject([{ endReason: 'remote' }]);
  });

  it('returns to Join when only the upload response reports it', async () => {
    const { app, blocks, network } = await launchRemovedApp();
    network.setFault('timeout', 'GET /releases/pending');

    await app.tapTag(blocks.library.payload);

    expect(app.stage).toBe('join');
  });

  it('returns to Home after the member is restored', async () => {
    const { api, app, member } = await launchRemovedApp();
    await app.returnToApp();
    api.restoreMember(member);

    await app.returnToApp();

    expect(app).toMatchObject({ isLocked: false, stage: 'home' });
  });
});
