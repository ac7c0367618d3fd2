import type { EndReason, SessionReportRow } from '@hushblock/api-client';

import { LOCK_STATUSES, type StatusBadge } from '../../utils/lock-statuses';

type LockOutcome = Pick<
  SessionReportRow,
  'endReason' | 'endMethod' | 'isEndEstimated' | 'interrupted' | 'clockChanged'
>;

const END_REASON_BADGES: Record<EndReason, StatusBadge> = {
  tap: { label: 'Tap', tone: 'success' },
  schedule: { label: 'Schedule', tone: 'primary' },
  timeout: { label: '12-hour limit', tone: 'neutral' },
  remote: { label: 'Released', tone: 'warning' },
};

function getEndBadge({ endReason, endMethod }: LockOutcome): StatusBadge {
  if (endReason === null) return { label: 'Still locked', tone: 'neutral' };
  if (endMethod === 'qr') return { label: 'QR scan', tone: 'success' };
  return END_REASON_BADGES[endReason];
}

/** How the lock ended, followed by its flags. */
export function getLockSessionBadges(outcome: LockOutcome): StatusBadge[] {
  const badges = [getEndBadge(outcome)];
  if (outcome.isEndEstimated) badges.push({ label: 'Estimated', tone: 'neutral' });
  if (outcome.interrupted) badges.push(LOCK_STATUSES.interrupted);
  if (outcome.clockChanged) badges.push(LOCK_STATUSES.clock_changed);
  return badges;
}
