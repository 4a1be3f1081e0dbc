import { addMilliseconds, DAY_MS } from './dates.js';
import { LIMITS } from './limits.js';
import { hasPro } from './plans.js';

export const PLAN_IDS = ['monthly', 'yearly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export const PRO_SOURCES = ['trial', 'subscription', 'referral'] as const;

const REWARD_MS = LIMITS.referralRewardDays * DAY_MS;

export interface Subscription {
  planId: PlanId;
  trialEndsAt: Date | null;
  expiresAt: Date;
}

export function addReferralReward(proUntil: Date | null, now: Date): Date {
  return addMilliseconds(proUntil && proUntil > now ? proUntil : now, REWARD_MS);
}

/**
 * The new `proUntil` after a paid `period`. Reward days follow the paid time, so those that were
 * unused when the period started move behind it. `paidUntil` is the end of the earlier periods.
 */
export function addPaidPeriod(
  { proUntil, paidUntil }: { proUntil: Date | null; paidUntil: Date | null },
  period: { startsAt: Date; expiresAt: Date },
): Date {
  if (proUntil === null) return period.expiresAt;
  const rewardStart = Math.max(paidUntil?.getTime() ?? 0, period.startsAt.getTime());
  const unusedRewardMs = Math.min(Math.max(proUntil.getTime() - rewardStart, 0), REWARD_MS);
  const newProUntil = addMilliseconds(period.expiresAt, unusedRewardMs);
  return newProUntil > proUntil ? newProUntil : proUntil;
}

/** Null without Pro. `subscription` is the one that expires last. */
export function getProSource(
  proUntil: Date | null,
  subscription: Subscription | null,
  now: Date,
): (typeof PRO_SOURCES)[number] | null {
  if (!hasPro(proUntil, now)) return null;
  if (!subscription || subscription.expiresAt <= now) return 'referral';
  return subscription.trialEndsAt && subscription.trialEndsAt > now ? 'trial' : 'subscription';
}
