import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useQueueOverlay } from '@/features/check-ins/model/useQueuedViews';
import { applyCheckInToGridWeek } from '@/features/pacts/model/applyCheckIn';
import { applyUndoToGridWeek } from '@/features/pacts/model/applyUndo';
import type { GridRow } from '@/features/pacts/model/gridRows';
import { getGridWeekQueryKey } from '@/features/pacts/model/pactQueries';
import { queryClient } from '@/shared/api/queryClient';
import type { PactDetail, Round, Schemas } from '@/shared/api/types';

import { fetchGridWeek } from '../api/pactDetailApi';
import { isGridWeekCurrent, mergeGridWeek } from './mergeGridWeek';

type GridWeek = Schemas['GridWeek'];

const WEEK_OVERLAY = { applyUndo: applyUndoToGridWeek, applyCheckIn: applyCheckInToGridWeek };

/** Finite, because every week of every round has its own query. */
const WEEK_GC_TIME_MS = 24 * 60 * 60 * 1000;

function getGridWeekQuery(
  pactId: string,
  roundId: string,
  startDate: string,
): UseQueryOptions<GridWeek> {
  return {
    queryKey: getGridWeekQueryKey(pactId, roundId, startDate),
    queryFn: () => fetchGridWeek(roundId, startDate),
    gcTime: WEEK_GC_TIME_MS,
  };
}

/** The grid's rows with the days of the week of `startDate`. `rows` is undefined until it loads. */
export function useGridWeek(
  { pact, grid, gridWeekStartDate }: PactDetail,
  round: Round,
  startDate: string,
): { rows: GridRow[] | undefined; query: UseQueryResult<GridWeek> } {
  const isInDetail = startDate === gridWeekStartDate;
  const query = useQuery({
    ...getGridWeekQuery(pact.id, round.id, startDate),
    select: useQueueOverlay(WEEK_OVERLAY),
    enabled: !isInDetail,
  });
  if (isInDetail) return { rows: grid, query };
  return { rows: query.data && mergeGridWeek(round, grid, query.data), query };
}

/** Fetches the week unless a cached copy agrees with the detail. */
export function usePrefetchedGridWeek(
  { pact, grid, gridWeekStartDate }: PactDetail,
  round: Round,
  startDate: string | undefined,
): void {
  useEffect(() => {
    if (startDate === undefined || startDate === gridWeekStartDate) return;
    const query = getGridWeekQuery(pact.id, round.id, startDate);
    const week = queryClient.getQueryData<GridWeek>(query.queryKey);
    if (!week || !isGridWeekCurrent(round, grid, week)) void queryClient.prefetchQuery(query);
  }, [grid, gridWeekStartDate, pact.id, round, startDate]);
}
