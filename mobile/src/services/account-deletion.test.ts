import type { MemberTestApp } from '../../../dev/test-app/create-test-app';
import { flushPromises, installFakeTimers } from './testing/fake-timers';
import { launchLockedApp, launchMemberApp } from './testing/launch-app';

installFakeTimers();

describe('after a deletion request', () => {
  function findPersonalData({ account, exportState, member }: MemberTestApp) {
    const phoneContents = JSON.stringify(exportState());
    return [account.email, member.id, 'Library'].filter((text) => phoneContents.includes(text));
  }

  /** Has one uploaded and one queued lock session. */
  async function launchAppAwaitingDeletion() {
    const memberApp = await launchMemberApp();
    const { app, blocks } = memberApp;
    await app.completeLock(blocks.library.payload);
    await app.services.auth.requestDeletion();
    await app.setOnline(false);
    await app.completeLock(blocks.library.payload);
    return memberApp;
  }

  it("erases the phone's copy at sign-out", async () => {
    const memberApp = await launchAppAwaitingDeletion();

    await memberApp.app.services.auth.signOut();
    await flushPromises();

    expect(findPersonalData(memberApp)).toEqual([]);
  });

  it("erases the phone's copy when the server has deleted the account", async () => {
    const memberApp = await launchAppAwaitingDeletion();
    memberApp.api.expireSignIns();
    memberApp.api.revokeDeviceTokens();

    await memberApp.app.setOnline(true);

    expect(findPersonalData(memberApp)).toEqual([]);
  });

  it('finishes an interrupted erasure at the next launch', async () => {
    const memberApp = await launchAppAwaitingDeletion();
    const { app } = memberApp;
    app.services.stores.account.subscribe(app.process.killProcess);
    void app.services.auth.signOut();
    await flushPromises();

    await app.restartApp();

    expect(findPersonalData(memberApp)).toEqual([]);
  });

  it('keeps an active lock when the sign-in expires', async () => {
    const { api, app } = await launchLockedApp();
    await app.services.auth.requestDeletion();
    api.expireSignIns();

    await app.returnToApp();

    expect(app).toMatchObject({ isLocked: true, stage: 'home' });
  });
});
