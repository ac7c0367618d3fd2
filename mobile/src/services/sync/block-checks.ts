import { getBlockChecks } from '@hushblock/api-client';
import { HttpStatusCode } from 'axios';

import { getMemberId } from '../../domain/account';
import { indexBlockChecks } from '../../domain/block';
import type { ServiceContext } from '../service-context';

export async function refreshBlockChecks({ api, stores }: ServiceContext): Promise<void> {
  const memberId = getMemberId(stores.account.getState());
  if (!memberId) return;

  const cached = stores.blockChecks.getState();
  const etag = cached.memberId === memberId ? cached.etag : null;
  const response = await api.sendAsAccount(({ client, headers }) =>
    getBlockChecks({ client, headers: etag ? { ...headers, 'If-None-Match': etag } : headers }),
  );
  if (response.status === HttpStatusCode.NotModified) return;

  const downloaded = {
    memberId,
    checksByBlockId: indexBlockChecks(response.data.blocks),
    etag: response.headers.etag ?? null,
  };
  await stores.blockChecks.updateState((state) =>
    getMemberId(stores.account.getState()) === memberId ? downloaded : state,
  );
}

export function discardOtherMemberBlockChecks({ stores }: ServiceContext): Promise<void> {
  const { account, blockChecks } = stores;
  return blockChecks.updateState((state) =>
    state.memberId === getMemberId(account.getState()) ? state : blockChecks.getInitialState(),
  );
}
