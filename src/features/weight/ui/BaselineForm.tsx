import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { showToast } from '@/shared/ui/toast';

import { convertWeight, parseWeight } from '../model/weights';
import { useWeightUnit } from '../model/weightUnit';
import { WeightField } from './WeightField';

type Props = {
  baselineKg: number | null;
  /** True when the user has weighed in before, so a missing baseline is on another device. */
  hasWeighedIn: boolean;
  submitTitle: string;
  onSave: (weightKg: number) => Promise<void>;
};

function getExplanation({ baselineKg, hasWeighedIn }: Props): string {
  if (baselineKg !== null) return t('weight.baseline.correction');
  return t(hasWeighedIn ? 'weight.baseline.missing' : 'weight.baseline.first');
}

export function BaselineForm(props: Props): ReactNode {
  const { baselineKg, submitTitle, onSave } = props;
  const unit = useWeightUnit();
  const { control, handleSubmit } = useForm({
    // A change of unit converts the saved weight, and leaves a typed one as it is.
    resetOptions: { keepDirtyValues: true },
    values: { text: baselineKg === null ? '' : String(convertWeight(baselineKg, unit)) },
  });

  const saveBaseline = handleSubmit(({ text }) => {
    const { weightKg } = parseWeight(text, unit);
    if (weightKg === null) return;
    onSave(weightKg).catch(() => showToast(t('weight.baseline.saveFailed'), 'error'));
  });

  return (
    <>
      <WeightField
        control={control}
        label={t('weight.baseline.field')}
        findError={(text) => parseWeight(text, unit).error}
      />
      <Notice icon="lock-closed" tone="violet" text={getExplanation(props)} />
      <Button title={submitTitle} onPress={() => void saveBaseline()} />
    </>
  );
}
