import { randomUUID } from 'node:crypto';

import { type LockSessionUpload, registerDevice, syncLockSessions } from '@hushblock/api-client';

import { queryDatabase } from '../../dev/stack/database';
import type { Backend } from './backend';
import type { TestMember } from './organisation';

export interface LockSessionRow {
  block_id: string;
  end_reason: string | null;
  start_method: string;
  started_at: Date;
  ended_at: Date | null;
}

/** By default, a lock that has just started. */
export function buildLockSessionUpload(
  fields: Pick<LockSessionUpload, 'deviceId' | 'blockId'> & Partial<LockSessionUpload>,
): LockSessionUpload {
  return {
    id: randomUUID(),
    startedAt: new Date().toISOString(),
    scheduledEndAt: null,
    endedAt: null,
    endReason: null,
    startMethod: 'nfc',
    endMethod: null,
    interrupted: false,
    clockChanged: false,
    ...fields,
  };
}

/** Uploads a lock as the member's phone would, for tests that do not run the preview. */
export async function uploadLockSession(
  { client, memberId }: TestMember,
  block: { id: string },
  overrides: Partial<LockSessionUpload> = {},
): Promise<LockSessionUpload> {
  // Reusing the member's id gives each member one device.
  const upload = buildLockSessionUpload({ deviceId: memberId, blockId: block.id, ...overrides });
  await registerDevice({
    client,
    body: { id: upload.deviceId, hasNfc: true, platformVersion: 'Android 16' },
  });
  const [result] = (await syncLockSessions({ client, body: { sessions: [upload] } })).data.results;
  if (result?.status !== 'accepted')
    throw new Error(`Upload ${upload.id} was refused with code ${result?.code}`);
  return upload;
}

/** Reads the member's locks straight from PostgreSQL, oldest first. */
export function listLockSessionRows(
  backend: Backend,
  member: TestMember,
): Promise<LockSessionRow[]> {
  const sql = 'SELECT * FROM lock_session WHERE member_id = $1 ORDER BY started_at';
  return queryDatabase<LockSessionRow>(backend.databaseUrl, sql, [member.memberId]);
}
