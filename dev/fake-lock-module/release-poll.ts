import { acknowledgeReleases, listPendingReleases, syncLockSessions } from '@hushblock/api-client';
import { type Client, createClient } from '@hushblock/api-client/client';
import { type AxiosAdapter, isAxiosError } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import { buildLockSessionRow } from './lock-session-row';
import type { FakeLockModuleState, Lock } from './state';

const REQUEST_TIMEOUT_MS = 10_000;

interface PollContext {
  store: StoreApi<FakeLockModuleState>;
  httpTransport: AxiosAdapter;
  releaseLock: (lockSessionId: string) => Promise<void>;
}

type PollStep = (context: PollContext, client: Client, lock: Lock) => Promise<void>;

/** Resolves to false if a request failed, in which case the next poll repeats it. */
export async function runReleasePoll(context: PollContext): Promise<boolean> {
  const hasUploaded = await runStep(context, uploadLock);
  const hasFetched = await runStep(context, applyReleases);
  // The second upload reports the end that a release has just caused.
  return hasUploaded && hasFetched && runStep(context, uploadEnd);
}

async function runStep(context: PollContext, step: PollStep): Promise<boolean> {
  const { lock, credentials } = context.store.getState();
  if (!lock || !credentials) return true;

  const client = createClient({
    adapter: context.httpTransport,
    auth: credentials.deviceToken,
    baseURL: credentials.serverUrl,
    throwOnError: true,
    timeout: REQUEST_TIMEOUT_MS,
    // Makes a captive portal's page a failed request.
    transitional: { silentJSONParsing: false },
  });
  try {
    await step(context, client, lock);
  } catch (error) {
    if (!isAxiosError<{ code?: string } | null>(error)) throw error;
    const { response } = error;
    if (response?.status !== 403 || response.data?.code !== 'member_removed') return false;
    await context.releaseLock(lock.request.lockSessionId);
  }
  return true;
}

async function uploadLock(context: PollContext, client: Client, lock: Lock): Promise<void> {
  const row = buildLockSessionRow(lock);
  const serializedRow = JSON.stringify(row);
  if (serializedRow === context.store.getState().lastSyncedRow) return;

  const { data } = await syncLockSessions({ client, body: { sessions: [row] } });
  if (data.results[0]?.status !== 'deferred') {
    context.store.setState({ lastSyncedRow: serializedRow });
  }
  if (data.removed) await context.releaseLock(row.id);
}

async function uploadEnd(context: PollContext, client: Client, lock: Lock): Promise<void> {
  if (lock.end) await uploadLock(context, client, lock);
}

async function applyReleases(context: PollContext, client: Client, lock: Lock): Promise<void> {
  if (lock.end) return;
  const { lockSessionId } = lock.request;
  const { data } = await listPendingReleases({ client, query: { activeSessionId: lockSessionId } });
  const releases = data.releases.filter(({ sessionId }) => sessionId === lockSessionId);
  if (releases.length === 0) return;

  await context.releaseLock(lockSessionId);
  await acknowledgeReleases({ client, body: { releaseIds: releases.map(({ id }) => id) } });
}
