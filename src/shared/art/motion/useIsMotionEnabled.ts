import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';

/** Whether repeating animations may run: the screen is focused and motion is not reduced. */
export function useIsMotionEnabled(): boolean {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return isFocused && !isMotionReduced;
}
