import { useState, type ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';
import { Stepper } from '@/shared/ui/Stepper';

import type { AnswerInputProps } from '../setup/PactSetup';

const MINUTES_STEP = 5;

export function WorkoutGoalInput({ draft, onAnswer }: AnswerInputProps<'workout'>): ReactNode {
  const [chosenTarget, setChosenTarget] = useState(draft.habit.weeklyTarget);
  const [targetMinutes, setTargetMinutes] = useState(draft.habit.targetMinutes);
  // The days can be edited while this input is mounted.
  const dayCount = draft.days.length;
  const weeklyTarget = Math.min(chosenTarget, dayCount);
  return (
    <Column gap="sm">
      <Stepper
        label={t('newPact.workout.targetLabel')}
        caption={t('newPact.workout.targetCaption', { dayCount })}
        value={weeklyTarget}
        minValue={1}
        maxValue={dayCount}
        onChange={setChosenTarget}
      />
      <Stepper
        label={t('newPact.workout.minutesLabel')}
        caption={t('newPact.workout.minutesCaption')}
        value={targetMinutes}
        minValue={MINUTES_STEP}
        maxValue={LIMITS.maxTargetMinutes}
        step={MINUTES_STEP}
        onChange={setTargetMinutes}
      />
      <Button
        title={t('common.continue')}
        onPress={() => onAnswer({ habit: { weeklyTarget, targetMinutes } })}
      />
    </Column>
  );
}
