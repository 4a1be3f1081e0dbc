import {
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { currentUserQuery } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Photos } from '@/shared/adapters/Photos';
import { patchQuery } from '@/shared/api/patchQuery';
import { queryClient } from '@/shared/api/queryClient';
import type { Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { blockUser, unblockUser } from '../api/safetyApi';
import { applyBlockChange, type Block, type BlockChange } from './blockChange';
import { blocksQuery } from './safetyQueries';

const MUTATION_ID = 'block-change';

/** Every query that is not listed here is dropped, so a new one cannot show a blocked person. */
const RETAINED_ROOT_KEYS: unknown[] = [currentUserQuery.queryKey[0], blocksQuery.queryKey[0]];

/** An invalidated query would keep its data on screen and on disk until a refetch succeeds. */
function resetCachedContent(photos: Photos): void {
  void queryClient.resetQueries({
    predicate: ({ queryKey }) => !RETAINED_ROOT_KEYS.includes(queryKey[0]),
  });
  photos.clearImageCache().catch((error: unknown) => {
    console.warn('Clearing the image cache after a block change failed.', error);
  });
}

/** The changes in flight. Screens apply them to cached data, so a failure needs no rollback. */
export function usePendingBlockChanges(): BlockChange[] {
  return useMutationState({
    filters: { mutationKey: [MUTATION_ID], status: 'pending' },
    select: (mutation) => mutation.state.variables as BlockChange,
  });
}

export function useBlocks(): UseQueryResult<Block[]> {
  const pendingChanges = usePendingBlockChanges();
  return useQuery({
    ...blocksQuery,
    select: (blocks) => pendingChanges.reduce(applyBlockChange, blocks),
  });
}

export function useIsBlocked(person: Person): boolean {
  const blocks = useBlocks().data ?? [];
  return blocks.some((block) => block.person.id === person.id);
}

/** The change shows at once, and a toast reports the server's result. */
export function useChangeBlock(person: Person, action: BlockChange['action']): () => void {
  const { clock, photos } = useAdapters();
  const name = person.displayName;
  const { mutate } = useMutation<void, Error, BlockChange>({
    mutationKey: [MUTATION_ID],
    // One scope sends the requests in order, so the last tap decides.
    scope: { id: MUTATION_ID },
    mutationFn: () => (action === 'block' ? blockUser(person.id) : unblockUser(person.id)),
    meta: { describeFailure: (reason) => t(`safety.${action}.failed`, { name, reason }) },
    onSuccess: (_result, change) => {
      patchQuery<Block[]>(blocksQuery.queryKey, (blocks) => applyBlockChange(blocks, change));
      resetCachedContent(photos);
      showToast(t(`safety.${action}.done`, { name }));
    },
    onSettled: () => void queryClient.invalidateQueries(blocksQuery),
  });
  return () => mutate({ action, person, createdAt: clock.getNow().toISOString() });
}
