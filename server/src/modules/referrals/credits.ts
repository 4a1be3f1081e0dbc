import type { Change } from '../../change.js';
import { addReferralReward } from '../../domain/entitlements.js';
import { LIMITS } from '../../domain/limits.js';
import { notifyUser } from '../inbox/notify.js';
import { insertPostcard } from '../postcards/queries.js';
import { lockAccount, updateProUntil } from '../users/queries.js';
import {
  claimReward,
  countCheckedInFriends,
  getReferralState,
  insertReferral,
  lockReferralUsers,
  updateFirstCheckIn,
  type ReferralState,
} from './queries.js';
import type { ReferralInvite } from './schemas.js';

interface Referral {
  inviteeId: string;
  inviterId: string;
}

/** `state` is the invitee's. */
export function getReferralStatus(
  { inviteeId, inviterId }: Referral,
  state: ReferralState,
): ReferralInvite['status'] {
  if (inviteeId === inviterId) return 'own_code';
  if (state.isReferred) return state.inviterId === inviterId ? 'accepted' : 'already_referred';
  return state.hasCheckedIn ? 'too_late' : 'open';
}

/** Returns the status that the referral had. If it was open, it is stored with both postcards. */
export async function referUser(
  { transaction, now }: Change,
  referral: Referral,
): Promise<ReferralInvite['status']> {
  const { inviteeId, inviterId } = referral;
  await lockReferralUsers(transaction, inviteeId, inviterId);
  const status = getReferralStatus(referral, await getReferralState(transaction, inviteeId));
  if (status !== 'open') return status;

  await insertReferral(transaction, referral, now);
  const postcard = { destinations: ['friendship'], arrivesAt: now } as const;
  await insertPostcard(transaction, inviteeId, { ...postcard, friendId: inviterId });
  await insertPostcard(transaction, inviterId, { ...postcard, friendId: inviteeId });
  return status;
}

/**
 * Credits the inviter if this is the user's first check-in. Call `lockReferralUsers` before locking
 * the round. The inviter's lock makes concurrent first check-ins count each other.
 */
export async function creditFirstCheckIn(change: Change, userId: string): Promise<void> {
  const { transaction, now } = change;
  const inviterId = await updateFirstCheckIn(transaction, userId, now);
  if (!inviterId) return;

  const inviter = await lockAccount(transaction, inviterId);
  if ((await countCheckedInFriends(transaction, inviterId)) < LIMITS.referralGoal) return;
  if (!(await claimReward(transaction, inviterId, now))) return;

  const proUntil = addReferralReward(inviter.proUntil, now);
  await updateProUntil(transaction, inviterId, proUntil);
  await notifyUser(change, inviterId, {
    type: 'referral_rewarded',
    proUntil: proUntil.toISOString(),
  });
}
