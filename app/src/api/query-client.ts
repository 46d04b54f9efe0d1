import { DAY_MS, MINUTE_MS } from '@portal/domain/dates';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showToast } from '@/ui/toast';
import { getErrorCode, getErrorMessage } from './errors';

export const CACHE_LIFETIME_MS = 21 * DAY_MS;

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  }),
  defaultOptions: {
    queries: {
      // Live events invalidate what changes, so a query can stay fresh for minutes.
      staleTime: 5 * MINUTE_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => getErrorCode(error) === undefined && failureCount < 2,
    },
    // An offline write fails at once instead of waiting in a queue that the user cannot see.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
