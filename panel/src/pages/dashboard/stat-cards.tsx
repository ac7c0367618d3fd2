import type { Dashboard } from '@hushblock/api-client';
import { SimpleGrid } from '@mantine/core';
import { Clock, type Icon, Lock1, Mobile, Timer1 } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { IconChip } from '../../components/icon-chip';
import { formatSeconds } from '../../utils/duration';
import { formatCount, formatNumber } from '../../utils/text';
import { describeAverageChange, describePhoneCountChange } from './comparisons';
import classes from './stat-cards.module.css';

interface StatCardProps {
  label: string;
  icon: Icon;
  value: string;
  note: string;
  isHighlighted?: boolean;
}

function StatCard({ label, icon, value, note, isHighlighted }: StatCardProps): ReactElement {
  return (
    <div role="group" aria-label={label} className={classes.card} data-highlighted={isHighlighted}>
      <div className={classes.header}>
        {label}
        <IconChip icon={icon} />
      </div>
      <div className={classes.value}>{value}</div>
      <div className={classes.note}>{note}</div>
    </div>
  );
}

export function StatCards({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { lockedNowCount, memberCount, totals, previousTotals, days } = dashboard;
  const averageSeconds = totals.averageDurationSeconds;

  return (
    <SimpleGrid cols={{ base: 2, lg: 4 }} spacing={{ base: 'sm', sm: 18 }}>
      <StatCard
        isHighlighted
        label="Locked now"
        icon={Lock1}
        value={formatNumber(lockedNowCount)}
        note={`of ${formatCount(memberCount, 'member')}`}
      />
      <StatCard
        label="Phones locked"
        icon={Mobile}
        value={formatNumber(totals.lockedPhoneCount)}
        note={describePhoneCountChange(
          totals.lockedPhoneCount,
          previousTotals.lockedPhoneCount,
          days.length,
        )}
      />
      <StatCard
        label="Total lock time"
        icon={Timer1}
        value={formatSeconds(totals.totalDurationSeconds)}
        note={`across ${formatCount(totals.lockCount, 'lock')}`}
      />
      <StatCard
        label="Average lock"
        icon={Clock}
        value={averageSeconds === null ? '–' : formatSeconds(averageSeconds)}
        note={describeAverageChange(averageSeconds, previousTotals.averageDurationSeconds)}
      />
    </SimpleGrid>
  );
}
