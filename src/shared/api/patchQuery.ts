import type { Query, QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

/** A patch changes a few rows, so the data as a whole stays as old and as stale as it was. */
function applyPatch<Data>(query: Query<Data>, patch: (data: Data) => Data): void {
  const { data, dataUpdatedAt, isInvalidated } = query.state;
  if (data === undefined) return;
  try {
    queryClient.setQueryData(query.queryKey, patch(data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  } catch (error) {
    // Damaged saved data must not fail the caller, such as the sender of the check-in queue.
    console.warn(`Discarded the query ${query.queryHash}, because its patch threw.`, error);
    void queryClient.resetQueries({ queryKey: query.queryKey, exact: true });
  }
}

/**
 * Changes cached data without a request. `patch` must be idempotent: it also runs on a response
 * that is in flight now, which can predate the change or include it.
 */
export function patchQuery<Data>(queryKey: QueryKey, patch: (data: Data) => Data): void {
  const query = queryClient.getQueryCache().find<Data>({ queryKey });
  if (!query) return;
  applyPatch(query, patch);
  if (query.state.fetchStatus !== 'fetching') return;
  // `allSettled`, because the query reports its own failure.
  void Promise.allSettled([query.promise]).then(([{ status }]) => {
    if (status === 'fulfilled') applyPatch(query, patch);
  });
}
