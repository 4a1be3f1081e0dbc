import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { KeyframeLayer } from './KeyframeLayer';
import type { Keyframes } from './keyframes';
import { useIsMotionEnabled } from './useIsMotionEnabled';

/** Repeating keyframes. Progress 0 is the pose shown while motion is disabled. */
export type Loop = Keyframes & { durationMs: number };

type Props = { size: number; loop: Loop; isPaused?: boolean; children: ReactNode };

export function LoopLayer({ size, loop, isPaused = false, children }: Props): ReactElement {
  const isRunning = useIsMotionEnabled() && !isPaused;
  const progress = useSharedValue(0);
  const { durationMs } = loop;

  useEffect(() => {
    progress.set(0);
    if (!isRunning) return;
    progress.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [durationMs, isRunning, progress]);

  return (
    <KeyframeLayer size={size} progress={progress} keyframes={loop}>
      {children}
    </KeyframeLayer>
  );
}
