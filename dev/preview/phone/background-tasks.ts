import type { Unsubscribe } from '../../../mobile/src/adapters/unsubscribe';
import type { FakePhone } from '../../fake-adapters';
import { connectReleaseStream } from '../../fake-lock-module';

const TICK_INTERVAL_MS = 1000;
const POLL_INTERVAL_MS = 5 * 60_000;

/** Runs the fake lock module's deadline timer, poll alarm and release stream. */
export function startBackgroundTasks({ adapters, lockModule }: FakePhone): void {
  const { clock, connectivity } = adapters;

  // The alarm follows the fake clock, so that letting time pass fires it.
  let lastPollMs = clock.getMonotonicMs();
  setInterval(() => {
    lockModule.evaluateLock();
    if (clock.getMonotonicMs() - lastPollMs < POLL_INTERVAL_MS) return;
    lastPollMs = clock.getMonotonicMs();
    void lockModule.pollReleases();
  }, TICK_INTERVAL_MS);

  let disconnectStream: Unsubscribe | undefined;
  connectivity.addListener((isOnline) => {
    disconnectStream?.();
    disconnectStream = isOnline ? connectReleaseStream(lockModule) : undefined;
  });
}
