import type { Query, QueryKey } from '@tanstack/react-query';

import { queryClient } from './queryClient';

export const REFRESH_DELAY_MS = 400;

const scheduledQueries = new WeakSet<Query>();

async function refetchQuery(query: Query): Promise<void> {
  // A first load cannot be restarted, and its response can predate the event.
  const isFirstLoad = query.state.data === undefined && query.state.fetchStatus === 'fetching';
  if (isFirstLoad) await Promise.allSettled([query.promise]);
  scheduledQueries.delete(query);
  await queryClient.invalidateQueries({ predicate: (candidate) => candidate === query });
}

function scheduleRefetch(query: Query): void {
  if (scheduledQueries.has(query)) return;
  scheduledQueries.add(query);
  setTimeout(() => void refetchQuery(query), REFRESH_DELAY_MS);
}

/**
 * `invalidateQueries` for socket events, which come in bursts. Closed screens are marked stale, and
 * each mounted query is refetched once for all calls within `REFRESH_DELAY_MS`.
 */
export function refreshQueries(queryKey: QueryKey): void {
  void queryClient.invalidateQueries({ queryKey, refetchType: 'none' });
  queryClient.getQueryCache().findAll({ queryKey, type: 'active' }).forEach(scheduleRefetch);
}
