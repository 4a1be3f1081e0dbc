import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { code: string; hasError: boolean; onChangeText: (text: string) => void };

/** One cell per digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeInput({ code, hasError, onChangeText }: Props): ReactNode {
  const { colors, tones, mode } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function getBorderColor(index: number): string {
    if (hasError) return tones.danger.graphic;
    return isFocused && index === code.length ? tones.brand.graphic : colors.borderStrong;
  }

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: LIMITS.signInCodeLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="display" maxFontSizeMultiplier={1.4}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      {/* It has no maxLength, which would truncate a pasted code that contains a space. */}
      <TextInput
        aria-label={t('signIn.code.label', { codeLength: LIMITS.signInCodeLength })}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        keyboardAppearance={mode}
        keyboardType="number-pad"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1.5,
  },
  // iOS delivers no touches to a view with an opacity of 0.01 or less. The small font keeps the
  // text out of reach, so a tap always leaves the caret at the end.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, fontSize: 1 },
});
