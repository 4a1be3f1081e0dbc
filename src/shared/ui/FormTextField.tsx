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

/** A text field bound to react-hook-form, which enforces `characterLimit`. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  findError,
  ...fieldProps
}: Props<Values>): ReactNode {
  function validateText(value: string): string | undefined {
    const text = value.trim();
    if (text === '') return requiredMessage;
    const { characterLimit } = fieldProps;
    if (characterLimit !== undefined && countCharacters(text) > characterLimit) {
      return t('common.textTooLong', { characterLimit });
    }
    return findError?.(text);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
