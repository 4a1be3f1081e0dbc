import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRecapQueryKey } from '@/features/pacts/model/pactQueries';
import type { Schemas } from '@/shared/api/types';

import { fetchRecap } from '../api/recapApi';

export function useRecap(pactId: string, roundId: string): UseQueryResult<Schemas['Recap']> {
  return useQuery({
    queryKey: getRecapQueryKey(pactId, roundId),
    queryFn: () => fetchRecap(roundId),
  });
}
