import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30 * 1000;

function shouldRetryQuery(failureCount, error) {
  return failureCount < 1 && error.code === 'NETWORK_ERROR';
}

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Garbage collection would also remove a query from the offline cache, which has its own bounds.
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetryQuery,
      },
      // The default mode pauses an offline write and sends it later, when the member no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
