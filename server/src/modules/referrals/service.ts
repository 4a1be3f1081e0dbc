import { runChange } from '../../change.js';
import type { Database } from '../../db/query.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { normalizeInviteCode } from '../../domain/invite-codes.js';
import { LIMITS } from '../../domain/limits.js';
import { isVisible } from '../blocks/queries.js';
import { notifyUser } from '../inbox/notify.js';
import { generateInviteCode } from '../invites/codes.js';
import { getFriendshipPostcard } from '../postcards/queries.js';
import type { Caller } from '../users/caller.js';
import { getReferralStatus, referUser } from './credits.js';
import {
  countCheckedInFriends,
  findCodeOwner,
  getReferralState,
  listReferredFriends,
  updateMissingCode,
  type CodeOwner,
} from './queries.js';
import type { RedeemedReferral, ReferralInvite, Referrals } from './schemas.js';

const FIELD = { field: 'code' };

const REFUSALS = {
  own_code: ['referral_own_code', "code: is the caller's own"],
  already_referred: ['already_referred', 'code: another user has referred the caller'],
  too_late: ['referral_too_late', "code: must be used before the caller's first check-in"],
} as const;

export async function getReferrals(dependencies: Dependencies, caller: Caller): Promise<Referrals> {
  const { pool, config } = dependencies;
  const state = await getReferralState(pool, caller.id);
  const { code, rewardedAt, inviter } = state;
  if (code === null) {
    await updateMissingCode(pool, caller.id, generateInviteCode(LIMITS.referralCodeLength));
    return getReferrals(dependencies, caller);
  }
  return {
    code,
    url: `${config.PUBLIC_URL}/invite/${code}`,
    checkedInCount: rewardedAt ? LIMITS.referralGoal : await countCheckedInFriends(pool, caller.id),
    rewardedAt,
    friends: await listReferredFriends(pool, caller.id, LIMITS.referralListSize),
    canRedeem: !state.isReferred && !state.hasCheckedIn,
    inviter,
  };
}

/** `input` is a code as typed, or a pasted link. */
export function findInviter(database: Database, input: string): Promise<CodeOwner | null> {
  return findCodeOwner(database, normalizeInviteCode(input));
}

/** The code of a hidden user is refused like an unknown one. */
async function requireInviter(
  database: Database,
  userId: string,
  input: string,
): Promise<CodeOwner> {
  const owner = await findInviter(database, input);
  if (owner && (await isVisible(database, userId, owner.inviter.id))) return owner;
  throw new ApiError('referral_not_found', 'code: matches no user', FIELD);
}

export async function getReferralInvite(
  { pool }: Dependencies,
  userId: string,
  input: string,
): Promise<ReferralInvite> {
  const owner = await requireInviter(pool, userId, input);
  const referral = { inviteeId: userId, inviterId: owner.inviter.id };
  return { ...owner, status: getReferralStatus(referral, await getReferralState(pool, userId)) };
}

export async function redeemReferralCode(
  dependencies: Dependencies,
  caller: Caller,
  input: string,
): Promise<RedeemedReferral> {
  const { pool, clock } = dependencies;
  const { inviter } = await requireInviter(pool, caller.id, input);
  const status = await runChange(dependencies, async (change) => {
    const oldStatus = await referUser(change, { inviteeId: caller.id, inviterId: inviter.id });
    const notice = { type: 'referral_joined', personId: caller.id } as const;
    if (oldStatus === 'open') await notifyUser(change, inviter.id, notice);
    return oldStatus;
  });
  if (status !== 'open' && status !== 'accepted') {
    const [code, message] = REFUSALS[status];
    throw new ApiError(code, message, FIELD);
  }
  const reader = { userId: caller.id, now: clock.now() };
  return { inviter, postcard: await getFriendshipPostcard(pool, reader, inviter.id) };
}
