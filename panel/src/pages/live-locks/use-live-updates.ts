import { useNetwork } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type ConnectionState, openChangeStream } from './change-stream';
import { throttleRefetch } from './throttle-refetch';

const MIN_REFETCH_INTERVAL_MS = 1000;

/** Subscribes a query to `useLiveUpdates`. It also polls, because "No contact" has no event. */
export const LIVE_QUERY_OPTIONS = { meta: { isLive: true }, refetchInterval: 30_000 };

export function useLiveUpdates(): ConnectionState {
  const queryClient = useQueryClient();
  const { online: isOnline } = useNetwork();
  const [connectionState, setConnectionState] = useState<ConnectionState>('connecting');

  useEffect(() => {
    if (!isOnline) return undefined;
    return openChangeStream({
      onChange: throttleRefetch(
        () => queryClient.invalidateQueries({ predicate: (query) => query.meta?.isLive === true }),
        MIN_REFETCH_INTERVAL_MS,
      ),
      onConnectionStateChange: setConnectionState,
    });
  }, [isOnline, queryClient]);

  return isOnline ? connectionState : 'reconnecting';
}
