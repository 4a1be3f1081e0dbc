import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { artColors } from '@/shared/art/artColors';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';

/** Covers its parent with the two translucent circles behind the sign-in screen. */
export function BackdropCircles(): ReactNode {
  const opacity = useTheme().mode === 'dark' ? 0.45 : 1;
  return (
    <View aria-hidden style={[styles.backdrop, { opacity }]}>
      <View style={[styles.circle, styles.topRight]} />
      <View style={[styles.circle, styles.left]} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: radius.full },
  topRight: { width: 280, top: -40, right: -90, backgroundColor: artColors.brand, opacity: 0.1 },
  left: { width: 180, top: '36%', left: -70, backgroundColor: artColors.gold, opacity: 0.2 },
});
