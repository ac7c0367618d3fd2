import { streamReleaseEvents } from '@hushblock/api-client';
import { createClient } from '@hushblock/api-client/client';

import type { ServerCredentials } from '../../mobile/src/adapters/lock-module';
import type { Unsubscribe } from '../../mobile/src/adapters/unsubscribe';
import type { FakeLockModule } from './fake-lock-module';
import { buildLockSessionRow } from './lock-session-row';
import { type FakeLockModuleState, getActiveLock } from './state';

const RECONNECT_DELAY_MS = 2_000;

/**
 * Simulates the Kotlin module's background networking: it holds the release stream open during a
 * lock, and polls whenever the stream signals or the lock's uploaded fields change.
 */
export function connectReleaseStream(lockModule: FakeLockModule): Unsubscribe {
  const pollReleases = (): void => void lockModule.pollReleases();
  let abortController = new AbortController();

  function restartStream(state: FakeLockModuleState): void {
    abortController.abort();
    abortController = new AbortController();
    const credentials = getStreamCredentials(state);
    if (credentials) void maintainConnection(credentials, abortController.signal, pollReleases);
  }

  const unsubscribe = lockModule.store.subscribe((state, previous) => {
    if (getStreamCredentials(state) !== getStreamCredentials(previous)) restartStream(state);
    // After a tap the app is open, and uploads the end itself.
    if (state.lock?.end?.endReason === 'tap') return;
    if (serializeRow(state) !== serializeRow(previous)) queueMicrotask(pollReleases);
  });
  restartStream(lockModule.store.getState());
  pollReleases();

  return () => {
    unsubscribe();
    abortController.abort();
  };
}

function getStreamCredentials(state: FakeLockModuleState): ServerCredentials | null {
  return getActiveLock(state) && state.credentials;
}

function serializeRow({ lock }: FakeLockModuleState): string | null {
  return lock && JSON.stringify(buildLockSessionRow(lock));
}

async function maintainConnection(
  { serverUrl, deviceToken }: ServerCredentials,
  signal: AbortSignal,
  onSignal: () => void,
): Promise<void> {
  const client = createClient({ baseURL: serverUrl, auth: deviceToken });
  while (!signal.aborted) {
    // onSseEvent also receives the server's comments, the first of which marks the connection.
    const options = { client, signal, onSseEvent: onSignal, sseMaxRetryAttempts: 1 };
    const { stream } = await streamReleaseEvents(options);
    let isOpen = true;
    while (isOpen) isOpen = !(await stream.next()).done;
    await new Promise((resolve) => setTimeout(resolve, RECONNECT_DELAY_MS));
  }
}
