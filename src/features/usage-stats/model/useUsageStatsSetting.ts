import { useMutation, useMutationState } from '@tanstack/react-query';

import { updateCurrentUser } from '@/features/session/api/sessionApi';
import {
  cacheCurrentUser,
  currentUserQuery,
  useCurrentUser,
} from '@/features/session/model/useCurrentUser';
import { queryClient } from '@/shared/api/queryClient';

const MUTATION_ID = 'usage-stats-setting';

/** The latest unconfirmed choice overrides the account's, so a failed save needs no undo. */
export function useIsUsageStatsEnabled(): boolean {
  const user = useCurrentUser().data;
  const pendingValues = useMutationState({
    filters: { mutationKey: [MUTATION_ID], status: 'pending' },
    select: (mutation) => mutation.state.variables as boolean,
  });
  return pendingValues.at(-1) ?? user?.usageStats ?? false;
}

export function useSetUsageStatsEnabled(): (isEnabled: boolean) => void {
  const { mutate } = useMutation({
    mutationKey: [MUTATION_ID],
    // A scope runs its mutations in order, so the server ends on the last choice.
    scope: { id: MUTATION_ID },
    mutationFn: (usageStats: boolean) => updateCurrentUser({ usageStats }),
    onSuccess: async (user) => {
      // A response in flight can predate the change.
      await queryClient.cancelQueries(currentUserQuery);
      cacheCurrentUser(user);
    },
  });
  return (isEnabled) => mutate(isEnabled);
}
