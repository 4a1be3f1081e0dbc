import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

type Props = { value: number; maxValue: number; label: string; tone?: Tone; height?: number };

export function ProgressBar({
  value,
  maxValue,
  label,
  tone = 'brand',
  height = 6,
}: Props): ReactNode {
  const { colors, tones } = useTheme();
  const percent = maxValue > 0 ? Math.min(100, (value / maxValue) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.rounded, { height, backgroundColor: colors.mutedFill }]}
    >
      <View
        style={[
          styles.rounded,
          { height, width: `${percent}%`, backgroundColor: tones[tone].graphic },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.full },
});
