import { useState, type ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Stepper } from '@/shared/ui/Stepper';

import type { CheckInFormProps } from '../PactTypeDefinition';

const STEP_MINUTES = 5;

export function WorkoutForm({
  pact,
  habit,
  children,
  onSubmit,
}: CheckInFormProps<'workout'>): ReactNode {
  const previousMinutes = pact.round?.days.flatMap((day) => day.checkIn?.minutes ?? []).at(-1);
  const [minutes, setMinutes] = useState(previousMinutes ?? habit.targetMinutes);
  return (
    <>
      <Stepper
        label={t('workout.minutes')}
        caption={t('workout.minimum', habit)}
        value={minutes}
        minValue={habit.targetMinutes}
        maxValue={LIMITS.maxWorkoutMinutes}
        step={STEP_MINUTES}
        onChange={setMinutes}
      />
      {children}
      <Button title={t('pactTypes.workout.checkInAction')} onPress={() => onSubmit({ minutes })} />
    </>
  );
}
