import { queryOptions, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import { patchQuery } from '@/shared/api/patchQuery';
import { queryClient } from '@/shared/api/queryClient';
import { refreshQueries } from '@/shared/api/refreshQueries';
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

function listAffectedKeys(pactId: string): QueryKey[] {
  return [homeQuery.queryKey, pactListQuery.queryKey, getPactQueryKey(pactId)];
}

export async function invalidatePact(pactId: string): Promise<void> {
  await Promise.all(
    listAffectedKeys(pactId).map((queryKey) => queryClient.invalidateQueries({ queryKey })),
  );
}

/** `invalidatePact` for socket events: a burst of calls causes one refetch. */
export function refreshPact(pactId: string): void {
  listAffectedKeys(pactId).forEach(refreshQueries);
}

export function cacheMissMessage(cheer: Cheer): void {
  patchQuery<PactDetail>(getPactDetailQuery(cheer.pactId).queryKey, (detail) =>
    applyMissMessage(detail, cheer),
  );
}

/** Writes a check-in into the cached rows that show it. */
export function cacheCheckIn(checkIn: CheckIn, viewerId: string): void {
  patchQuery<Home>(homeQuery.queryKey, (home) => applyCheckInToHome(home, checkIn, viewerId));
  patchQuery<Pact[]>(pactListQuery.queryKey, (pacts) =>
    applyCheckInToPacts(pacts, checkIn, viewerId),
  );
  patchQuery<PactDetail>(getPactDetailQuery(checkIn.pactId).queryKey, (detail) =>
    applyCheckInToDetail(detail, checkIn, viewerId),
  );
  patchQuery<Schemas['GridWeek']>(
    getGridWeekQueryKey(checkIn.pactId, checkIn.roundId, checkIn.date),
    (week) => applyCheckInToGridWeek(week, checkIn),
  );
}

/** Removes a check-in from the cached rows that show it. */
export function cacheUndo(undone: UndoneCheckIn, viewerId: string): void {
  patchQuery<Home>(homeQuery.queryKey, (home) => applyUndoToHome(home, undone, viewerId));
  patchQuery<Pact[]>(pactListQuery.queryKey, (pacts) => applyUndoToPacts(pacts, undone, viewerId));
  patchQuery<PactDetail>(getPactDetailQuery(undone.pactId).queryKey, (detail) =>
    applyUndoToDetail(detail, undone, viewerId),
  );
  patchQuery<Schemas['GridWeek']>(
    getGridWeekQueryKey(undone.pactId, undone.roundId, undone.date),
    (week) => applyUndoToGridWeek(week, undone),
  );
}
