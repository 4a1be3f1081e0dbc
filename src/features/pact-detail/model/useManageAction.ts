import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { invalidateCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Pact } from '@/shared/api/types';
import { showToast } from '@/shared/ui/toast';

import { sendManageAction } from '../api/manageApi';
import { describeManageAction, type ManageAction } from './manageAction';

/** The mutation stays pending until the refetch shows the change. */
export function useManageAction(
  pact: Pact,
  action: ManageAction,
): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => sendManageAction(pact.id, action),
    onSuccess: async () => {
      if (action.kind === 'leave') router.dismissTo('/');
      // Ending or transferring a pact changes the plan's count of owned pacts.
      await Promise.all([invalidatePact(pact.id), invalidateCurrentUser()]);
      showToast(describeManageAction(action, pact).successMessage);
    },
    onError: () => void invalidatePact(pact.id),
  });
}
