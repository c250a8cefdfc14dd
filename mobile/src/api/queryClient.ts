import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';

import { hasErrorCode, isUnreachable } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps a copy of the result on disk, for use offline. */
    queryMeta: { persist?: boolean };
    /** `readOnly` marks a mutation that changes nothing on the server, such as a preview. */
    mutationMeta: { readOnly?: boolean };
  }
}

const GARBAGE_COLLECTION_DELAY_MS = 24 * 60 * 60 * 1000;
const RETRY_DELAY_MS = 300;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // One write can change balances, debts, salaries and the dashboard, so every query is
    // invalidated. Only those of mounted screens are fetched again.
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) => {
        if (!mutation.meta?.readOnly) void queryClient.invalidateQueries();
      },
    }),
    defaultOptions: {
      // With networkMode 'always' an offline request fails instead of pausing: a screen can say
      // so, and a payment is never sent later without the user.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: GARBAGE_COLLECTION_DELAY_MS,
        retry: shouldRetryQuery,
        retryDelay: RETRY_DELAY_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const isTransient = isUnreachable(error) && !hasErrorCode(error, 'timeout');
  return failureCount < 1 && isTransient && onlineManager.isOnline();
}
