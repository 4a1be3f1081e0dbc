import { LIMITS } from '@/shared/api/limits.gen';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

export const REWARD_VALUES = { goal: LIMITS.referralGoal, rewardDays: LIMITS.referralRewardDays };

/** One line on the reward's state. Without `referrals` it states the offer. */
export function describeReward(referrals?: Schemas['Referrals']): string {
  if (referrals?.rewardedAt) return t('referrals.caption.rewarded');
  const checkedInCount = referrals?.checkedInCount ?? 0;
  return checkedInCount > 0
    ? t('referrals.caption.some', { ...REWARD_VALUES, checkedInCount })
    : t('referrals.caption.none', REWARD_VALUES);
}
