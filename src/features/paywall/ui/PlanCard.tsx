import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { BillingPlan } from '@/shared/adapters/Billing';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Icon } from '@/shared/ui/Icon';
import { Pill } from '@/shared/ui/Pill';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { describePlanPrice } from '../model/plans';

type Props = {
  plan: BillingPlan;
  savingPercent: number;
  isSelected: boolean;
  onPress: () => void;
};

export function PlanCard({ plan, savingPercent, isSelected, onPress }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { id, price, pricePerMonth, trialDays } = plan;
  const priceAlign = useIsTextLarge() ? undefined : 'right';
  const name = t(`paywall.plans.${id}.name`);
  const caption = t(`paywall.plans.${id}.caption`, { pricePerMonth });
  const priceColumn = (
    <Column>
      <Text variant="heading" align={priceAlign}>
        {price}
      </Text>
      <Text variant="caption" tone="neutral" align={priceAlign}>
        {t(`paywall.plans.${id}.period`)}
      </Text>
    </Column>
  );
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
      <AdaptiveRow trailing={priceColumn} style={styles.details}>
        <Row wrap>
          <Text variant="label">{name}</Text>
          {savingPercent > 0 && (
            <Pill tone="success" text={t('paywall.saving', { savingPercent })} />
          )}
        </Row>
        <Text variant="caption" tone="neutral">
          {trialDays > 0 ? t('paywall.trialCaption', { trialDays, caption }) : caption}
        </Text>
      </AdaptiveRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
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
