import type { AuditEntryPublic } from '@hushblock/api-client';
import { listAuditEntriesOptions } from '@hushblock/api-client/react-query';
import { Button, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { DocumentText } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { type Column, DataTable } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { Page } from '../../components/page';
import { Pager } from '../../components/pager';
import { PersonLabel } from '../../components/person-label';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { useNow } from '../../hooks/use-now';
import { getPageQuery, usePagination } from '../../hooks/use-pagination';
import { useTimeFormatter } from '../../hooks/use-time-formatter';
import { describeAuditEntry } from './describe-audit-entry';

const PAGE_SIZE = 25;

export function ActivityPage(): ReactElement {
  const now = useNow();
  const { formatDate, formatTime } = useTimeFormatter();
  const pagination = usePagination(PAGE_SIZE);
  const entriesQuery = useQuery({
    ...listAuditEntriesOptions({ query: getPageQuery(pagination) }),
    placeholderData: keepPreviousData,
  });

  const columns: Column<AuditEntryPublic>[] = [
    { header: 'Who', renderCell: ({ actorName }) => <PersonLabel name={actorName} /> },
    { header: 'What', renderCell: describeAuditEntry },
    {
      header: 'When',
      renderCell: ({ createdAt }) => (
        <Text inherit c="dimmed">
          {formatDate(createdAt, now)}, {formatTime(createdAt)}
        </Text>
      ),
    },
  ];

  return (
    <Page title="Activity log" description="Who did what in this panel, newest first.">
      <SectionCard>
        <QueryState query={entriesQuery}>
          {({ items, total }) =>
            total === 0 ? (
              <EmptyState
                icon={DocumentText}
                title="No activity yet"
                description="Releases, removals, role changes, imports and exports are recorded here."
              >
                <Button component={Link} to="/live-locks" variant="outline">
                  Go to Live locks
                </Button>
              </EmptyState>
            ) : (
              <>
                <DataTable
                  label="Activity log"
                  columns={columns}
                  rows={items}
                  getRowKey={({ id }) => id}
                />
                <Pager pagination={pagination} totalCount={total} />
              </>
            )
          }
        </QueryState>
      </SectionCard>
    </Page>
  );
}
