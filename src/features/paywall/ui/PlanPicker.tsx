import type { ReactNode } from 'react';

import type { BillingPlan } from '@/shared/adapters/Billing';
import { t } from '@/shared/i18n/i18n';
import { Column } from '@/shared/ui/Stack';

import { getYearlySavingPercent } from '../model/plans';
import { PlanCard } from './PlanCard';

type Props = {
  plans: readonly BillingPlan[];
  selectedId: BillingPlan['id'];
  onSelect: (planId: BillingPlan['id']) => void;
};

export function PlanPicker({ plans, selectedId, onSelect }: Props): ReactNode {
  const sortedPlans = [...plans].sort((a, b) => b.amount - a.amount);
  return (
    <Column gap="sm" role="radiogroup" aria-label={t('paywall.plansLabel')}>
      {sortedPlans.map((plan) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          savingPercent={plan.id === 'yearly' ? getYearlySavingPercent(plans) : 0}
          isSelected={plan.id === selectedId}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </Column>
  );
}
