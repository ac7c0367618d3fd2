import type { LiveLocksSummary } from '@hushblock/api-client';

export interface SummarySegment {
  label: string;
  count: number;
  color: string;
}

/** Splits the people in `summary` into non-empty, disjoint groups. */
export function getSummarySegments({
  lockedCount,
  attentionCount,
  expectedCount,
}: LiveLocksSummary): SummarySegment[] {
  return [
    { label: 'locked', count: lockedCount - attentionCount, color: 'var(--color-primary)' },
    {
      label: attentionCount === 1 ? 'locked, needs a look' : 'locked, need a look',
      count: attentionCount,
      color: 'var(--color-attention)',
    },
    {
      label: 'not locked',
      count: (expectedCount ?? lockedCount) - lockedCount,
      color: 'var(--mantine-color-default-border)',
    },
  ].filter(({ count }) => count > 0);
}
