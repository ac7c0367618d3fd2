import { useNetwork } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { type ConnectionState, openChangeStream } from './change-stream';
import { refetchLiveQueries } from './live-queries';
import { throttleRefetch } from './throttle-refetch';

const MIN_REFETCH_INTERVAL_MS = 1000;

export function useLiveUpdates(): ConnectionState {
  const queryClient = useQueryClient();
  const { online: isOnline } = useNetwork();
  const [connectionState, setConnectionState] = useState<ConnectionState>('connecting');

  useEffect(() => {
    if (!isOnline) return undefined;
    return openChangeStream({
      onChange: throttleRefetch(() => refetchLiveQueries(queryClient), MIN_REFETCH_INTERVAL_MS),
      onConnectionStateChange: setConnectionState,
    });
  }, [isOnline, queryClient]);

  return isOnline ? connectionState : 'reconnecting';
}
