import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { getPercentChange } from '@/features/weight/model/percentChange';
import { useBaseline } from '@/features/weight/model/useBaseline';
import { parseWeight, type WeightUnit } from '@/features/weight/model/weights';
import { useWeightUnit } from '@/features/weight/model/weightUnit';
import { BaselineForm } from '@/features/weight/ui/BaselineForm';
import { PercentPreview } from '@/features/weight/ui/PercentPreview';
import { WeightField } from '@/features/weight/ui/WeightField';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Skeleton } from '@/shared/ui/Skeleton';

import type { CheckInFormProps } from '../PactTypeDefinition';
import { hasWeighedIn } from './hasWeighedIn';

type WeighIn = { percent: number | null; error?: string };

function parseWeighIn(text: string, unit: WeightUnit, baselineKg: number): WeighIn {
  const { weightKg, error } = parseWeight(text, unit);
  if (weightKg === null) return { percent: null, error };
  const percent = getPercentChange(baselineKg, weightKg);
  return Math.abs(percent) > LIMITS.maxWeightPctChange
    ? { percent: null, error: t('weight.errors.change', LIMITS) }
    : { percent };
}

export function WeighInForm({ pact, children, onSubmit }: CheckInFormProps<'weight'>): ReactNode {
  const unit = useWeightUnit();
  const { baselineKg, saveBaseline } = useBaseline(pact.id);
  const [isEditingBaseline, setIsEditingBaseline] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { text: '' } });
  const text = useWatch({ control, name: 'text' });

  if (baselineKg === undefined) return <Skeleton height={228} />;
  if (baselineKg === null || isEditingBaseline) {
    return (
      <BaselineForm
        baselineKg={baselineKg}
        hasWeighedIn={hasWeighedIn(pact)}
        submitTitle={t('common.continue')}
        onSave={(weightKg) => saveBaseline(weightKg).then(() => setIsEditingBaseline(false))}
      />
    );
  }

  const { percent } = parseWeighIn(text, unit, baselineKg);
  const submitWeighIn = handleSubmit(() => {
    if (percent !== null) onSubmit({ weightPctChange: percent });
  });

  return (
    <>
      <WeightField
        control={control}
        label={t('weight.todayField')}
        findError={(value) => parseWeighIn(value, unit, baselineKg).error}
      />
      <PercentPreview
        percent={percent}
        baselineKg={baselineKg}
        onEditBaseline={() => setIsEditingBaseline(true)}
      />
      {children}
      <Button title={t('pactTypes.weight.checkInAction')} onPress={() => void submitWeighIn()} />
    </>
  );
}
