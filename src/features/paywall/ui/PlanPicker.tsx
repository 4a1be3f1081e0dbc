import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BillingPlan } from '@/shared/adapters/Billing';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Pill } from '@/shared/ui/Pill';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { describePlanPrice, getYearlySavingPercent } from '../model/plans';

type CardProps = {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
};

function PlanCard({ plan, savingPercent, isSelected, onPress }: CardProps): ReactNode {
  const { colors, tones } = useTheme();
  const { id, price, pricePerMonth, trialDays } = plan;
  const name = t(`paywall.plans.${id}.name`);
  const caption = t(`paywall.plans.${id}.caption`, { pricePerMonth });
  return (
    <Touchable
      role="radio"
      label={`${name}, ${describePlanPrice(plan)}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        isSelected
          ? { backgroundColor: tones.brand.fill, borderColor: tones.brand.graphic }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? tones.brand.graphic : colors.textMuted}
      />
      <Column fill>
        <Row wrap>
          <Text variant="label">{name}</Text>
          {savingPercent > 0 && (
            <Pill tone="success" text={t('paywall.saving', { savingPercent })} />
          )}
        </Row>
        <Text variant="caption" tone="neutral">
          {trialDays > 0 ? t('paywall.trialCaption', { trialDays, caption }) : caption}
        </Text>
      </Column>
      <Column>
        <Text variant="heading" align="right">
          {price}
        </Text>
        <Text variant="caption" tone="neutral" align="right">
          {t(`paywall.plans.${id}.period`)}
        </Text>
      </Column>
    </Touchable>
  );
}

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

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 68,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 2,
  },
});
