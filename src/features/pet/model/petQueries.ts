import { queryOptions, useQuery } from '@tanstack/react-query';

import { homeQuery } from '@/features/pacts/model/pactQueries';
import { queryClient } from '@/shared/api/queryClient';

import { fetchPetDetail } from '../api/petApi';
import type { PetSummary } from './petSummary';

export const petDetailQuery = queryOptions({
  queryKey: ['pet', 'detail'],
  queryFn: async () => {
    const detail = await fetchPetDetail();
    // A cheer can change the personality without a refetch of Home.
    updateHomePet(() => detail.summary);
    return detail;
  },
  // Check-ins and cheers change the scores without invalidating this query.
  staleTime: 0,
});

type SummaryUpdate = (summary: PetSummary) => PetSummary;

function updateHomePet(update: SummaryUpdate): void {
  queryClient.setQueryData(
    homeQuery.queryKey,
    (home) => home && { ...home, pet: update(home.pet) },
  );
}

/** Writes to both responses that hold the summary, without a request. */
export function updateCachedPetSummary(update: SummaryUpdate): void {
  updateHomePet(update);
  queryClient.setQueryData(
    petDetailQuery.queryKey,
    (detail) => detail && { ...detail, summary: update(detail.summary) },
  );
}

/** The summary from Home's cache, which is there at once and offline. */
export function usePetSummary(): PetSummary | undefined {
  return useQuery({ ...homeQuery, select: (home) => home.pet }).data;
}
