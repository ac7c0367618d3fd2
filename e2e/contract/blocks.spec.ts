import { getBlockChecks, listBlocks, saveBlockTag } from '@hushblock/api-client';
import type { Client } from '@hushblock/api-client/client';

import { TIMEZONE } from '../harness/time';
import { expect, test } from './support/fixtures';
import { getOutcome } from './support/requests';

async function getRevalidationStatus(client: Client, etag: string) {
  const headers = { 'If-None-Match': etag };
  return (await getBlockChecks({ client, headers, validateStatus: null })).status;
}

test("lists a block's check value, label and schedules", async ({
  organisation,
  member: { client },
  block,
}) => {
  const schedule = { weekdays: [1, 3], startTime: '09:00', endTime: '15:00' };
  await organisation.addSchedule(block.id, schedule);

  const { data } = await getBlockChecks({ client });

  expect(data.blocks).toEqual([
    {
      blockId: block.id,
      hmac8: block.payload.slice(-8),
      label: 'Library',
      defaultLockMinutes: null,
      schedules: [{ ...schedule, timezone: TIMEZONE }],
    },
  ]);
});

test('omits a retired block from the checks', async ({
  organisation,
  member: { client },
  block,
}) => {
  await organisation.retireBlock(block.id);

  expect((await getBlockChecks({ client })).data.blocks).toEqual([]);
});

test("omits another organisation's block from the checks", async ({ api, member: { client } }) => {
  const otherOrganisation = await api.createOrganisation();
  await otherOrganisation.addBlock('Kitchen');

  expect((await getBlockChecks({ client })).data.blocks).toEqual([]);
});

test('answers 304 while the checks are unchanged', async ({ member: { client } }) => {
  const { headers } = await getBlockChecks({ client });

  expect(await getRevalidationStatus(client, headers.etag)).toBe(304);
});

test('sends the checks again after a block is added', async ({
  organisation,
  member: { client },
}) => {
  const { headers } = await getBlockChecks({ client });

  await organisation.addBlock('Gym');

  expect(await getRevalidationStatus(client, headers.etag)).toBe(200);
});

test('lists a saved tag UID in upper case', async ({ organisation, block }) => {
  const { client } = organisation.administrator;

  await saveBlockTag({ client, path: { block_id: block.id }, body: { tagUid: '04a1b2c3d4e580' } });

  expect((await listBlocks({ client })).data.items).toMatchObject([
    { id: block.id, status: 'active', payload: block.payload, tagUid: '04A1B2C3D4E580' },
  ]);
});

test("refuses the administrator's block list to a member", async ({ member: { client } }) => {
  expect(await getOutcome(listBlocks({ client }))).toBe('403 role_required');
});
