import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Column } from '@/shared/ui/Stack';

import { IdeaChips } from './IdeaChips';

export type TextAnswerStrings = {
  label: string;
  placeholder: string;
  requiredMessage: string;
  ideas: readonly string[];
};

type Props = {
  strings: TextAnswerStrings;
  characterLimit: number;
  initialText: string;
  onSubmit: (text: string) => void;
};

export function TextAnswerForm({
  strings,
  characterLimit,
  initialText,
  onSubmit,
}: Props): ReactNode {
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { text: initialText } });
  const text = useWatch({ control, name: 'text' });
  const submitForm = handleSubmit((values) => onSubmit(values.text.trim()));
  return (
    <Column gap="md">
      <IdeaChips
        ideas={strings.ideas}
        value={text}
        onSelect={(idea) => setValue('text', idea, { shouldValidate: true })}
      />
      <FormTextField
        control={control}
        name="text"
        label={strings.label}
        placeholder={strings.placeholder}
        requiredMessage={strings.requiredMessage}
        characterLimit={characterLimit}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button title={t('common.continue')} onPress={() => void submitForm()} />
    </Column>
  );
}
