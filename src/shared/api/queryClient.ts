import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';

import { showToast } from '../ui/toast';
import { isRefusal } from './ApiError';
import { getErrorMessage } from './getErrorMessage';
import { getRetryDelayMs } from './getRetryDelayMs';
import { isProRequiredError } from './proRequiredError';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Suppresses the toast, for a screen that shows the error in place. */
      showsOwnError?: boolean;
      /** Names what failed in the toast, for an action whose screen has already closed. */
      describeFailure?: (reason: string) => string;
    };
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
    onError: (error, _variables, _result, { meta }) => {
      // `usePaywallOnProLimit` answers a Pro limit with the Paywall.
      if (isProRequiredError(error)) return;
      if (meta?.showsOwnError || isCancel(error)) return;
      const reason = getErrorMessage(error);
      showToast(meta?.describeFailure?.(reason) ?? reason, 'error');
    },
  }),
});
