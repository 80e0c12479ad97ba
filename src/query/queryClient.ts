import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isRetryable, toAppError } from '@/domain/errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        // A paused query would show its skeleton for as long as the phone is offline.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < MAX_RETRY_COUNT &&
          onlineManager.isOnline() &&
          isRetryable(toAppError(error).details),
      },
    },
  });
}
