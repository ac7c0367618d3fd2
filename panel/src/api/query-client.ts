import { client } from '@hushblock/api-client/default-client';
import { getProfileQueryKey } from '@hushblock/api-client/react-query';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { getErrorCode, isRetryableError } from './errors';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_RETRY_COUNT = 1;
const SIGN_IN_PATH = '/auth/sign-in';
const MEMBERSHIP_ERROR_CODES = ['member_removed', 'membership_required', 'role_required'];

// axios echoes the XSRF-TOKEN cookie in the X-XSRF-TOKEN header by default.
client.setConfig({ timeout: REQUEST_TIMEOUT_MS });

function handleAccessError(error: unknown): void {
  const code = getErrorCode(error);
  if (code === 'invalid_token') window.location.replace(SIGN_IN_PATH);
  // The role or membership changed elsewhere; the new profile selects the pages to show.
  if (code && MEMBERSHIP_ERROR_CODES.includes(code)) {
    void queryClient.invalidateQueries({ queryKey: getProfileQueryKey() });
  }
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: handleAccessError }),
  mutationCache: new MutationCache({
    onError: handleAccessError,
    // Only the visible page's queries refetch. The mutation stays pending until they have.
    onSuccess: () => queryClient.invalidateQueries(),
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
    },
    // The default mode would queue an offline release and send it at an unexpected later time.
    mutations: { networkMode: 'always' },
  },
});
