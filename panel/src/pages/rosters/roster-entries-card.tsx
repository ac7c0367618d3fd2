import type { RosterEntryPublic, RosterEntryStatus, RosterPublic } from '@hushblock/api-client';
import { listRosterEntriesOptions } from '@hushblock/api-client/react-query';
import { Button } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Add, People } from 'iconsax-reactjs';
import type { ReactElement } from 'react';

import { type Column, DataTable } from '../../components/data-table';
import { EmptyState } from '../../components/empty-state';
import { Pager } from '../../components/pager';
import { PersonLabel } from '../../components/person-label';
import { QueryState } from '../../components/query-state';
import { SectionCard } from '../../components/section-card';
import { StatusBadges } from '../../components/status-badges';
import { getPageQuery, usePagination } from '../../hooks/use-pagination';
import { LOCK_STATUSES, type StatusBadge } from '../../utils/lock-statuses';
import { formatCount } from '../../utils/text';
import { openAddPeopleDialog } from './add-people-dialog';
import { RosterEntryActions } from './roster-entry-actions';

const PAGE_SIZE = 50;

const STATUS_BADGES: Record<RosterEntryStatus, StatusBadge> = {
  joined: { label: 'Joined', tone: 'success' },
  not_joined: LOCK_STATUSES.not_joined,
  removed: { label: 'Removed', tone: 'warning' },
};

const COLUMNS: Column<RosterEntryPublic>[] = [
  {
    header: 'Person',
    renderCell: ({ displayName, email }) => (
      <PersonLabel name={displayName ?? email} detail={displayName && email} />
    ),
  },
  {
    header: 'Status',
    renderCell: ({ status, noSupportedPhone }) => (
      <StatusBadges
        badges={[
          STATUS_BADGES[status],
          ...(noSupportedPhone ? [LOCK_STATUSES.no_supported_phone] : []),
        ]}
      />
    ),
  },
];

export function RosterEntriesCard({ roster }: { roster: RosterPublic }): ReactElement {
  const pagination = usePagination(PAGE_SIZE);
  const entriesQuery = useQuery({
    ...listRosterEntriesOptions({
      path: { roster_id: roster.id },
      query: getPageQuery(pagination),
    }),
    placeholderData: keepPreviousData,
  });

  const addButton = (
    <Button leftSection={<Add size={20} aria-hidden />} onClick={() => openAddPeopleDialog(roster)}>
      Add people
    </Button>
  );

  if (roster.entryCount === 0) {
    return (
      <SectionCard>
        <EmptyState
          icon={People}
          title="Nobody here yet"
          description="Paste their email addresses, even if they haven't joined."
        >
          {addButton}
        </EmptyState>
      </SectionCard>
    );
  }

  return (
    <SectionCard title={formatCount(roster.entryCount, 'person', 'people')} action={addButton}>
      <QueryState query={entriesQuery}>
        {({ items, total }) => (
          <>
            <DataTable
              label="People"
              columns={COLUMNS}
              rows={items}
              getRowKey={({ id }) => id}
              renderAction={(entry) => (
                <RosterEntryActions entry={entry} rosterName={roster.name} />
              )}
            />
            <Pager pagination={pagination} totalCount={total} />
          </>
        )}
      </QueryState>
    </SectionCard>
  );
}
