import type { ReactNode } from 'react';

import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Card } from '@/shared/ui/Card';
import { Text } from '@/shared/ui/Text';

import { formatSlotTime, isSlotPast, type MealSlot } from '../model/mealSlots';

type Props = { slots: readonly MealSlot[]; now: Date };

export function ConfirmedMealCard({ slots, now }: Props): ReactNode {
  const slot = slots.find(({ isConfirmed }) => isConfirmed);
  if (!slot) return null;
  return (
    <Card tone="success" accessible>
      <AdaptiveRow leading={<SpotIllustration name="meal" size={56} />}>
        <Text variant="bodyStrong" tone="success">
          {t(isSlotPast(slot, now) ? 'meals.card.past' : 'meals.card.upcoming')}
        </Text>
        <Text variant="title">{formatSlotTime(slot)}</Text>
      </AdaptiveRow>
    </Card>
  );
}
