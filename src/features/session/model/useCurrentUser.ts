import {
  queryOptions,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryClient } from '@/shared/api/queryClient';
import type { Schemas, User } from '@/shared/api/types';

import { fetchCurrentUser } from '../api/sessionApi';

export type ProfileChange = { displayName: string } | { pet: Schemas['Pet'] };

export const PROFILE_MUTATION_ID = 'profile-change';

export const currentUserQuery = queryOptions({ queryKey: ['me'], queryFn: fetchCurrentUser });

/** Applies the profile changes in flight to the cached user, so a failure needs no rollback. */
export function useCurrentUser(): UseQueryResult<User> {
  const pendingChanges = useMutationState({
    filters: { mutationKey: [PROFILE_MUTATION_ID], status: 'pending' },
    select: (mutation) => mutation.state.variables as ProfileChange,
  });
  const applyPendingChanges = useCallback(
    (user: User): User => Object.assign({}, user, ...pendingChanges),
    [pendingChanges],
  );
  return useQuery({ ...currentUserQuery, select: applyPendingChanges });
}

export function cacheCurrentUser(user: User): void {
  queryClient.setQueryData(currentUserQuery.queryKey, user);
}

export function invalidateCurrentUser(): Promise<void> {
  return queryClient.invalidateQueries(currentUserQuery);
}
