import { act, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { HATCH_MS, HatchingEgg } from './HatchingEgg';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.useFakeTimers();

const onHatched = jest.fn();
const createEgg = (props = {}) => (
  <HatchingEgg species="shiba" size={200} isHatching onHatched={onHatched} {...props} />
);
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

test('does not call onHatched while isHatching is false', () => {
  render(createEgg({ isHatching: false }));
  advanceTime(HATCH_MS);
  expect(onHatched).not.toHaveBeenCalled();
});

test('calls onHatched when the animation ends, and not before', () => {
  render(createEgg());
  advanceTime(HATCH_MS - 1);
  expect(onHatched).not.toHaveBeenCalled();
  advanceTime(1);
  expect(onHatched).toHaveBeenCalledTimes(1);
});

test('calls onHatched at once under reduced motion', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  render(createEgg());
  advanceTime(0);
  expect(onHatched).toHaveBeenCalledTimes(1);
});

test('a new onHatched callback does not restart the animation', () => {
  render(createEgg({ onHatched: jest.fn() }));
  advanceTime(HATCH_MS / 2);
  screen.rerender(createEgg());
  advanceTime(HATCH_MS / 2);
  expect(onHatched).toHaveBeenCalledTimes(1);
});

test('does not call onHatched after unmounting', () => {
  render(createEgg());
  screen.unmount();
  advanceTime(HATCH_MS);
  expect(onHatched).not.toHaveBeenCalled();
});
