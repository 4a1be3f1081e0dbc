import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CANVAS_SIZE } from '../Canvas';
import { type Keyframes, sampleTrack } from './keyframes';

type Props = {
  /** Points that `CANVAS_SIZE` canvas units span. */
  size: number;
  progress: SharedValue<number>;
  keyframes: Keyframes;
  children: ReactNode;
};

/** Covers its parent and transforms `children` on the UI thread, so no SVG is redrawn. */
export function KeyframeLayer({ size, progress, keyframes, children }: Props): ReactElement {
  const pointsPerUnit = size / CANVAS_SIZE;
  const transformOrigin = keyframes.origin
    ? [...keyframes.origin.map((value) => value * pointsPerUnit), 0]
    : 'center';
  const animatedStyle = useAnimatedStyle(() => {
    const value = progress.get();
    return {
      opacity: sampleTrack(keyframes.opacity, value, 1),
      transform: [
        { translateX: sampleTrack(keyframes.translateX, value, 0) * pointsPerUnit },
        { translateY: sampleTrack(keyframes.translateY, value, 0) * pointsPerUnit },
        { rotate: `${sampleTrack(keyframes.rotate, value, 0).toFixed(2)}deg` },
        { scale: sampleTrack(keyframes.scale, value, 1) },
        { scaleY: sampleTrack(keyframes.scaleY, value, 1) },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transformOrigin }, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
