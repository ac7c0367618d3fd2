import { acknowledgeReleases, listPendingReleases } from '@hushblock/api-client';

import { getMemberId } from '../../domain/account';
import type { LockService } from '../lock/lock-service';
import type { ServiceContext } from '../service-context';

/** Acknowledges a release only after the end of its lock has been persisted. */
export async function fetchPendingReleases(
  { api, stores }: ServiceContext,
  lock: LockService,
): Promise<void> {
  if (!getMemberId(stores.account.getState())) return;

  const query = {
    deviceId: stores.installation.getState().deviceId,
    activeSessionId: stores.lock.getState().activeLockSession?.id,
  };
  const { data } = await api.sendAsDevice((options) => listPendingReleases({ ...options, query }));
  if (data.releases.length === 0) return;

  await lock.releaseLock(data.releases.map(({ sessionId }) => sessionId));
  const body = { releaseIds: data.releases.map(({ id }) => id) };
  await api.sendAsDevice((options) => acknowledgeReleases({ ...options, body }));
}
