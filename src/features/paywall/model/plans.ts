import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { BillingPlan } from '@/shared/adapters/Billing';
import { t } from '@/shared/i18n/i18n';

const MONTHS_PER_YEAR = 12;

/** Prices and trial eligibility belong to the store, so they are read each time the Paywall opens. */
export function usePlans(): UseQueryResult<BillingPlan[]> {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: ['billing-plans'],
    queryFn: () => billing.getPlans(),
    staleTime: 0,
    gcTime: 0,
  });
}

/** The yearly plan's saving against twelve monthly payments, rounded down. 0 when there is none. */
export function getYearlySavingPercent(plans: readonly BillingPlan[]): number {
  const monthly = plans.find(({ id }) => id === 'monthly');
  const yearly = plans.find(({ id }) => id === 'yearly');
  if (!monthly || !yearly) return 0;
  return Math.max(0, Math.floor(100 - (100 * yearly.amount) / (MONTHS_PER_YEAR * monthly.amount)));
}

/** "7 days free, then $29.99 a year", or the price alone without a trial. */
export function describePlanPrice({ id, price, trialDays }: BillingPlan): string {
  const periodPrice = t(`paywall.plans.${id}.price`, { price });
  return trialDays > 0 ? t('paywall.trialPrice', { trialDays, periodPrice }) : periodPrice;
}
