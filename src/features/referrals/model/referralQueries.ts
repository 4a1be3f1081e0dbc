import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  type UseQueryOptions,
} from '@tanstack/react-query';

import { invalidateCurrentUser } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';
import { useSocketEvent } from '@/shared/api/socketEvents';
import type { Schemas } from '@/shared/api/types';

import { fetchReferralInvite, fetchReferrals, redeemReferralCode } from '../api/referralsApi';

export const referralsQuery = queryOptions({
  queryKey: ['referrals'],
  queryFn: fetchReferrals,
  // A friend's first check-in sends no event to the inviter.
  staleTime: 0,
});

export function getReferralInviteQuery(code: string): UseQueryOptions<Schemas['ReferralInvite']> {
  return { queryKey: ['referrals', code], queryFn: () => fetchReferralInvite(code), staleTime: 0 };
}

export function cacheReferralInvite(invite: Schemas['ReferralInvite']): void {
  queryClient.setQueryData(getReferralInviteQuery(invite.code).queryKey, invite);
}

/** The key is a prefix of every invite's key, so the invites are invalidated too. */
function invalidateReferrals(): void {
  void queryClient.invalidateQueries({ queryKey: referralsQuery.queryKey });
}

export function useRedeemReferral(): UseMutationResult<Schemas['RedeemedReferral'], Error, string> {
  const { haptics } = useAdapters();
  return useMutation({
    mutationFn: redeemReferralCode,
    onSuccess: () => haptics.playEffect('stamp'),
    onSettled: invalidateReferrals,
  });
}

/** Shows a new friend, and unlocks the reward's Pro, while the app is open. */
export function useReferralEvents(): void {
  useSocketEvent('inbox:new', ({ type }) => {
    if (type === 'referral_joined' || type === 'referral_rewarded') invalidateReferrals();
    if (type === 'referral_rewarded') void invalidateCurrentUser();
  });
}
