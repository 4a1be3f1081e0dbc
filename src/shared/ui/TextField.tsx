import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { countCharacters } from '../text/countCharacters';
import { radius, space } from '../theme/metrics';
import { fontFamily, MAX_FONT_SCALE } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { FieldError } from './FieldError';
import { IsInsideSheetContext } from './IsInsideSheetContext';
import { Column, Row } from './Stack';
import { Text } from './Text';

export type TextFieldProps = Omit<TextInputProps, 'value' | 'onFocus' | 'onBlur'> & {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter of user-perceived characters. Longer text is kept, for the form to refuse. */
  characterLimit?: number;
  ref?: (input: unknown) => void;
};

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, tones, mode } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const characterCount = countCharacters(inputProps.value.trim());
  const restingBorderColor = isFocused ? tones.brand.graphic : colors.borderStrong;

  return (
    <Column gap="sm">
      <Row>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {characterLimit !== undefined && (
          <Text variant="caption" tone={characterCount > characterLimit ? 'danger' : 'neutral'}>
            {characterCount}/{characterLimit}
          </Text>
        )}
      </Row>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={mode}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        selectionColor={tones.brand.graphic}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? tones.danger.graphic : restingBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="neutral">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  input: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    fontFamily: fontFamily.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
