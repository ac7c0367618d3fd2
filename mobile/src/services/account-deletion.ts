import { requestDeletion as sendDeletionRequest } from '@hushblock/api-client';

import { updateProfile } from '../domain/account';
import { deleteUnreadableValues } from '../store/stored-value';
import type { HistoryService } from './history-service';
import type { ServiceContext } from './service-context';

export async function requestDeletion({ api, stores }: ServiceContext): Promise<void> {
  const accountId = stores.account.getState().profile?.account.id;
  const { data } = await api.sendAsAccount((options) => sendDeletionRequest(options));
  await stores.account.updateState((state) =>
    updateProfile(state, accountId, { deletionRequestedAt: data.requestedAt }),
  );
}

/** `pendingErasure` is cleared last, so the next call completes an erasure that was cut short. */
export async function runPendingErasure(
  { adapters, stores }: ServiceContext,
  history: HistoryService,
): Promise<void> {
  const { pendingErasure } = stores.account.getState();
  if (!pendingErasure) return;

  await stores.lock.updateState((state) => ({
    ...state,
    queue: state.queue.filter(({ memberId }) => memberId !== pendingErasure.memberId),
  }));
  await history.eraseHistory();
  await deleteUnreadableValues(adapters.storage);
  await stores.account.updateState((state) => ({ ...state, pendingErasure: null }));
}
