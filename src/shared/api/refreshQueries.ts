import type { QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/**
 * Refetches the queries under `queryKey`, including those that no screen shows. Use it when cached
 * content may have become hidden, since an invalidated query keeps its data in memory and on disk.
 */
export function refreshQueries(queryKey: QueryKey): Promise<void> {
  // A query that was restored from disk has no `queryFn` until a screen mounts it.
  queryClient.removeQueries({ queryKey, predicate: ({ options }) => !options.queryFn });
  return queryClient.invalidateQueries({ queryKey, refetchType: 'all' });
}
