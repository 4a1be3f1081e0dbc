import { startOfMinute } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';

import { proposeSlot } from '../api/mealsApi';
import { getSuggestedTime } from '../model/mealSlots';
import { useMealMutation } from '../model/useMealMutation';

type Props = { recap: Schemas['Recap']; now: Date };

export function ProposeSlotButton({ recap, now }: Props): ReactNode {
  const { DateTimePicker } = useAdapters();
  // Fixed when the picker opens, because a new value would reset what the user has chosen in it.
  const [initialValue, setInitialValue] = useState<Date | null>(null);
  const { mutate, isPending } = useMealMutation(recap, (startsAt: Date) =>
    proposeSlot(recap.round.id, { id: randomUUID(), startsAt: startsAt.toISOString() }),
  );
  const { slots } = recap.meal;

  function handleConfirm(value: Date): void {
    setInitialValue(null);
    mutate(startOfMinute(value));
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
        isLoading={isPending}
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
