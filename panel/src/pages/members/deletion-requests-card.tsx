import type { MemberDeletionRequest } from '@hushblock/api-client';
import { listDeletionRequestsOptions } from '@hushblock/api-client/react-query';
import { Badge } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { type Column, DataTable } from '../../components/data-table';
import { Pager } from '../../components/pager';
import { PersonLabel } from '../../components/person-label';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { useNow } from '../../hooks/use-now';
import { getPageQuery, usePagination } from '../../hooks/use-pagination';
import { useTimeFormatter } from '../../hooks/use-time-formatter';

const PAGE_SIZE = 10;

export function DeletionRequestsCard(): ReactElement | null {
  const now = useNow();
  const { formatDateTime } = useTimeFormatter();
  const pagination = usePagination(PAGE_SIZE);
  const requestsQuery = useQuery({
    ...listDeletionRequestsOptions({ query: getPageQuery(pagination) }),
    placeholderData: keepPreviousData,
  });
  if (requestsQuery.isPending || requestsQuery.data?.total === 0) return null;

  const columns: Column<MemberDeletionRequest>[] = [
    { header: 'Member', renderCell: ({ displayName }) => <PersonLabel name={displayName} /> },
    {
      header: 'Status',
      renderCell: ({ status }) =>
        status === 'done' ? (
          <Badge color="success">Done</Badge>
        ) : (
          <Badge color="warning">Received</Badge>
        ),
    },
    { header: 'Requested', renderCell: ({ requestedAt }) => formatDateTime(requestedAt, now) },
    {
      header: 'Deleted',
      renderCell: ({ completedAt }) => completedAt && formatDateTime(completedAt, now),
    },
  ];

  return (
    <SectionCard
      title="Deletion requests"
      description="Each is carried out automatically, as soon as that person has no active lock."
    >
      <QueryState query={requestsQuery}>
        {({ items, total }) => (
          <>
            <DataTable
              label="Deletion requests"
              columns={columns}
              rows={items}
              getRowKey={({ id }) => id}
            />
            <Pager pagination={pagination} totalCount={total} />
          </>
        )}
      </QueryState>
    </SectionCard>
  );
}
