import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { t } from '../i18n/i18n';
import { countCharacters } from '../text/countCharacters';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'error'> & {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** The error for blank text. Without it the field is optional. */
  requiredMessage?: string;
  /** Returns the error for the trimmed `text`, or undefined when it is valid. */
  findError?: (text: string) => string | undefined;
};

/** A text field bound to react-hook-form, which enforces `characterLimit` and focuses it when invalid. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  findError,
  ...fieldProps
}: Props<Values>): ReactNode {
  function validateText(rawText: string): string | undefined {
    const text = rawText.trim();
    if (text === '') return requiredMessage;
    const { characterLimit } = fieldProps;
    if (characterLimit !== undefined && countCharacters(text) > characterLimit) {
      return t('common.textTooLong', { characterLimit });
    }
    return findError?.(text);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  const { ref, value, onChange } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
