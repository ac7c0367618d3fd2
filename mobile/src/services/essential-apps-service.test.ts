import { PACKAGE_NAMES } from '../../../dev/fake-lock-module';
import { exceedsExemptPackageLimit } from '../domain/essential-apps';
import { installFakeTimers } from './testing/fake-timers';
import { launchLockedApp, launchMemberApp } from './testing/launch-app';

const FIRST_CHOICE = 'com.example.glucose';
const SECOND_CHOICE = PACKAGE_NAMES.social;

installFakeTimers();

async function lockWithTwoEssentialApps() {
  const memberApp = await launchMemberApp({ exemptPackageLimit: 2 });
  await memberApp.app.services.essentialApps.saveSelection([FIRST_CHOICE, SECOND_CHOICE]);
  await memberApp.app.tapTag(memberApp.blocks.library.payload);
  return memberApp;
}

it('leaves a chosen app uncovered', async () => {
  const { lockModule } = await lockWithTwoEssentialApps();

  expect(lockModule.openPackage(FIRST_CHOICE)).toBe('hideOverlay');
});

it('sends no package name to the server', async () => {
  const { app, blocks, network } = await lockWithTwoEssentialApps();

  await app.tapTag(blocks.library.payload);
  await app.returnToApp();

  expect(network.requests).not.toEqual([]);
  expect(JSON.stringify(network.requests)).not.toContain(FIRST_CHOICE);
});

it('refuses a selection while locked', async () => {
  const { app } = await launchLockedApp({ exemptPackageLimit: 1 });

  expect(await app.services.essentialApps.saveSelection([FIRST_CHOICE])).toBe('locked');
});

it('refuses a selection over the limit', async () => {
  const { app } = await launchMemberApp({ exemptPackageLimit: 1 });

  const result = await app.services.essentialApps.saveSelection([FIRST_CHOICE, SECOND_CHOICE]);

  expect(result).toBe('overLimit');
});

describe('a lowered limit', () => {
  async function lowerLimitDuringLock() {
    const memberApp = await lockWithTwoEssentialApps();
    memberApp.member.exemptPackageLimit = 1;
    await memberApp.app.returnToApp();
    return memberApp;
  }

  it('does not change the active lock', async () => {
    const { lockModule } = await lowerLimitDuringLock();

    expect(lockModule.openPackage(SECOND_CHOICE)).toBe('hideOverlay');
  });

  it('exempts only the earliest choice in the next lock', async () => {
    const { app, blocks, lockModule } = await lowerLimitDuringLock();

    await app.tapTag(blocks.library.payload);
    await app.tapTag(blocks.scienceLab.payload);

    expect(lockModule.openPackage(FIRST_CHOICE)).toBe('hideOverlay');
    expect(lockModule.openPackage(SECOND_CHOICE)).toBe('showOverlay');
  });

  it('asks the member to choose again', async () => {
    const { app } = await lowerLimitDuringLock();

    expect(exceedsExemptPackageLimit(app.services.stores.account.getState())).toBe(true);
  });
});
