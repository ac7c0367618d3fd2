import {
  acknowledgeReleases,
  addRosterEntries,
  createRoster,
  listPendingReleases,
  type RosterEntryInput,
} from '@hushblock/api-client';

import { queryDatabase } from '../../../dev/stack/database';
import type { Backend } from '../../harness/backend';
import type { TestMember, TestOrganisation } from '../../harness/organisation';

export async function addRoster(
  { administrator: { client } }: TestOrganisation,
  name: string,
  people: RosterEntryInput[],
) {
  const { data: roster } = await createRoster({ client, body: { name } });
  const entries = people.map(({ email, displayName }) => ({ email, displayName }));
  await addRosterEntries({ client, path: { roster_id: roster.id }, body: { entries } });
  return roster;
}

/** Does what the member's phone does when a release reaches it. */
export async function acknowledgePendingReleases({ client }: TestMember) {
  const { releases } = (await listPendingReleases({ client })).data;
  await acknowledgeReleases({ client, body: { releaseIds: releases.map(({ id }) => id) } });
}

export async function setLastContact(backend: Backend, member: TestMember, lastSeenAt: Date) {
  const sql = 'UPDATE device SET last_seen_at = $2 WHERE member_id = $1';
  await queryDatabase(backend.databaseUrl, sql, [member.memberId, lastSeenAt]);
}

/** Inserts "Student 1" and so on directly, because signing each one up would take minutes. */
export async function insertLockedMembers(backend: Backend, blockId: string, memberCount: number) {
  const sql = `
    WITH new_account AS (
      INSERT INTO account (id, email, display_name, created_at)
      SELECT gen_random_uuid(), gen_random_uuid() || '@example.com', 'Student ' || number, now()
      FROM generate_series(1, $2) AS number
      RETURNING *
    ), new_member AS (
      INSERT INTO member (
        id, account_id, organisation_id, email, display_name, role, exempt_package_limit, joined_at
      )
      SELECT new_account.id, new_account.id, organisation_id, email, display_name, 'member', 0, now()
      FROM new_account, block WHERE block.id = $1
      RETURNING *
    ), new_device AS (
      INSERT INTO device (id, member_id, has_nfc, platform_version, last_seen_at)
      SELECT id, id, true, 'Android 16', now() FROM new_member
    )
    INSERT INTO lock_session (
      id, member_id, device_id, organisation_id, block_id, started_at, hard_end_at,
      start_method, is_end_estimated, interrupted, clock_changed
    )
    SELECT id, id, id, organisation_id, $1, now(), now() + '12 hours', 'nfc', false, false, false
    FROM new_member`;
  await queryDatabase(backend.databaseUrl, sql, [blockId, memberCount]);
}
