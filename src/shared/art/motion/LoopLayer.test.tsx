import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { createTrack } from './keyframes';
import { LoopLayer } from './LoopLayer';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.useFakeTimers();

const LOOP = { durationMs: 1000, opacity: createTrack([1, 0, 1]) };

function getOpacityAtHalfCycle({ isFocused = true, isMotionReduced = false }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  render(
    <LoopLayer size={200} loop={LOOP}>
      {null}
    </LoopLayer>,
  );
  act(() => jest.advanceTimersByTime(LOOP.durationMs / 2));
  return getAnimatedStyle(screen.root).opacity;
}

test('animates on a focused screen', () => {
  expect(getOpacityAtHalfCycle({})).toBeLessThan(0.1);
});

test('keeps its first pose on a screen that is not focused', () => {
  expect(getOpacityAtHalfCycle({ isFocused: false })).toBe(1);
});

test('keeps its first pose under reduced motion', () => {
  expect(getOpacityAtHalfCycle({ isMotionReduced: true })).toBe(1);
});
