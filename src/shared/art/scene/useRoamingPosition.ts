import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { MotionProfile } from '../pet/motionProfiles';

/** The pet's distance from the centre, in hops. At a whole number it stands on the ground. */
export function useRoamingPosition(
  { route, restMs, hopMs }: MotionProfile['roaming'],
  isRoaming: boolean,
): SharedValue<number> {
  const position = useSharedValue(0);

  useEffect(() => {
    const createMove = (from: number, to: number): number =>
      withTiming(to, { duration: Math.abs(to - from) * hopMs, easing: Easing.linear });
    const current = position.get();

    if (isRoaming) {
      const moves = route.map((stop, index) =>
        withDelay(restMs, createMove(route[index - 1] ?? 0, stop)),
      );
      // A repetition restarts from its first value, so the pet returns to the centre first.
      position.set(withSequence(createMove(current, 0), withRepeat(withSequence(...moves), -1)));
    } else {
      position.set(createMove(current, Math.round(current)));
    }
    return () => cancelAnimation(position);
  }, [hopMs, isRoaming, position, restMs, route]);

  return position;
}
