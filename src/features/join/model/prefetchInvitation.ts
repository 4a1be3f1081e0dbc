import { isReferralCode } from '@/features/invites/model/inviteCode';
import { fetchReferralInvite } from '@/features/referrals/api/referralsApi';
import { cacheReferralInvite } from '@/features/referrals/model/referralQueries';

import { fetchInvite } from '../api/joinApi';
import { cacheInvite } from './inviteQuery';

/** Caches the invite behind a pact's code or a personal code. Rejects when there is none. */
export async function prefetchInvitation(code: string): Promise<void> {
  if (isReferralCode(code)) cacheReferralInvite(await fetchReferralInvite(code));
  else cacheInvite(await fetchInvite(code));
}
