import { useEffect, useRef } from 'react';
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

type Options = {
  isStarted: boolean;
  durationMs: number;
  /** A change of this value restarts a started timeline. */
  restartKey?: string | number;
  onFinished?: () => void;
};

/**
 * Progress of an animation that plays once: 0 until `isStarted`, then linear up to 1.
 * Under reduced motion it finishes at once.
 */
export function useTimeline({
  isStarted,
  durationMs,
  restartKey,
  onFinished,
}: Options): SharedValue<number> {
  const duration = useReducedMotion() ? 0 : durationMs;
  const progress = useSharedValue(0);
  const onFinishedRef = useRef(onFinished);

  useEffect(() => {
    onFinishedRef.current = onFinished;
  }, [onFinished]);

  useEffect(() => {
    progress.set(0);
    if (!isStarted) return;
    progress.set(withTiming(1, { duration, easing: Easing.linear }));
    const timeoutId = setTimeout(() => onFinishedRef.current?.(), duration);
    return () => clearTimeout(timeoutId);
  }, [duration, isStarted, progress, restartKey]);

  return progress;
}
