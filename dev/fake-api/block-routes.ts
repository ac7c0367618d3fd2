import type {
  BlockCheck,
  BlockChecks,
  BlockList,
  BlockPublic,
  BlockTagUpdate,
} from '@hushblock/api-client';

import { requireAdministrator, requireMember } from './authentication';
import { FakeApiError, type FakeRequest, type FakeResponse, type RouteHandler } from './http';
import { listMemberBlocks } from './members';
import type { FakeBlock } from './state';

function toBlockCheck({ id, hmac8, label, defaultLockMinutes, schedules }: FakeBlock): BlockCheck {
  return { blockId: id, hmac8, label, defaultLockMinutes, schedules };
}

function toBlockPublic(block: FakeBlock): BlockPublic {
  return {
    id: block.id,
    label: block.label,
    status: block.isRetired ? 'retired' : 'active',
    payload: block.payload,
    tagUid: block.tagUid,
    defaultLockMinutes: block.defaultLockMinutes,
    scheduleCount: block.schedules.length,
    // The phone reads neither of these.
    activeLockCount: 0,
    createdAt: new Date(0).toISOString(),
  };
}

export const BLOCK_ROUTES: Record<string, RouteHandler> = {
  'GET /blocks/checks': (state, request): FakeResponse<BlockChecks> => {
    const blocks = listMemberBlocks(state, requireMember(state, request))
      .filter(({ isRetired }) => !isRetired)
      .map(toBlockCheck);
    const headers = { etag: `"${encodeURIComponent(JSON.stringify(blocks))}"` };
    if (request.headers.get('If-None-Match') === headers.etag) return { status: 304, headers };
    return { status: 200, headers, body: { blocks } };
  },

  'GET /admin/blocks': (state, request): FakeResponse<BlockList> => {
    const blocks = listMemberBlocks(state, requireAdministrator(state, request));
    return { status: 200, body: { items: blocks.map(toBlockPublic) } };
  },

  'PUT /admin/blocks/{id}/tag': (
    state,
    request: FakeRequest<BlockTagUpdate>,
  ): FakeResponse<BlockPublic> => {
    const blocks = listMemberBlocks(state, requireAdministrator(state, request));
    const block = blocks.find(({ id }) => request.route.includes(id));
    if (!block) throw new FakeApiError(404, 'not_found');
    block.tagUid = request.body.tagUid.toUpperCase();
    return { status: 200, body: toBlockPublic(block) };
  },
};
