import { useQuery, type Query, type QueryCacheNotifyEvent } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { HELP_KEY_PREFIX } from '@/features/help/model/helpQueries';
import { hasErrorCode } from '@/shared/api/ApiError';
import { queryClient } from '@/shared/api/queryClient';

import { homeQuery, PACT_KEY_PREFIX, pactListQuery } from './pactQueries';

const MEMBER_ONLY_KEY_PREFIXES: unknown[] = [PACT_KEY_PREFIX, HELP_KEY_PREFIX];

/** A failed refetch keeps its previous data, which a removed or blocked member must not hold. */
function clearRefusedQuery(event: QueryCacheNotifyEvent): void {
  if (event.type !== 'updated' || event.action.type !== 'error') return;
  if (
    MEMBER_ONLY_KEY_PREFIXES.includes(event.query.queryKey[0]) &&
    hasErrorCode(event.action.error, 'not_found')
  ) {
    event.query.setState({ data: undefined });
  }
}

/** Matches by key, or by the `pact` in the data of a query that has its own key, such as a challenge. */
function isAboutPact({ queryKey, state }: Query, pactId: string): boolean {
  const data = state.data as { pact?: { id: string } } | null | undefined;
  return queryKey.includes(pactId) || data?.pact?.id === pactId;
}

/** Erases what is cached about a pact that the user has left or was removed from. */
export function usePactEviction(): void {
  useEffect(() => queryClient.getQueryCache().subscribe(clearRefusedQuery), []);

  // A query that no screen shows is not refetched, so it is removed when its pact leaves Home.
  const pacts = useQuery(homeQuery).data?.pacts;
  const previousPactsRef = useRef(pacts);
  useEffect(() => {
    for (const { id } of previousPactsRef.current ?? []) {
      if (pacts?.some((pact) => pact.id === id)) continue;
      queryClient.removeQueries({ type: 'inactive', predicate: (query) => isAboutPact(query, id) });
      // The Pacts tab must not offer the pact when it is next opened offline.
      void queryClient.prefetchQuery(pactListQuery);
    }
    previousPactsRef.current = pacts;
  }, [pacts]);
}
