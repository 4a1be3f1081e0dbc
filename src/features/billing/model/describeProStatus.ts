import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';

const DATE_PATTERN = 'd MMM yyyy';

/** Says until when the user has Pro and why, or that the plan is free. */
export function describeProStatus({ proUntil, pro }: User, now: Date): string {
  if (proUntil === null) return t('paywall.status.free');
  const date = formatDate(proUntil, DATE_PATTERN);
  const isFuture = (instant: string): boolean => Date.parse(instant) > now.getTime();
  if (!isFuture(proUntil)) return t('paywall.status.lapsed', { date });

  const { subscription } = pro;
  if (!subscription || !isFuture(subscription.expiresAt)) {
    return t('paywall.status.referral', { date });
  }
  const plan = t(`paywall.plans.${subscription.planId}.name`);
  if (subscription.trialEndsAt && isFuture(subscription.trialEndsAt)) {
    const trialEndDate = formatDate(subscription.trialEndsAt, DATE_PATTERN);
    return t('paywall.status.trial', { plan, date: trialEndDate });
  }
  const hasRewardDays = Date.parse(proUntil) > Date.parse(subscription.expiresAt);
  return t(`paywall.status.${hasRewardDays ? 'withReward' : 'subscription'}`, { plan, date });
}
