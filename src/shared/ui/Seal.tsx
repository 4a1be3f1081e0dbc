import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

type Props = {
  emoji: string;
  size: number;
  /** Draws a grey disc without the ring, for a seal that is not selected. */
  isMuted?: boolean;
};

const DOUBLE_RING_MIN_SIZE = 80;

export function Seal({ emoji, size, isMuted }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const hasDoubleRing = size >= DOUBLE_RING_MIN_SIZE;
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, borderWidth: hasDoubleRing ? 3 : 1.5 },
        isMuted
          ? { backgroundColor: colors.mutedFill, borderColor: colors.mutedFill }
          : { backgroundColor: tones.brand.fill, borderColor: tones.brand.graphic },
      ]}
    >
      {hasDoubleRing && <View style={[styles.innerRing, { borderColor: tones.brand.graphic }]} />}
      <Text allowFontScaling={false} style={{ fontSize: size * 0.48, color: colors.text }}>
        {emoji}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  innerRing: {
    position: 'absolute',
    inset: 4,
    borderRadius: radius.full,
    borderWidth: 1.5,
    opacity: 0.45,
  },
});
