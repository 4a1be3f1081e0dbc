import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 20;
const MIN_SWIPE_DISTANCE = 48;

type Props = { onSwipe: (monthCount: -1 | 1) => void; children: ReactNode };

/** A swipe to the right goes to the previous month. A vertical drag still scrolls the screen. */
export function MonthSwipe({ onSwipe, children }: Props): ReactNode {
  const gesture = Gesture.Pan()
    .withTestId('month-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onSwipe(translationX > 0 ? -1 : 1);
    });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
