import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';
import type { CheckIn, PactDetail } from '@/shared/api/types';

import { fetchHome, fetchPactDetail, fetchPacts } from '../api/pactsApi';
import { applyCheckInToDetail, applyCheckInToHome, applyCheckInToPacts } from './applyCheckIn';

export const homeQuery = queryOptions({ queryKey: ['home'], queryFn: fetchHome });

export const pactListQuery = queryOptions({ queryKey: ['pact-list'], queryFn: fetchPacts });

/** The key of any query about one pact, so that `invalidatePact` reaches it. */
export function getPactQueryKey(pactId: string, ...parts: string[]): string[] {
  return ['pact', pactId, ...parts];
}

export function getPactDetailQuery(pactId: string): UseQueryOptions<PactDetail> {
  return { queryKey: getPactQueryKey(pactId, 'detail'), queryFn: () => fetchPactDetail(pactId) };
}

export async function invalidatePact(pactId: string): Promise<void> {
  const queryKeys = [homeQuery.queryKey, pactListQuery.queryKey, getPactQueryKey(pactId)];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Writes a check-in into the cached rows that show it, without a request. */
export function cacheCheckIn(checkIn: CheckIn, viewerId: string): void {
  queryClient.setQueryData(
    homeQuery.queryKey,
    (home) => home && applyCheckInToHome(home, checkIn, viewerId),
  );
  queryClient.setQueryData(
    pactListQuery.queryKey,
    (pacts) => pacts && applyCheckInToPacts(pacts, checkIn, viewerId),
  );
  queryClient.setQueryData<PactDetail>(
    getPactDetailQuery(checkIn.pactId).queryKey,
    (detail) => detail && applyCheckInToDetail(detail, checkIn, viewerId),
  );
}
