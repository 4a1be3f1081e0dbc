import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';
import type { User } from '@/shared/api/types';

import { fetchCurrentUser, updateCurrentUser } from '../api/sessionApi';

export const currentUserQuery = queryOptions({ queryKey: ['me'], queryFn: fetchCurrentUser });

export function useCurrentUser(): UseQueryResult<User> {
  return useQuery(currentUserQuery);
}

export function cacheCurrentUser(user: User): void {
  queryClient.setQueryData(currentUserQuery.queryKey, user);
}

export function invalidateCurrentUser(): Promise<void> {
  return queryClient.invalidateQueries(currentUserQuery);
}

export function useUpdateDisplayName(): UseMutationResult<User, Error, string> {
  return useMutation({
    mutationFn: (displayName: string) => updateCurrentUser({ displayName }),
    onSuccess: (user) => {
      cacheCurrentUser(user);
      // The name also appears in member lists and feeds.
      void queryClient.invalidateQueries();
    },
  });
}
