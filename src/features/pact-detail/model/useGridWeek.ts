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
  const weekRows = query.data?.rows;
  const rows =
    weekRows &&
    grid.map((row) => ({
      ...row,
      days: weekRows.find(({ participantId }) => participantId === row.participantId)?.days ?? [],
    }));
  return { rows, query };
}

/** Fetches the week unless it is cached. An outdated copy is refetched once the grid shows it. */
export function usePrefetchedGridWeek(
  { pact, gridWeekStartDate }: PactDetail,
  round: Round,
  startDate: string | undefined,
): void {
  useEffect(() => {
    if (startDate === undefined || startDate === gridWeekStartDate) return;
    const query = getGridWeekQuery(pact.id, round.id, startDate);
    if (!queryClient.getQueryData(query.queryKey)) void queryClient.prefetchQuery(query);
  }, [gridWeekStartDate, pact.id, round.id, startDate]);
}
