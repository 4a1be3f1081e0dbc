import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createTrack, sampleTrack } from '@/shared/art/motion/keyframes';
import { useTimeline } from '@/shared/art/motion/useTimeline';

const DURATION_MS = 700;
const OPACITY = createTrack([0, 1], 0, 0.3);
const SCALE = createTrack([0.5, 1.05, 1]);
const DEGREES = createTrack([-10, 2, 0]);

type Props = { children: ReactNode };

/** Scales and rotates `children` into place once, on mount. */
export function PopIn({ children }: Props): ReactNode {
  const progress = useTimeline({ isStarted: true, durationMs: DURATION_MS });
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: sampleTrack(OPACITY, progress.get(), 1),
    transform: [
      { scale: sampleTrack(SCALE, progress.get(), 1) },
      { rotate: `${sampleTrack(DEGREES, progress.get(), 0).toFixed(2)}deg` },
    ],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
