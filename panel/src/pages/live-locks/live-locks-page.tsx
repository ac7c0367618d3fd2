import { listLiveLocksOptions } from '@hushblock/api-client/react-query';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Notice } from '../../components/notice';
import { Page } from '../../components/page';
import { useDebouncedSearch } from '../../hooks/use-debounced-search';
import { useMembership } from '../../hooks/use-membership';
import { getPageQuery, usePagination } from '../../hooks/use-pagination';
import { ORGANISATION_TYPES } from '../../utils/organisation-types';
import { ConnectionBadge } from './connection-badge';
import { LiveLocksCard } from './live-locks-card';
import { LIVE_QUERY_OPTIONS } from './live-queries';
import { LockSummary } from './lock-summary';
import { ReleaseAllButton } from './release-all-button';
import { ReleaseProgress } from './release-progress';
import { ScopeFilters } from './scope-filters';
import { useLiveLockScope } from './use-live-lock-scope';
import { useLiveUpdates } from './use-live-updates';

/** Holds a whole class, and bounds the cost of a refetch in a large school. */
const PAGE_SIZE = 50;

export function LiveLocksPage(): ReactElement {
  const { role, organisation } = useMembership();
  const { rosterTerms } = ORGANISATION_TYPES[organisation.type];
  const scope = useLiveLockScope();
  const { filters, rosterId, blockId } = scope;
  const [bulkReleaseId, setBulkReleaseId] = useState<string | null>(null);
  const search = useDebouncedSearch();
  const pagination = usePagination(PAGE_SIZE, [rosterId, blockId, search.debouncedText].join());
  const connectionState = useLiveUpdates();

  const locksQuery = useQuery({
    ...listLiveLocksOptions({
      query: { rosterId, blockId, search: search.debouncedText, ...getPageQuery(pagination) },
    }),
    ...LIVE_QUERY_OPTIONS,
    placeholderData: keepPreviousData,
  });
  const summary = locksQuery.data?.summary;

  const actions = (
    <>
      <ScopeFilters scope={scope} />
      {summary && (role === 'admin' || rosterId) && (
        <ReleaseAllButton
          scope={scope}
          releasableCount={summary.releasableCount}
          onReleased={setBulkReleaseId}
        />
      )}
    </>
  );

  return (
    <Page
      title="Live locks"
      description="Members who need attention come first."
      badge={<ConnectionBadge state={connectionState} />}
      actions={actions}
    >
      {role === 'staff' && rosterTerms && filters?.rosters.length === 0 && (
        <Notice tone="primary">
          You have no {rosterTerms.plural} yet. Ask an administrator to assign you one.
        </Notice>
      )}
      {bulkReleaseId && (
        <ReleaseProgress bulkReleaseId={bulkReleaseId} onDismiss={() => setBulkReleaseId(null)} />
      )}
      {summary && <LockSummary summary={summary} />}
      <LiveLocksCard query={locksQuery} search={search} pagination={pagination} />
    </Page>
  );
}
