import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getRecapQueryKey } from '@/features/pacts/model/pactQueries';
import { queryClient } from '@/shared/api/queryClient';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';
import type { Schemas } from '@/shared/api/types';

type Recap = Schemas['Recap'];

/** Runs a request that returns the round's meal, and writes that meal into the cached recap. */
export function useMealMutation<Variables>(
  { pact, round }: Recap,
  mutationFn: (variables: Variables) => Promise<Schemas['Meal']>,
  mutationKey?: string[],
): UseMutationResult<Schemas['Meal'], Error, Variables> {
  const queryKey = getRecapQueryKey(pact.id, round.id);
  return useMutation({
    mutationKey,
    mutationFn,
    // One scope sends the requests in order, so the last tap on a slot decides.
    scope: { id: `meal/${round.id}` },
    onSuccess: (meal) => {
      queryClient.setQueryData<Recap>(queryKey, (recap) => recap && { ...recap, meal });
      restartActiveFetches(queryKey);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
