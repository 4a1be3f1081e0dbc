import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getPactQueryKey } from '@/features/pacts/model/pactQueries';
import type { Schemas } from '@/shared/api/types';

import { fetchRecap } from '../api/recapApi';

export function useRecap(pactId: string, roundId: string): UseQueryResult<Schemas['Recap']> {
  return useQuery({
    queryKey: getPactQueryKey(pactId, 'recap', roundId),
    queryFn: () => fetchRecap(roundId),
  });
}
