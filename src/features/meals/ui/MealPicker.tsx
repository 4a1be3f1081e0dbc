import { useState, type ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';

import { findLeadingSlot, formatSlotTime, isSlotPast } from '../model/mealSlots';
import { useMealPicks } from '../model/useMealPicks';
import { MealEmptyState } from './MealEmptyState';
import { MealSlotRow } from './MealSlotRow';
import { MealSlotSheet } from './MealSlotSheet';
import { ProposeSlotButton } from './ProposeSlotButton';

type Props = { recap: Schemas['Recap']; now: Date };

export function MealPicker({ recap, now }: Props): ReactNode {
  const { slots, togglePick } = useMealPicks(recap);
  const [openSlotId, setOpenSlotId] = useState<string | null>(null);
  const { isOwner, terms } = recap.pact;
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
            onToggle={() => togglePick(slot)}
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
        {isOwner && <ProposeSlotButton recap={recap} now={now} />}
      </Column>
      {openSlot && (
        <MealSlotSheet
          recap={recap}
          slot={openSlot}
          isPast={isSlotPast(openSlot, now)}
          onClose={() => setOpenSlotId(null)}
        />
      )}
    </Section>
  );
}
