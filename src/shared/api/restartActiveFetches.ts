import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/**
 * Call after a cache update that a response in flight would overwrite, and that `patchQuery` cannot
 * repeat because it is not idempotent, such as a change of a count.
 */
export function restartActiveFetches(queryKey: QueryKey): void {
  void queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });
}
