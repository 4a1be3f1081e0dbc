import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { pactListQuery } from '@/features/pacts/model/pactQueries';
import { deleteCurrentUser } from '@/features/session/api/sessionApi';
import { clearSession } from '@/features/session/model/sessionStore';
import { invalidateCurrentUser } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { hasErrorCode, isRefusal } from '@/shared/api/ApiError';
import { queryClient } from '@/shared/api/queryClient';

import { confirmDeletion, savePendingDeletion } from './pendingDeletion';

/** Deletes the account and ends the session. `useDeletionCleanup` then erases the device data. */
export function useDeleteAccount(userId: string): UseMutationResult<void, Error, void> {
  const { secureStorage } = useAdapters();
  return useMutation({
    async mutationFn() {
      await savePendingDeletion(userId);
      await deleteCurrentUser();
      confirmDeletion(userId);
      await clearSession(secureStorage);
    },
    onError(error) {
      if (hasErrorCode(error, 'owned_pacts_open'))
        void queryClient.invalidateQueries(pactListQuery);
      // If only the response was lost, this refetch gets the 401 that ends the session.
      if (!isRefusal(error)) void invalidateCurrentUser();
    },
  });
}
