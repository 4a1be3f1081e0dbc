import { fetchCurrentUser } from '@/features/session/api/sessionApi';
import { queryClient } from '@/shared/api/queryClient';
import { useForegroundEffect } from '@/shared/navigation/useForegroundEffect';

import { clearPendingDeletion, getPendingDeletionUserId } from './pendingDeletion';
import { DELETION_MUTATION_KEY } from './useDeleteAccount';

async function verifyPendingDeletion(): Promise<void> {
  if (queryClient.isMutating({ mutationKey: DELETION_MUTATION_KEY })) return;
  const userId = await getPendingDeletionUserId();
  if (userId !== null && (await fetchCurrentUser()).id === userId) await clearPendingDeletion();
}

/** On each foreground, drops a pending deletion whose account still loads. A 401 ends the session. */
export function useDeletionVerification(): void {
  useForegroundEffect(() => {
    verifyPendingDeletion().catch((error: unknown) => {
      console.warn('The account of the pending deletion did not load.', error);
    });
  });
}
