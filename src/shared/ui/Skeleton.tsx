import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

type Props = { height: number; width?: DimensionValue; borderRadius?: number };

/** One pulsing block of a loading state. */
export function Skeleton({ height, width, borderRadius = radius.lg }: Props): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ height, width, borderRadius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
