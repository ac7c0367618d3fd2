import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';

import { LIVE_QUERY_OPTIONS, refetchLiveQueries } from './live-queries';

it("fetches a change that happens during a query's first request", async () => {
  const queryClient = new QueryClient();
  const queryKey = ['live-locks'];
  const queryFn = vi.fn().mockResolvedValueOnce('stale').mockResolvedValueOnce('current');
  const observer = new QueryObserver(queryClient, { queryKey, queryFn, ...LIVE_QUERY_OPTIONS });
  onTestFinished(observer.subscribe(vi.fn()));

  await refetchLiveQueries(queryClient);

  expect(queryClient.getQueryData(queryKey)).toBe('current');
});
