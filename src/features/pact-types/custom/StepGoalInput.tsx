import { useState, type ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';
import { Stepper } from '@/shared/ui/Stepper';

import type { AnswerInputProps } from '../setup/PactSetup';

const DEFAULT_TARGET_STEPS = 8000;
const STEP_INCREMENT = 500;

export function StepGoalInput({ draft, onAnswer }: AnswerInputProps<'custom'>): ReactNode {
  const [targetSteps, setTargetSteps] = useState(draft.habit.targetSteps ?? DEFAULT_TARGET_STEPS);
  return (
    <Column gap="sm">
      <Stepper
        label={t('pactTypes.custom.stepGoal.label')}
        value={targetSteps}
        minValue={STEP_INCREMENT}
        maxValue={LIMITS.maxTargetSteps}
        step={STEP_INCREMENT}
        onChange={setTargetSteps}
      />
      <Button
        title={t('pactTypes.custom.stepGoal.confirm')}
        variant="tinted"
        onPress={() => onAnswer({ habit: { targetSteps } })}
      />
      <Button
        title={t('pactTypes.custom.stepGoal.none')}
        variant="outlined"
        onPress={() => onAnswer({ habit: { targetSteps: null } })}
      />
    </Column>
  );
}
