import type { SyncLockSessionsData } from '@hushblock/api-client';

import type { Lock } from './state';

type LockSessionRow = SyncLockSessionsData['body']['sessions'][number];

export function buildLockSessionRow({
  request,
  end,
  interrupted,
  clockChanged,
}: Lock): LockSessionRow {
  return {
    id: request.lockSessionId,
    deviceId: request.deviceId,
    blockId: request.blockId,
    startedAt: formatTimestamp(request.startedAtMs),
    scheduledEndAt: request.scheduledEndAtMs ? formatTimestamp(request.scheduledEndAtMs) : null,
    endedAt: end && formatTimestamp(end.endedAtMs),
    endReason: end && end.endReason,
    startMethod: request.startMethod,
    endMethod: end && end.endMethod,
    interrupted,
    clockChanged,
  };
}

function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
