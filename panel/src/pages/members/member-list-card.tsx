import type { MemberPage, MemberStatus } from '@hushblock/api-client';
import { listMembersOptions } from '@hushblock/api-client/react-query';
import { Button, Group, SegmentedControl } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Profile2User } from 'iconsax-reactjs';
import { type ReactElement, useState } from 'react';

import { EmptyState } from '../../components/empty-state';
import { NoSearchResults } from '../../components/no-search-results';
import { Pager } from '../../components/pager';
import { QueryState } from '../../components/query-state';
import { SearchInput } from '../../components/search-input';
import { SectionCard } from '../../components/section-card';
import { useDebouncedSearch } from '../../hooks/use-debounced-search';
import { getPageQuery, usePagination } from '../../hooks/use-pagination';
import { MembersTable } from './members-table';

const PAGE_SIZE = 25;
const STATUS_OPTIONS: { value: MemberStatus; label: string }[] = [
  { value: 'active', label: 'Current' },
  { value: 'removed', label: 'Removed' },
];

export function MemberListCard(): ReactElement {
  const [status, setStatus] = useState<MemberStatus>('active');
  const search = useDebouncedSearch();
  const pagination = usePagination(PAGE_SIZE, [status, search.debouncedText].join());
  const membersQuery = useQuery({
    ...listMembersOptions({
      query: { status, search: search.debouncedText, ...getPageQuery(pagination) },
    }),
    placeholderData: keepPreviousData,
  });

  function renderList({ items, total }: MemberPage): ReactElement {
    if (total === 0 && search.debouncedText) return <NoSearchResults search={search} />;
    if (total === 0 && status === 'removed') {
      return (
        <EmptyState
          icon={Profile2User}
          title="Nobody has been removed"
          description="Members you remove are listed here, so you can restore them."
        >
          <Button variant="outline" onClick={() => setStatus('active')}>
            Show current members
          </Button>
        </EmptyState>
      );
    }
    return (
      <>
        <MembersTable members={items} />
        <Pager pagination={pagination} totalCount={total} />
      </>
    );
  }

  return (
    <SectionCard>
      <Group justify="space-between" gap="sm">
        <SearchInput label="Search by name or email" search={search} />
        <SegmentedControl
          aria-label="Members to show"
          w={{ base: '100%', sm: 'auto' }}
          data={STATUS_OPTIONS}
          value={status}
          onChange={setStatus}
        />
      </Group>
      <QueryState query={membersQuery}>{renderList}</QueryState>
    </SectionCard>
  );
}
