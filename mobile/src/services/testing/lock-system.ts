import type { FakeMember } from '../../../../dev/fake-api';
import { getActiveLock } from '../../../../dev/fake-lock-module';
import { createMemberTestApp } from '../../../../dev/test-app/create-test-app';
import type { LockState } from '../../domain/lock-state';
import { LockModel } from './lock-model';
import { flushPromises, HOUR_MS } from './fake-timers';
import { launchTestApp } from './launch-app';

export type LockSystem = Awaited<ReturnType<typeof launchLockSystem>>['system'];

/** One phone that two members use in turn, and a model that observes its durable state. */
export async function launchLockSystem() {
  const testApp = await createMemberTestApp();
  const { adapters, blocks, stores } = testApp;
  blocks.scienceLab.defaultLockMinutes = 45;

  const model = new LockModel();
  stores.storage.subscribe(({ lock }, previous) => {
    if (!lock || lock === previous.lock) return;
    const { activeLockSession }: LockState = JSON.parse(lock).value;
    if (activeLockSession) model.recordStart(activeLockSession, adapters.clock.getNowMs());
  });
  stores.lockModule.subscribe(({ lock }, previous) => {
    if (lock?.end && lock.end !== previous.lock?.end) {
      model.recordEnd(lock.request.lockSessionId, lock.end);
    }
  });

  return { model, system: await launchTestApp(testApp) };
}

export function canWriteState({ app, stores }: LockSystem) {
  return app.process.isAlive() && !stores.device.getState().isStorageFull;
}

export function expectAgreement(model: LockModel, { app, stores }: LockSystem) {
  const expectedId = model.activeLockSession?.id;
  expect({
    storeId: app.lockState.activeLockSession?.id,
    moduleId: getActiveLock(stores.lockModule.getState())?.request.lockSessionId,
  }).toEqual({ storeId: expectedId, moduleId: expectedId });
}

/** Clears every fault, restarts the app and lets any active lock run out. */
export async function recoverSystem(model: LockModel, system: LockSystem) {
  const { api, app, controls, member, network, otherMember } = system;
  app.killApp();
  network.setFault(null);
  network.deliverDelayedMessages();
  await flushPromises();
  controls.setDeviceState({ isOnline: true, isStorageFull: false });
  [member, otherMember].forEach(api.restoreMember);
  await app.restartApp();
  model.advanceClock(12 * HOUR_MS);
  await app.advanceTime(12 * HOUR_MS);
}

/** Signs `member` in, and expects each of their lock sessions once in History and on the server. */
export async function expectDelivery(model: LockModel, system: LockSystem, member: FakeMember) {
  const { api, app } = system;
  await app.services.auth.signOut();
  system.setSignInAccount(member.account);
  await app.signIn();

  const expected = model.lockSessions.flatMap(({ id, memberId, startedAtMs, end }) =>
    memberId === member.id ? [{ id, startedAtMs, ...end }] : [],
  );
  expect(sortById(app.historyEntries)).toMatchObject(expected);

  // The server rejects a lock session that started while its member was removed.
  const rejectedIds = app.historyEntries
    .filter(({ syncState }) => syncState === 'rejected' && model.removedMemberIds.has(member.id))
    .map(({ id }) => id);
  const isAccepted = ({ id }: { id: string }) => !rejectedIds.includes(id);
  const serverRows = api.listLockSessions(member).map((row) => ({
    ...row,
    startedAtMs: Date.parse(row.startedAt),
    endedAtMs: row.endedAt && Date.parse(row.endedAt),
  }));
  expect(sortById(serverRows).filter(isAccepted)).toMatchObject(expected.filter(isAccepted));
}

function sortById<Row extends { id: string }>(rows: Row[]) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}
