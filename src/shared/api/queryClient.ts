import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';

import { showErrorToast } from '../ui/toast';
import { isRefusal } from './ApiError';
import { getRetryDelayMs } from './getRetryDelayMs';
import { isProRequiredError } from './proRequiredError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `showsOwnError` suppresses the toast, for a screen that shows the error in place. */
    mutationMeta: { showsOwnError?: boolean };
  }
}

const MAX_RETRY_COUNT = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      // An evicted query would also leave the persisted cache, which offline screens read.
      gcTime: Infinity,
      refetchOnWindowFocus: 'always',
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && !isRefusal(error),
      retryDelay: getRetryDelayMs,
    },
    // Offline, a mutation fails at once with a message instead of waiting unseen.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, mutation) => {
      // `usePaywallOnProLimit` answers a Pro limit with the Paywall.
      if (isProRequiredError(error)) return;
      if (!mutation.meta?.showsOwnError && !isCancel(error)) showErrorToast(error);
    },
  }),
});
