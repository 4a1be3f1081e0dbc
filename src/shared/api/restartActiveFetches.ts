import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** Call after a live cache update, which a response that is already in flight would overwrite. */
export function restartActiveFetches(queryKey: QueryKey): void {
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
