import { useMutation } from '@tanstack/react-query';

import { petDetailQuery, updateCachedPetSummary } from '@/features/pet/model/petQueries';
import { queryClient } from '@/shared/api/queryClient';

import { switchDecoration, type DecorationChange } from '../api/giftsApi';

function cacheDecoration({ decoration, isShown }: DecorationChange): void {
  updateCachedPetSummary((summary) => {
    const others = summary.decorations.filter((shown) => shown !== decoration);
    return { ...summary, decorations: isShown ? [...others, decoration] : others };
  });
}

/** Shows the change at once, and reverts it when the request fails. */
export function useSwitchDecoration(): (change: DecorationChange) => void {
  return useMutation({
    mutationFn: switchDecoration,
    // One scope sends quick taps in order.
    scope: { id: 'decorations' },
    onMutate: async (change) => {
      await queryClient.cancelQueries({ queryKey: petDetailQuery.queryKey });
      cacheDecoration(change);
    },
    onError: (_error, change) => cacheDecoration({ ...change, isShown: !change.isShown }),
  }).mutate;
}
