import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

type Props = ViewProps & {
  /** Fills the card with the tone instead of outlining it. */
  tone?: Tone;
  /** Removes the padding and the gap, for rows that bring their own. */
  isFlush?: boolean;
};

export function Card({ tone, isFlush, style, ...viewProps }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].fill : colors.surface;
  const borderColor = tone ? backgroundColor : colors.border;
  return (
    <View
      style={[styles.card, !isFlush && styles.padded, { backgroundColor, borderColor }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
});
