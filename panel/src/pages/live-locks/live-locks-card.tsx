import type { LiveLocksPage } from '@hushblock/api-client';
import { Button, Group, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { MessageQuestion, Unlock } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { openDialog } from '../../components/dialogs/open-dialog';
import { EmptyState } from '../../components/empty-state';
import { NoSearchResults } from '../../components/no-search-results';
import { Pager } from '../../components/pager';
import { QueryState } from '../../components/query-state';
import { SearchInput } from '../../components/search-input';
import { SectionCard } from '../../components/section-card';
import type { DebouncedSearch } from '../../hooks/use-debounced-search';
import { useMembership } from '../../hooks/use-membership';
import type { Pagination } from '../../hooks/use-pagination';
import { LOCK_STATUSES } from '../../utils/lock-statuses';
import { LiveLocksTable } from './live-locks-table';
import { StatusGuide } from './status-guide';

interface LiveLocksCardProps {
  query: UseQueryResult<LiveLocksPage>;
  search: DebouncedSearch;
  pagination: Pagination;
}

export function LiveLocksCard({ query, search, pagination }: LiveLocksCardProps): ReactElement {
  const { role, organisation } = useMembership();

  function renderList({ items, total }: LiveLocksPage): ReactElement {
    if (total === 0 && search.debouncedText) return <NoSearchResults search={search} />;
    if (total === 0) {
      return (
        <EmptyState
          icon={Unlock}
          title="No phones are locked"
          description="When someone taps a block, they appear here straight away."
        >
          {role === 'admin' && (
            <Button component={Link} to="/dashboard/locks" variant="outline">
              See past locks
            </Button>
          )}
        </EmptyState>
      );
    }
    return (
      <>
        <LiveLocksTable rows={items} />
        {items.some((row) => row.noContact) && (
          <Text c="dimmed" size="sm" px="xs">
            No contact: {LOCK_STATUSES.no_contact.explanation}
          </Text>
        )}
        <Group justify="space-between" gap="xs">
          <Button
            variant="subtle"
            px="xs"
            leftSection={<MessageQuestion size={18} aria-hidden />}
            onClick={() => openDialog('What each status means', <StatusGuide />)}
          >
            What each status means
          </Button>
          <Pager pagination={pagination} totalCount={total} />
        </Group>
      </>
    );
  }

  return (
    <SectionCard>
      {organisation.type !== 'family' && <SearchInput label="Search members" search={search} />}
      <QueryState query={query}>{renderList}</QueryState>
    </SectionCard>
  );
}
