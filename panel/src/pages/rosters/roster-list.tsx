import type { RosterPublic } from '@hushblock/api-client';
import { Anchor, Button, Group } from '@mantine/core';
import { People } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { type Column, DataTable } from '../../components/data-table';
import { IconChip } from '../../components/icon-chip';
import { NoSearchResults } from '../../components/no-search-results';
import { Pager } from '../../components/pager';
import { SearchInput } from '../../components/search-input';
import { useDebouncedSearch } from '../../hooks/use-debounced-search';
import { getPageItems, usePagination } from '../../hooks/use-pagination';
import { formatNumber, matchesSearch } from '../../utils/text';
import { useRosterTerms } from './rosters-guard';

const PAGE_SIZE = 25;

const COLUMNS: Column<RosterPublic>[] = [
  {
    header: 'Name',
    renderCell: ({ id, name }) => (
      <Anchor component={Link} to={`/rosters/${id}`} c="inherit">
        <Group gap="sm" wrap="nowrap">
          <IconChip icon={People} />
          {name}
        </Group>
      </Anchor>
    ),
  },
  { header: 'People', renderCell: ({ entryCount }) => formatNumber(entryCount) },
  {
    header: 'Staff',
    renderCell: ({ staff }) => staff.map(({ displayName }) => displayName).join(', '),
  },
];

export function RosterList({ rosters }: { rosters: RosterPublic[] }): ReactElement {
  const terms = useRosterTerms();
  const search = useDebouncedSearch();
  const pagination = usePagination(PAGE_SIZE, search.debouncedText);
  const matchingRosters = rosters.filter(({ name }) => matchesSearch(name, search.debouncedText));

  return (
    <>
      <SearchInput label={`Search ${terms.plural}`} search={search} />
      {matchingRosters.length === 0 ? (
        <NoSearchResults search={search} />
      ) : (
        <DataTable
          label={terms.title}
          columns={COLUMNS}
          rows={getPageItems(matchingRosters, pagination)}
          getRowKey={({ id }) => id}
          renderAction={({ id, name }) => (
            <Button
              component={Link}
              to={`/rosters/${id}`}
              variant="outline"
              aria-label={`Manage ${name}`}
            >
              Manage
            </Button>
          )}
        />
      )}
      <Pager pagination={pagination} totalCount={matchingRosters.length} />
    </>
  );
}
