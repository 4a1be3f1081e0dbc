import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { FormTextField } from '@/shared/ui/FormTextField';

type Props = { control: Control<{ name: string }>; autoFocus?: boolean; onSubmit: () => void };

export function PetNameField({ control, autoFocus, onSubmit }: Props): ReactNode {
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('onboarding.petName.label')}
      requiredMessage={t('onboarding.petName.required')}
      characterLimit={LIMITS.petNameLength}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
