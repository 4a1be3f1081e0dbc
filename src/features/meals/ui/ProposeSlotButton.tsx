import { startOfMinute } from 'date-fns/startOfMinute';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import { getSuggestedTime } from '../model/mealSlots';
import type { Meal } from '../model/useMeal';

type Props = { meal: Meal; now: Date };

export function ProposeSlotButton({ meal: { slots, changeMeal }, now }: Props): ReactNode {
  const { DateTimePicker } = useAdapters();
  // Fixed when the picker opens, because a new value would reset what the user has chosen in it.
  const [initialValue, setInitialValue] = useState<Date | null>(null);

  function handleConfirm(value: Date): void {
    setInitialValue(null);
    const startsAt = startOfMinute(value).toISOString();
    changeMeal({ kind: 'propose', slotId: randomUUID(), startsAt });
  }

  if (slots.length >= LIMITS.maxMealSlots) {
    return (
      <Text variant="caption" tone="neutral" align="center">
        {t('meals.full', { maxCount: LIMITS.maxMealSlots })}
      </Text>
    );
  }
  return (
    <>
      <Button
        title={t(slots.length === 0 ? 'meals.propose' : 'meals.proposeAnother')}
        icon="add"
        size="medium"
        variant={slots.length === 0 ? 'tinted' : 'plain'}
        onPress={() => setInitialValue(getSuggestedTime(slots, now))}
      />
      {initialValue && (
        <DateTimePicker
          mode="datetime"
          initialValue={initialValue}
          minimumValue={now}
          onConfirm={handleConfirm}
          onCancel={() => setInitialValue(null)}
        />
      )}
    </>
  );
}
