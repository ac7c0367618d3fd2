import type { LiveLockRow, LiveLockStatus } from '@hushblock/api-client';

import { LOCK_STATUSES, type StatusBadge } from '../../utils/lock-statuses';

type RowState = Pick<
  LiveLockRow,
  'status' | 'endMethod' | 'interrupted' | 'clockChanged' | 'noContact' | 'releaseSent'
>;

/** The row's status, followed by each other flag that is set. */
export function getRowBadges(row: RowState): StatusBadge[] {
  const statuses = new Set<LiveLockStatus>([row.status]);
  if (row.interrupted) statuses.add('interrupted');
  if (row.clockChanged) statuses.add('clock_changed');
  if (row.noContact) statuses.add('no_contact');
  if (row.releaseSent) statuses.add('release_sent');

  return [...statuses].map((status) => {
    const badge = LOCK_STATUSES[status];
    const isQrUnlock = status === 'unlocked_early' && row.endMethod === 'qr';
    return isQrUnlock ? { ...badge, label: `${badge.label} · QR` } : badge;
  });
}
