import { listLockSessionsOptions } from '@hushblock/api-client/react-query';
import { Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLocation } from 'react-router';

import { Page } from '../../components/page';
import { Pager } from '../../components/pager';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { useMembership } from '../../hooks/use-membership';
import { getPageQuery, usePagination } from '../../hooks/use-pagination';
import { formatCount } from '../../utils/text';
import { formatTimezone } from '../../utils/time-formatter';
import { DateRangeMenu } from './date-range-menu';
import { ExportMenu } from './export-menu';
import { LockSessionsTable } from './lock-sessions-table';
import { NoLocksInRange } from './no-locks-in-range';
import { useDateRange } from './use-date-range';

const PAGE_SIZE = 25;

export function AllLocksPage(): ReactElement {
  const { timezone, retentionMonths } = useMembership().organisation;
  const { search } = useLocation();
  const { range } = useDateRange();
  const pagination = usePagination(PAGE_SIZE, search);
  const locksQuery = useQuery({
    ...listLockSessionsOptions({ query: { ...range, ...getPageQuery(pagination) } }),
    placeholderData: keepPreviousData,
  });

  return (
    <Page
      title="All locks"
      description={`Times are in ${formatTimezone(timezone)}. Locks are kept for ${formatCount(retentionMonths, 'month')}.`}
      backLink={{ to: `/dashboard${search}`, label: 'Back to dashboard' }}
      actions={
        <>
          <DateRangeMenu />
          <ExportMenu />
        </>
      }
    >
      <SectionCard>
        <QueryState query={locksQuery}>
          {({ items, total }) =>
            total === 0 ? (
              <NoLocksInRange />
            ) : (
              <>
                <LockSessionsTable lockSessions={items} />
                {items.some((row) => row.isEndEstimated) && (
                  <Text c="dimmed" size="sm">
                    Estimated: the lock was due to end then, but the phone hasn&apos;t confirmed it.
                  </Text>
                )}
                <Pager pagination={pagination} totalCount={total} />
              </>
            )
          }
        </QueryState>
      </SectionCard>
    </Page>
  );
}
