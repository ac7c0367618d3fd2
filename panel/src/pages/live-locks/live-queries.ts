import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/** Subscribes a query to `useLiveUpdates`. It also polls, because "No contact" has no event. */
export const LIVE_QUERY_OPTIONS = { meta: { isLive: true }, refetchInterval: 30_000 };

const LIVE_QUERY_FILTERS: QueryFilters = { predicate: (query) => query.meta?.isLive === true };

export async function refetchLiveQueries(queryClient: QueryClient): Promise<void> {
  // Invalidation would reuse a query's first request, which may predate the change. This call
  // sends nothing: it waits for the requests in flight.
  await queryClient.refetchQueries(
    { ...LIVE_QUERY_FILTERS, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries(LIVE_QUERY_FILTERS);
}
