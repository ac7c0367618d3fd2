import type {
  HistoryPage,
  LockSessionUpload,
  SyncErrorCode,
  SyncRequest,
  SyncResponse,
  SyncResult,
} from '@hushblock/api-client';

import { authenticateDevice, requireMember } from './authentication';
import { FakeApiError, type FakeRequest, type FakeResponse, type RouteHandler } from './http';
import { listMemberBlocks, listMemberLockSessions } from './members';
import type { FakeApiState, FakeMember } from './state';

const MAX_BATCH_SIZE = 100;
const DEFAULT_PAGE_SIZE = 50;
const UPLOAD_FIELD_COUNT = 11;

function findUploadError(
  state: FakeApiState,
  member: FakeMember,
  upload: LockSessionUpload,
): SyncErrorCode | null {
  const startedAtMs = Date.parse(upload.startedAt);
  if (upload.endedAt && Date.parse(upload.endedAt) < startedAtMs) return 'end_before_start';
  if ((upload.endedAt === null) !== (upload.endReason === null)) return 'end_incomplete';
  if (startedAtMs >= (member.removedAtMs ?? Infinity)) return 'started_after_removal';
  if (!listMemberBlocks(state, member).some(({ id }) => id === upload.blockId)) {
    return 'block_not_found';
  }
  if (!state.devices.some((device) => device.id === upload.deviceId && device.member === member)) {
    return 'device_not_registered';
  }
  const stored = state.lockSessionsById.get(upload.id);
  if (stored && (stored.member !== member || stored.upload.startedAt !== upload.startedAt)) {
    return 'session_id_conflict';
  }
  return null;
}

function saveUpload(
  state: FakeApiState,
  member: FakeMember,
  upload: LockSessionUpload,
): SyncResult {
  const { id } = upload;
  const code = findUploadError(state, member, upload);
  if (code) return { id, code, status: code === 'device_not_registered' ? 'deferred' : 'rejected' };

  const stored = state.lockSessionsById.get(id) ?? { member, upload, release: null };
  // A reported end never changes, and flags never clear.
  stored.upload = {
    ...(stored.upload.endedAt ? stored.upload : upload),
    interrupted: stored.upload.interrupted || upload.interrupted,
    clockChanged: stored.upload.clockChanged || upload.clockChanged,
  };
  state.lockSessionsById.set(id, stored);
  return { id, code, status: 'accepted' };
}

export const LOCK_SESSION_ROUTES: Record<string, RouteHandler> = {
  'POST /sessions/sync': (state, request: FakeRequest<SyncRequest>): FakeResponse<SyncResponse> => {
    const { member } = authenticateDevice(state, request);
    const { sessions } = request.body;
    const hasOtherFields = sessions.some((row) => Object.keys(row).length !== UPLOAD_FIELD_COUNT);
    if (sessions.length === 0 || sessions.length > MAX_BATCH_SIZE || hasOtherFields) {
      throw new FakeApiError(422, 'validation_failed');
    }
    const results = sessions.map((upload) => saveUpload(state, member, upload));
    return { status: 200, body: { results, removed: member.removedAtMs !== null } };
  },

  'GET /sessions': (state, request): FakeResponse<HistoryPage> => {
    const uploads = listMemberLockSessions(state, requireMember(state, request))
      .map(({ upload }) => upload)
      .filter(({ endedAt }) => endedAt !== null)
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    const startIndex = uploads.findIndex(({ id }) => id === request.query.get('cursor')) + 1;
    const endIndex = startIndex + Number(request.query.get('limit') ?? DEFAULT_PAGE_SIZE);
    const items = uploads.slice(startIndex, endIndex).map((upload) => ({
      ...upload,
      blockLabel: state.blocks.find(({ id }) => id === upload.blockId)?.label ?? '',
    }));
    const nextCursor = endIndex < uploads.length ? (items.at(-1)?.id ?? null) : null;
    return { status: 200, body: { items, nextCursor } };
  },
};
