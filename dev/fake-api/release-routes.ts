import type { PendingReleases, ReleaseAcknowledgement } from '@hushblock/api-client';

import { authenticateDevice, rejectRemovedMember } from './authentication';
import type { FakeRequest, FakeResponse, RouteHandler } from './http';
import { listMemberLockSessions } from './members';

export const RELEASE_ROUTES: Record<string, RouteHandler> = {
  'GET /releases/pending': (state, request): FakeResponse<PendingReleases> => {
    const caller = authenticateDevice(state, request);
    const deviceId = caller.deviceId ?? request.query.get('deviceId');
    const releases = listMemberLockSessions(state, rejectRemovedMember(caller.member))
      .filter(({ upload }) => !upload.endedAt && (!deviceId || upload.deviceId === deviceId))
      .flatMap(({ release }) => release ?? []);
    return { status: 200, body: { releases } };
  },

  'POST /releases/acknowledge': (state, request: FakeRequest<ReleaseAcknowledgement>) => {
    const member = rejectRemovedMember(authenticateDevice(state, request).member);
    for (const stored of listMemberLockSessions(state, member)) {
      if (stored.release && request.body.releaseIds.includes(stored.release.id)) {
        stored.release = null;
      }
    }
    return { status: 204 };
  },
};
