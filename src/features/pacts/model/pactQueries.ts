import { queryOptions, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';
import { refreshQueries } from '@/shared/api/refreshQueries';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';
import type {
  CheckIn,
  Cheer,
  Home,
  Pact,
  PactDetail,
  Schemas,
  UndoneCheckIn,
} from '@/shared/api/types';

import { fetchHome, fetchPactDetail, fetchPacts } from '../api/pactsApi';
import {
  applyCheckInToDetail,
  applyCheckInToGridWeek,
  applyCheckInToHome,
  applyCheckInToPacts,
} from './applyCheckIn';
import { applyMissMessage } from './applyMissMessage';
import {
  applyUndoToDetail,
  applyUndoToGridWeek,
  applyUndoToHome,
  applyUndoToPacts,
} from './applyUndo';
import { getWeekStartDate } from './gridRows';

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

/** The key of the grid's week that holds `date`. */
export function getGridWeekQueryKey(pactId: string, roundId: string, date: string): string[] {
  return getPactQueryKey(pactId, 'grid', roundId, getWeekStartDate(date));
}

export function getRecapQueryKey(pactId: string, roundId: string): string[] {
  return getPactQueryKey(pactId, 'recap', roundId);
}

export async function invalidatePact(pactId: string): Promise<void> {
  const queryKeys = [homeQuery.queryKey, pactListQuery.queryKey, getPactQueryKey(pactId)];
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Like `invalidatePact`, but also for closed screens, because the change can be a block. */
export async function refreshPact(pactId: string): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: homeQuery.queryKey }),
    queryClient.invalidateQueries({ queryKey: pactListQuery.queryKey }),
    // `refreshQueries` would drop a restored list, which the Pacts tab needs offline.
    queryClient.prefetchQuery(pactListQuery),
    refreshQueries(getPactQueryKey(pactId)),
  ]);
}

function updateCachedQuery<Data>(queryKey: QueryKey, update: (data: Data) => Data): void {
  queryClient.setQueryData<Data>(queryKey, (data) => data && update(data));
  // The write marks the data as fresh, although a closed screen's copy can be days old.
  void queryClient.invalidateQueries({ queryKey, type: 'inactive', refetchType: 'none' });
  restartActiveFetches(queryKey);
}

export function cacheMissMessage(cheer: Cheer): void {
  updateCachedQuery<PactDetail>(getPactDetailQuery(cheer.pactId).queryKey, (detail) =>
    applyMissMessage(detail, cheer),
  );
}

/** Writes a check-in into the cached rows that show it. */
export function cacheCheckIn(checkIn: CheckIn, viewerId: string): void {
  updateCachedQuery<Home>(homeQuery.queryKey, (home) =>
    applyCheckInToHome(home, checkIn, viewerId),
  );
  updateCachedQuery<Pact[]>(pactListQuery.queryKey, (pacts) =>
    applyCheckInToPacts(pacts, checkIn, viewerId),
  );
  updateCachedQuery<PactDetail>(getPactDetailQuery(checkIn.pactId).queryKey, (detail) =>
    applyCheckInToDetail(detail, checkIn, viewerId),
  );
  updateCachedQuery<Schemas['GridWeek']>(
    getGridWeekQueryKey(checkIn.pactId, checkIn.roundId, checkIn.date),
    (week) => applyCheckInToGridWeek(week, checkIn),
  );
}

/** Removes a check-in from the cached rows that show it. */
export function cacheUndo(undone: UndoneCheckIn, viewerId: string): void {
  updateCachedQuery<Home>(homeQuery.queryKey, (home) => applyUndoToHome(home, undone, viewerId));
  updateCachedQuery<Pact[]>(pactListQuery.queryKey, (pacts) =>
    applyUndoToPacts(pacts, undone, viewerId),
  );
  updateCachedQuery<PactDetail>(getPactDetailQuery(undone.pactId).queryKey, (detail) =>
    applyUndoToDetail(detail, undone, viewerId),
  );
  updateCachedQuery<Schemas['GridWeek']>(
    getGridWeekQueryKey(undone.pactId, undone.roundId, undone.date),
    (week) => applyUndoToGridWeek(week, undone),
  );
}
