import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '../theme/tones';
import { MAX_FONT_SCALE, maxFontScales, typography, type TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  /** `neutral` is the muted text colour. Without a tone the text has the default colour. */
  tone?: Tone;
  align?: 'center' | 'right';
};

export function Text({ variant = 'body', tone, align, style, ...textProps }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].text : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}
