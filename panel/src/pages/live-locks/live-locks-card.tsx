import type { LiveLocksPage } from '@hushblock/api-client';
import { Button, Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { InfoCircle, Unlock } from 'iconsax-reactjs';
import type { ReactElement, ReactNode } from 'react';

import { openDialog } from '../../components/dialogs/open-dialog';
import { EmptyState } from '../../components/empty-state';
import { NoSearchResults } from '../../components/no-search-results';
import { Pager } from '../../components/pager';
import { QueryState } from '../../components/query-state';
import { SearchInput } from '../../components/search-input';
import { SectionCard } from '../../components/section-card';
import type { DebouncedSearch } from '../../hooks/use-debounced-search';
import type { Pagination } from '../../hooks/use-pagination';
import { LOCK_STATUSES } from '../../utils/lock-statuses';
import { LiveLocksTable } from './live-locks-table';
import { StatusGuide } from './status-guide';

interface LiveLocksCardProps {
  query: UseQueryResult<LiveLocksPage>;
  search: DebouncedSearch;
  pagination: Pagination;
  emptyAction: ReactNode;
}

export function LiveLocksCard({
  query,
  search,
  pagination,
  emptyAction,
}: LiveLocksCardProps): ReactElement {
  function renderList({ items, total }: LiveLocksPage): ReactElement {
    if (total === 0 && search.debouncedText) return <NoSearchResults search={search} />;
    if (total === 0) {
      return (
        <EmptyState
          icon={Unlock}
          title="No phones are locked"
          description="When someone taps a block, they appear here straight away."
        >
          {emptyAction}
        </EmptyState>
      );
    }
    return (
      <>
        <LiveLocksTable rows={items} />
        {items.some((row) => row.noContact) && (
          <Text c="dimmed" size="sm">
            No contact: {LOCK_STATUSES.no_contact.explanation}
          </Text>
        )}
        <Pager pagination={pagination} totalCount={total} />
      </>
    );
  }

  return (
    <SectionCard>
      <Group justify="space-between" wrap="nowrap" gap="xs">
        <SearchInput label="Search members" search={search} />
        <Button
          variant="subtle"
          px="sm"
          leftSection={<InfoCircle size={18} aria-hidden />}
          onClick={() => openDialog('What each status means', <StatusGuide />)}
        >
          Statuses
        </Button>
      </Group>
      <QueryState query={query}>{renderList}</QueryState>
    </SectionCard>
  );
}
