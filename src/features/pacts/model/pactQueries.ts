import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';
import type { CheckIn, Cheer, PactDetail } from '@/shared/api/types';

import { fetchHome, fetchPactDetail, fetchPacts } from '../api/pactsApi';
import { applyCheckInToDetail, applyCheckInToHome, applyCheckInToPacts } from './applyCheckIn';
import { applyMissMessage } from './applyMissMessage';

export const homeQuery = queryOptions({ queryKey: ['home'], queryFn: fetchHome });

export const pactListQuery = queryOptions({ queryKey: ['pact-list'], queryFn: fetchPacts });

export const PACT_KEY_PREFIX = 'pact';

/** The key of any query about one pact, so that `invalidatePact` reaches it. */
export function getPactQueryKey(pactId: string, ...parts: string[]): string[] {
  return [PACT_KEY_PREFIX, pactId, ...parts];
}

export function getPactDetailQuery(pactId: string): UseQueryOptions<PactDetail> {
  return { queryKey: getPactQueryKey(pactId, 'detail'), queryFn: () => fetchPactDetail(pactId) };
}

export function getRecapQueryKey(pactId: string, roundId: string): string[] {
  return getPactQueryKey(pactId, 'recap', roundId);
}

export async function invalidatePact(pactId: string): Promise<void> {
  const queryKeys = [homeQuery.queryKey, pactListQuery.queryKey, getPactQueryKey(pactId)];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function cacheMissMessage(cheer: Cheer): void {
  queryClient.setQueryData<PactDetail>(
    getPactDetailQuery(cheer.pactId).queryKey,
    (detail) => detail && applyMissMessage(detail, cheer),
  );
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
