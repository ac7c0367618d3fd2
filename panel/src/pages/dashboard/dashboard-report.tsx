import type { Dashboard } from '@hushblock/api-client';
import { listLockSessionsOptions } from '@hushblock/api-client/react-query';
import { Button, Flex } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Link, useLocation } from 'react-router';

import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { BlockTotalsCard } from './block-totals-card';
import { DailyChartCard } from './daily-chart-card';
import { LockSessionsTable } from './lock-sessions-table';
import { NoLocksInRange } from './no-locks-in-range';
import { StatCards } from './stat-cards';
import { useDateRange } from './use-date-range';

const RECENT_LOCK_COUNT = 5;

export const REPORT_QUERY_OPTIONS = { placeholderData: keepPreviousData, refetchInterval: 60_000 };

export function DashboardReport({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { search } = useLocation();
  const { range } = useDateRange();
  const recentLocksQuery = useQuery({
    ...listLockSessionsOptions({ query: { ...range, pageSize: RECENT_LOCK_COUNT } }),
    ...REPORT_QUERY_OPTIONS,
  });

  if (dashboard.totals.lockCount === 0) {
    return (
      <>
        <StatCards dashboard={dashboard} />
        <SectionCard>
          <NoLocksInRange />
        </SectionCard>
      </>
    );
  }

  return (
    <>
      <StatCards dashboard={dashboard} />
      <Flex gap={18} wrap="wrap">
        <DailyChartCard days={dashboard.days} />
        <BlockTotalsCard blocks={dashboard.blocks} />
      </Flex>
      <SectionCard
        title="Recent locks"
        action={
          <Button
            component={Link}
            to={{ pathname: '/dashboard/locks', search }}
            variant="subtle"
            px="sm"
            m={-8}
            aria-label="See all locks"
          >
            See all
          </Button>
        }
      >
        <QueryState query={recentLocksQuery}>
          {({ items }) => <LockSessionsTable lockSessions={items} />}
        </QueryState>
      </SectionCard>
    </>
  );
}
