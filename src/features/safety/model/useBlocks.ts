import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';

import { currentUserQuery } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';
import type { Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { blockUser, unblockUser } from '../api/safetyApi';
import { blocksQuery } from './safetyQueries';

/** Every query that is not listed here is dropped, so a new one cannot show a blocked person. */
const RETAINED_ROOT_KEYS: unknown[] = [currentUserQuery.queryKey[0], blocksQuery.queryKey[0]];

/** An invalidated query would keep its data on screen and on disk until a refetch succeeds. */
function resetCachedContent(): void {
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => !RETAINED_ROOT_KEYS.includes(queryKey[0]),
  });
  void queryClient.invalidateQueries(blocksQuery);
}

export function useIsBlocked(person: Person): boolean {
  const blocks = useQuery(blocksQuery).data ?? [];
  return blocks.some((block) => block.person.id === person.id);
}

export function useBlockPerson(person: Person): UseMutationResult<void, Error, void> {
  const { photos } = useAdapters();
  return useMutation({
    mutationFn: () => blockUser(person.id),
    onSuccess: () => {
      resetCachedContent();
      photos.clearImageCache().catch((error: unknown) => {
        console.warn('Clearing the image cache after a block failed.', error);
      });
      showToast(t('safety.block.done', { name: person.displayName }));
    },
  });
}

/** Returns the function that takes `person` off the block list at once, and back on a failure. */
export function useUnblockPerson(person: Person): () => void {
  const { mutate } = useMutation({
    mutationFn: () => unblockUser(person.id),
    async onMutate() {
      await queryClient.cancelQueries(blocksQuery);
      const previousBlocks = queryClient.getQueryData(blocksQuery.queryKey);
      const remainingBlocks = previousBlocks?.filter((block) => block.person.id !== person.id);
      queryClient.setQueryData(blocksQuery.queryKey, remainingBlocks);
      return previousBlocks;
    },
    onError: (_error, _variables, previousBlocks) =>
      queryClient.setQueryData(blocksQuery.queryKey, previousBlocks),
    onSuccess: () => {
      resetCachedContent();
      showToast(t('safety.unblock.done', { name: person.displayName }));
    },
  });
  return () => mutate();
}
