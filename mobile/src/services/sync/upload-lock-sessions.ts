import { type LockSessionUpload, syncLockSessions } from '@hushblock/api-client';

import { toHistoryEntry } from '../../domain/history';
import type { LockSession } from '../../domain/lock-session';
import {
  applyUploadOutcomes,
  listPendingUploads,
  type UploadOutcomes,
} from '../../domain/lock-state';
import { getUploadingMemberId } from '../../domain/profile';
import { RequestError } from '../api/request-error';
import type { HistoryService } from '../history-service';
import type { ServiceContext } from '../service-context';

const UPLOAD_BATCH_SIZE = 100;

function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Names every field, so that nothing else can leave the phone. */
function toUpload(lockSession: LockSession): LockSessionUpload {
  const { scheduledEndAtMs } = lockSession;
  const end = 'endedAtMs' in lockSession ? lockSession : null;
  return {
    id: lockSession.id,
    deviceId: lockSession.deviceId,
    blockId: lockSession.blockId,
    startedAt: formatIsoTime(lockSession.startedAtMs),
    scheduledEndAt: scheduledEndAtMs === null ? null : formatIsoTime(scheduledEndAtMs),
    endedAt: end ? formatIsoTime(end.endedAtMs) : null,
    endReason: end?.endReason ?? null,
    startMethod: lockSession.startMethod,
    endMethod: end?.endMethod ?? null,
    interrupted: lockSession.interrupted,
    clockChanged: lockSession.clockChanged,
  };
}

async function sendBatch(
  { api }: ServiceContext,
  batch: LockSession[],
): Promise<{ outcomes: UploadOutcomes; removed: boolean }> {
  const body = { sessions: batch.map(toUpload) };
  const { data } = await api.sendAsDevice((options) => syncLockSessions({ ...options, body }));
  const statusesById = new Map(data.results.map(({ id, status }) => [id, status]));
  const outcomes: UploadOutcomes = new Map();
  for (const lockSession of batch) {
    const status = statusesById.get(lockSession.id);
    if (status === 'accepted') outcomes.set(lockSession, 'synced');
    if (status === 'rejected') outcomes.set(lockSession, 'rejected');
  }
  return { outcomes, removed: data.removed };
}

export async function uploadLockSessions(
  context: ServiceContext,
  history: HistoryService,
): Promise<void> {
  const { account, lock } = context.stores;
  const memberId = getUploadingMemberId(account.getState().profile);
  if (!memberId) return;

  const pendingUploads = listPendingUploads(lock.getState(), memberId);
  let deferredCount = 0;
  let isRemoved = false;
  for (let offset = 0; offset < pendingUploads.length; offset += UPLOAD_BATCH_SIZE) {
    if (getUploadingMemberId(account.getState().profile) !== memberId) return;
    const batch = pendingUploads.slice(offset, offset + UPLOAD_BATCH_SIZE);
    const { outcomes, removed } = await sendBatch(context, batch);
    deferredCount += batch.length - outcomes.size;
    isRemoved = removed;

    // History is written first, so that a crash between the two writes loses no row.
    const entries = [...outcomes].flatMap(([lockSession, syncState]) =>
      'endedAtMs' in lockSession ? [toHistoryEntry(lockSession, syncState)] : [],
    );
    await history.saveEntries(memberId, entries, 'replace');
    await lock.updateState((state) => applyUploadOutcomes(state, outcomes));
  }

  if (isRemoved) throw new RequestError('memberRemoved', `Member ${memberId} has been removed`);
  if (deferredCount > 0) {
    throw new RequestError('refused', `The server deferred ${deferredCount} lock sessions`);
  }
}
