import type { UseQueryOptions } from '@tanstack/react-query';

import { queryClient } from '@/shared/api/queryClient';

import { fetchInvite, type Invite } from '../api/joinApi';

export function getInviteQuery(code: string): UseQueryOptions<Invite> {
  // The membership can change on other screens, so a cached invite is never fresh.
  return { queryKey: ['invite', code], queryFn: () => fetchInvite(code), staleTime: 0 };
}

export function cacheInvite(invite: Invite): void {
  queryClient.setQueryData(getInviteQuery(invite.code).queryKey, invite);
}

export function invalidateInvite({ code }: Invite): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getInviteQuery(code).queryKey });
}
