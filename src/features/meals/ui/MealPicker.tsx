import { useState, type ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';

import { findLeadingSlot, formatSlotTime, isSlotPast } from '../model/mealSlots';
import type { Meal } from '../model/useMeal';
import { MealEmptyState } from './MealEmptyState';
import { MealSlotRow } from './MealSlotRow';
import { MealSlotSheet } from './MealSlotSheet';
import { ProposeSlotButton } from './ProposeSlotButton';

type Props = { meal: Meal; pact: Schemas['Recap']['pact']; now: Date };

export function MealPicker({ meal, pact: { isOwner, terms }, now }: Props): ReactNode {
  const { slots, changeMeal } = meal;
  const [openSlotId, setOpenSlotId] = useState<string | null>(null);
  const openSlot = slots.find(({ id }) => id === openSlotId);
  const isUndecided = !slots.some(({ isConfirmed }) => isConfirmed);
  const leadingSlot = isOwner && isUndecided && findLeadingSlot(slots, now);

  return (
    <Section
      title={t(terms.stakes ? 'meals.title' : 'meals.noStakesTitle')}
      caption={slots.length > 0 && isUndecided ? t('meals.hint') : undefined}
    >
      <Column gap="sm">
        {slots.length === 0 && <MealEmptyState isOwner={isOwner} />}
        {slots.map((slot) => (
          <MealSlotRow
            key={slot.id}
            slot={slot}
            isPast={isSlotPast(slot, now)}
            onToggle={() =>
              changeMeal({ kind: slot.isPicked ? 'unpick' : 'pick', slotId: slot.id })
            }
            onOpenOptions={isOwner ? () => setOpenSlotId(slot.id) : undefined}
          />
        ))}
        {leadingSlot && (
          <Button
            title={t('meals.confirmLeading', { time: formatSlotTime(leadingSlot) })}
            size="medium"
            variant="tinted"
            onPress={() => setOpenSlotId(leadingSlot.id)}
          />
        )}
        {isOwner && <ProposeSlotButton meal={meal} now={now} />}
      </Column>
      {openSlot && (
        <MealSlotSheet
          slot={openSlot}
          isPast={isSlotPast(openSlot, now)}
          onChange={changeMeal}
          onClose={() => setOpenSlotId(null)}
        />
      )}
    </Section>
  );
}
