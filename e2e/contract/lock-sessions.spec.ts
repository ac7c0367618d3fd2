import { randomUUID } from 'node:crypto';

import {
  listOwnLockSessions,
  type LockSessionUpload,
  type SyncErrorCode,
  type SyncStatus,
} from '@hushblock/api-client';
import { addMinutes, subHours } from 'date-fns';

import { expect, test } from './support/fixtures';
import { fetchHistory, getOutcome, registerTestDevice, uploadSessions } from './support/requests';

const INVALID_ROWS: [SyncErrorCode, SyncStatus, Partial<LockSessionUpload>][] = [
  ['end_before_start', 'rejected', { endedAt: '2024-01-01T09:00:00Z' }],
  ['end_incomplete', 'rejected', { endReason: null }],
  ['block_not_found', 'rejected', { blockId: randomUUID() }],
  ['device_not_registered', 'deferred', { deviceId: randomUUID() }],
];

test('returns an ended lock in the history with its original values', async ({
  member,
  endedUpload,
}) => {
  await uploadSessions(member, [endedUpload]);

  const history = (await fetchHistory(member)).map((item) => ({
    ...item,
    startedAt: new Date(item.startedAt).toISOString(),
    endedAt: item.endedAt && new Date(item.endedAt).toISOString(),
  }));

  expect(history).toEqual([{ ...endedUpload, blockLabel: 'Library' }]);
});

test('omits an active lock from the history', async ({ member, activeUpload }) => {
  await uploadSessions(member, [activeUpload]);

  expect(await fetchHistory(member)).toEqual([]);
});

test('pages the history, newest first', async ({ member: { client }, endedUpload }) => {
  const startedAt = subHours(endedUpload.startedAt, 1).toISOString();
  const olderUpload = { ...endedUpload, id: randomUUID(), startedAt };
  await uploadSessions({ client }, [olderUpload, endedUpload]);

  const firstPage = await listOwnLockSessions({ client, query: { limit: 1 } });
  const secondPage = await listOwnLockSessions({
    client,
    query: { limit: 1, cursor: firstPage.data.nextCursor },
  });

  expect(firstPage.data.items).toMatchObject([{ id: endedUpload.id }]);
  expect(secondPage.data).toMatchObject({ items: [{ id: olderUpload.id }], nextCursor: null });
});

test('accepts an upload with the device token', async ({ device, activeUpload }) => {
  const response = await uploadSessions(device, [activeUpload]);

  expect(response).toEqual({
    results: [{ id: activeUpload.id, status: 'accepted', code: null }],
    removed: false,
  });
});

test('keeps the end when the start is uploaded again', async ({
  member,
  activeUpload,
  endedUpload,
}) => {
  await uploadSessions(member, [endedUpload]);

  await uploadSessions(member, [activeUpload]);

  expect(await fetchHistory(member)).toMatchObject([{ endReason: 'tap' }]);
});

test('never clears a flag', async ({ member, activeUpload, endedUpload }) => {
  const flags = { interrupted: true, clockChanged: true };
  await uploadSessions(member, [{ ...activeUpload, ...flags }]);

  await uploadSessions(member, [endedUpload]);

  expect(await fetchHistory(member)).toMatchObject([flags]);
});

for (const [code, status, changes] of INVALID_ROWS) {
  test(`marks only the invalid row as ${status} with ${code}`, async ({ member, endedUpload }) => {
    const invalidUpload = { ...endedUpload, id: randomUUID(), ...changes };

    const { results } = await uploadSessions(member, [invalidUpload, endedUpload]);

    expect(results).toMatchObject([{ status, code }, { status: 'accepted' }]);
  });
}

test("rejects another member's session id", async ({ api, organisation, member, activeUpload }) => {
  await uploadSessions(member, [activeUpload]);
  const otherDevice = await registerTestDevice(api, await organisation.addMember());

  const { results } = await uploadSessions(otherDevice, [
    { ...activeUpload, deviceId: otherDevice.id },
  ]);

  expect(results).toMatchObject([{ status: 'rejected', code: 'session_id_conflict' }]);
});

test("accepts a removed member's earlier lock and reports the removal", async ({
  organisation,
  member,
  activeUpload,
}) => {
  await organisation.removeMember(member.memberId);

  const response = await uploadSessions(member, [activeUpload]);

  expect(response).toMatchObject({ results: [{ status: 'accepted' }], removed: true });
});

test('rejects a lock that started after the removal', async ({
  organisation,
  member,
  activeUpload,
}) => {
  await organisation.removeMember(member.memberId);
  const startedAt = addMinutes(new Date(), 1).toISOString();

  const { results } = await uploadSessions(member, [{ ...activeUpload, startedAt }]);

  expect(results).toMatchObject([{ status: 'rejected', code: 'started_after_removal' }]);
});

test('refuses an upload with an unknown field', async ({ member, activeUpload }) => {
  const upload = { ...activeUpload, packageName: 'com.example.social' };

  expect(await getOutcome(uploadSessions(member, [upload]))).toBe('422 validation_failed');
});

for (const rowCount of [0, 101]) {
  test(`refuses a batch of ${rowCount} rows`, async ({ member, activeUpload }) => {
    const uploads = Array.from({ length: rowCount }, () => ({ ...activeUpload, id: randomUUID() }));

    expect(await getOutcome(uploadSessions(member, uploads))).toBe('422 validation_failed');
  });
}
