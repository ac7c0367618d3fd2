import fc from 'fast-check';

import { FAILING_FAULTS, REORDERING_FAULTS } from '../../../../dev/fake-api';
import type { LockModel } from './lock-model';
import { canWriteState, expectAgreement, type LockSystem } from './lock-system';
import { flushPromises, MINUTE_MS } from './fake-timers';

type Step<Argument> = (model: LockModel, system: LockSystem, argument: Argument) => unknown;

const NO_ARGUMENT = fc.constant(null);
const MEMBER_NAME = fc.constantFrom('member', 'otherMember');
const NETWORK_FAULT = fc.constantFrom(...FAILING_FAULTS, ...REORDERING_FAULTS);

function defineCommand<Argument>(
  name: string,
  weight: number,
  argumentArbitrary: fc.Arbitrary<Argument>,
  runStep: Step<Argument>,
) {
  const arbitrary = argumentArbitrary.map((argument): fc.AsyncCommand<LockModel, LockSystem> => ({
    check: () => true,
    async run(model, system) {
      await runStep(model, system, argument);
      await flushPromises();
      expect(model.violations).toEqual([]);
    },
    toString: () => `${name}(${argument ?? ''})`,
  }));
  return { arbitrary, weight };
}

/** Starts what a screen would start. Under a fault it can fail, or never settle. */
function startAction(action: Promise<unknown>) {
  void Promise.allSettled([action]);
}

const tapBlock: Step<'library' | 'scienceLab'> = async (model, system, blockName) => {
  const { app, blocks } = system;
  if (!app.process.isAlive()) await app.restartApp();
  if (app.stage !== 'home') return;
  const block = blocks[blockName];
  const lockSession = model.activeLockSession;

  model.tappedBlock = block;
  system.controls.tapTag(block.payload);
  await flushPromises();
  model.tappedBlock = null;

  if (canWriteState(system)) {
    expectAgreement(model, system);
    if (lockSession?.block === block) expect(lockSession.end).not.toBeNull();
  }
  await advanceMinutes(model, system, 1);
};

const advanceMinutes: Step<number> = (model, { app }, minuteCount) => {
  model.advanceClock(minuteCount * MINUTE_MS);
  return app.advanceTime(minuteCount * MINUTE_MS);
};

const shiftWallClock: Step<number> = (model, { adapters, controls }, minuteCount) => {
  model.advanceClock(minuteCount * MINUTE_MS);
  controls.setWallClock(adapters.clock.getNowMs() + minuteCount * MINUTE_MS);
};

const fireTimers: Step<number> = (model, _system, secondCount) => {
  model.advanceClock(secondCount * 1000);
  jest.advanceTimersByTime(secondCount * 1000);
};

const openApp: Step<null> = async (model, system) => {
  const { app } = system;
  await (app.process.isAlive() ? app.returnToApp() : app.restartApp());
  if (canWriteState(system)) expectAgreement(model, system);
};

const releaseLatestUpload: Step<null> = (model, { api }) => {
  const uploadedId = api.listLockSessions().at(-1)?.id;
  const lockSession = model.lockSessions.find(({ id }) => id === uploadedId);
  if (!lockSession) return;
  lockSession.isReleased = true;
  api.releaseLockSession(lockSession.id);
};

export const LOCK_COMMAND = fc.oneof(
  defineCommand('tapBlock', 14, fc.constantFrom('library', 'scienceLab'), tapBlock),
  defineCommand('openApp', 4, NO_ARGUMENT, openApp),
  defineCommand('dismissEndNotice', 2, NO_ARGUMENT, (_, { app }) =>
    app.services.lock.dismissEndNotice(),
  ),
  defineCommand('signOut', 2, NO_ARGUMENT, (_, { app }) => {
    if (app.stage !== 'welcome') startAction(app.services.auth.signOut());
  }),
  defineCommand('signIn', 6, MEMBER_NAME, (_, system, memberName) => {
    const { profile, isSignInExpired } = system.app.services.stores.account.getState();
    system.setSignInAccount(system[memberName].account);
    if (!profile || isSignInExpired) startAction(system.app.services.auth.signIn());
  }),

  defineCommand('advanceMinutes', 3, fc.constantFrom(5, 44, 300, 720), advanceMinutes),
  defineCommand('shiftWallClock', 2, fc.constantFrom(-1500, -30, -1, 1, 30, 1500), shiftWallClock),
  defineCommand('fireTimers', 3, fc.constantFrom(10, 300), fireTimers),
  defineCommand('setAccessibility', 1, fc.boolean(), (_, { controls }, accessibility) =>
    controls.setProtection({ accessibility }),
  ),
  defineCommand('pollFromModule', 2, NO_ARGUMENT, (_, { lockModule }) =>
    startAction(lockModule.pollReleases()),
  ),

  defineCommand('rebootDevice', 1, NO_ARGUMENT, (_, { app, controls }) => {
    app.killApp();
    controls.rebootDevice();
  }),
  defineCommand('killAfterWrites', 4, fc.nat(6), (_, { app }, writeCount) =>
    app.process.killAfterWrites(writeCount),
  ),
  defineCommand('fillStorage', 1, NO_ARGUMENT, (_, { controls }) =>
    controls.setDeviceState({ isStorageFull: true }),
  ),
  defineCommand('goOffline', 1, NO_ARGUMENT, (_, { app }) => app.setOnline(false)),
  defineCommand('setFault', 4, NETWORK_FAULT, (_, { network }, fault) => network.setFault(fault)),
  defineCommand('deliverDelayedMessages', 3, NO_ARGUMENT, (_, { network }) =>
    network.deliverDelayedMessages(),
  ),
  defineCommand('clearFaults', 5, NO_ARGUMENT, (_, { controls, network }) => {
    network.setFault(null);
    controls.setDeviceState({ isOnline: true, isStorageFull: false });
  }),

  defineCommand('releaseLatestUpload', 2, NO_ARGUMENT, releaseLatestUpload),
  defineCommand('removeMember', 1, MEMBER_NAME, (model, system, memberName) => {
    model.removedMemberIds.add(system[memberName].id);
    system.api.removeMember(system[memberName]);
  }),
  defineCommand('restoreMember', 3, MEMBER_NAME, (_, system, memberName) =>
    system.api.restoreMember(system[memberName]),
  ),
  defineCommand('expireAccessTokens', 2, NO_ARGUMENT, (_, { api }) => api.expireAccessTokens()),
  defineCommand('expireSignIns', 1, NO_ARGUMENT, (_, { api }) => api.expireSignIns()),
);
