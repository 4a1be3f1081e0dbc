import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';

type Props = { style?: StyleProp<ViewStyle> };

export function UnreadDot({ style }: Props): ReactNode {
  const backgroundColor = useTheme().tones.brand.graphic;
  return <View style={[styles.dot, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: radius.full, pointerEvents: 'none' },
});
