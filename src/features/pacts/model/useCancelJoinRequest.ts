import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { cancelJoinRequest } from '../api/pactsApi';
import { homeQuery, invalidatePact, pactListQuery } from './pactQueries';

/** Removes the pact's cards. The returned function restores them. */
function removeCachedPact(pactId: string): () => void {
  const home = queryClient.getQueryData(homeQuery.queryKey);
  const pacts = queryClient.getQueryData(pactListQuery.queryKey);
  const isOtherPact = ({ id }: Pact): boolean => id !== pactId;
  queryClient.setQueryData(
    homeQuery.queryKey,
    home && { ...home, pacts: home.pacts.filter(isOtherPact) },
  );
  queryClient.setQueryData(pactListQuery.queryKey, pacts?.filter(isOtherPact));
  return () => {
    // A sign-out aborts the request and empties the cache, which must then stay empty.
    queryClient.setQueryData(homeQuery.queryKey, (cachedHome) => cachedHome && home);
    queryClient.setQueryData(pactListQuery.queryKey, (cachedPacts) => cachedPacts && pacts);
  };
}

export function useCancelJoinRequest(pactId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => cancelJoinRequest(pactId),
    onMutate: () => removeCachedPact(pactId),
    onSuccess: () => showToast(t('pacts.requestCancelled')),
    onError: (_error, _variables, restoreCachedPact) => restoreCachedPact?.(),
    onSettled: () => invalidatePact(pactId),
  });
}
