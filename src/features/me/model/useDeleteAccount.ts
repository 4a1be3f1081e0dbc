import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { pactListQuery } from '@/features/pacts/model/pactQueries';
import { deleteCurrentUser, fetchCurrentUser } from '@/features/session/api/sessionApi';
import { clearSession } from '@/features/session/model/sessionStore';
import { invalidateCurrentUser } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { hasErrorCode, isRefusal } from '@/shared/api/ApiError';
import { queryClient } from '@/shared/api/queryClient';

import { clearPendingDeletion, savePendingDeletion } from './pendingDeletion';

export const DELETION_MUTATION_KEY = ['delete-account'];

/** Deletes the account and ends the session. `useDeletionCleanup` then erases the device data. */
export function useDeleteAccount(userId: string): UseMutationResult<void, Error, void> {
  const { secureStorage } = useAdapters();
  return useMutation({
    mutationKey: DELETION_MUTATION_KEY,
    async mutationFn() {
      // An expired session must fail here, where its 401 cannot be taken for a deletion.
      await fetchCurrentUser();
      await savePendingDeletion(userId);
      await deleteCurrentUser();
      await clearSession(secureStorage);
    },
    async onError(error) {
      if (hasErrorCode(error, 'owned_pacts_open'))
        void queryClient.invalidateQueries(pactListQuery);
      // If only the response was lost, this refetch gets the 401 that ends the session.
      if (!isRefusal(error)) void invalidateCurrentUser();
      else await clearPendingDeletion();
    },
  });
}
