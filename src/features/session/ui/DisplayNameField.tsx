import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { FormTextField } from '@/shared/ui/FormTextField';

type Props = { control: Control<{ name: string }>; hint?: string; onSubmit: () => void };

export function DisplayNameField({ control, hint, onSubmit }: Props): ReactNode {
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('onboarding.displayName.label')}
      hint={hint}
      requiredMessage={t('onboarding.displayName.required')}
      characterLimit={LIMITS.displayNameLength}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      autoFocus
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
