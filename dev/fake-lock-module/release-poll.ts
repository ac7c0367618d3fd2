import axios, { type AxiosAdapter, type AxiosInstance, isAxiosError } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import type { FakeLockModuleState, Lock } from './state';

const REQUEST_TIMEOUT_MS = 10_000;

export interface PollContext {
  store: StoreApi<FakeLockModuleState>;
  httpTransport: AxiosAdapter;
  releaseLock: (lockSessionId: string) => void;
}

function formatTime(timeMs: number | null | undefined): string | null {
  return typeof timeMs === 'number' ? new Date(timeMs).toISOString() : null;
}

function buildUpload({ request, end, interrupted, clockChanged }: Lock) {
  return {
    id: request.lockSessionId,
    deviceId: request.deviceId,
    blockId: request.blockId,
    startedAt: new Date(request.startedAtMs).toISOString(),
    scheduledEndAt: formatTime(request.scheduledEndAtMs),
    endedAt: formatTime(end?.endedAtMs),
    endReason: end?.endReason ?? null,
    startMethod: request.startMethod,
    endMethod: end?.endMethod ?? null,
    interrupted,
    clockChanged,
  };
}

async function uploadLock({ store, releaseLock }: PollContext, client: AxiosInstance) {
  const { lock, lastSyncedRow } = store.getState();
  if (!lock) return;
  const upload = buildUpload(lock);
  const row = JSON.stringify(upload);
  if (row === lastSyncedRow) return;

  const { data } = await client.post('/sessions/sync', { sessions: [upload] });
  if (!Array.isArray(data.results)) return;
  if (data.results[0]?.status !== 'deferred') store.setState({ lastSyncedRow: row });
  if (data.removed) releaseLock(upload.id);
}

async function applyReleases({ releaseLock }: PollContext, client: AxiosInstance, lock: Lock) {
  const { lockSessionId } = lock.request;
  const params = { activeSessionId: lock.end ? undefined : lockSessionId };
  const { data } = await client.get<{ releases: { id: string; sessionId: string }[] }>(
    '/releases/pending',
    { params },
  );
  if (!Array.isArray(data.releases)) return;
  const releases = data.releases.filter(({ sessionId }) => sessionId === lockSessionId);
  if (releases.length === 0) return;

  releaseLock(lockSessionId);
  await client.post('/releases/acknowledge', { releaseIds: releases.map(({ id }) => id) });
}

/** Resolves to false if a request failed, in which case the next poll repeats it. */
export async function runReleasePoll(context: PollContext): Promise<boolean> {
  const { lock, credentials } = context.store.getState();
  if (!lock || !credentials) return true;

  const client = axios.create({
    adapter: context.httpTransport,
    baseURL: credentials.serverUrl,
    headers: { Authorization: `Bearer ${credentials.deviceToken}` },
    timeout: REQUEST_TIMEOUT_MS,
  });
  try {
    await uploadLock(context, client);
    await applyReleases(context, client, lock);
    await uploadLock(context, client);
    return true;
  } catch (error) {
    if (!isAxiosError<{ code?: string } | null>(error)) throw error;
    if (error.response?.status === 403 && error.response.data?.code === 'member_removed') {
      context.releaseLock(lock.request.lockSessionId);
    }
    return false;
  }
}
