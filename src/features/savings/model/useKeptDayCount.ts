import { useQueries } from '@tanstack/react-query';

import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail } from '@/shared/api/types';

import { fetchKeptCount } from '../api/savingsApi';

type KeptDayCount = {
  count: number;
  /** Unless it is `complete`, `count` lacks an earlier round. */
  status: 'complete' | 'loading' | 'failed';
  refetch: () => void;
};

/** The viewer's kept days over all rounds. The grid has the latest round, unsent check-ins included. */
export function useKeptDayCount({ pact, grid, rounds }: PactDetail): KeptDayCount {
  const userId = useUserId();
  const queries = useQueries({
    queries: rounds
      .filter((round) => round.id !== pact.round?.id)
      .map((round) => ({
        queryKey: ['kept-count', round.id, userId],
        queryFn: () => fetchKeptCount(round.id, userId),
      })),
  });
  const latestCount = grid.find(({ person }) => person?.id === userId)?.keptCount ?? 0;
  const missingQueries = queries.filter((query) => query.data === undefined);
  const incompleteStatus = missingQueries.some((query) => query.isFetching) ? 'loading' : 'failed';
  return {
    count: queries.reduce((count, query) => count + (query.data ?? 0), latestCount),
    status: missingQueries.length === 0 ? 'complete' : incompleteStatus,
    refetch: () => missingQueries.forEach((query) => void query.refetch()),
  };
}
