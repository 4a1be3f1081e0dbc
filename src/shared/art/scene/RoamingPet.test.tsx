import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle } from 'react-native-reanimated';

import { MOTION_PROFILES } from '../pet/motionProfiles';
import { RoamingPet } from './RoamingPet';

// The default for tests is reduced motion, under which nothing animates.
jest.mock('../motion/useIsMotionEnabled', () => ({ useIsMotionEnabled: () => true }));
jest.useFakeTimers();

test('hops after a rest', () => {
  const { restMs, hopMs } = MOTION_PROFILES.energetic.roaming;
  render(<RoamingPet species="shiba" size={150} personality="energetic" />);
  act(() => jest.advanceTimersByTime(restMs + hopMs / 2));
  const [, petView] = screen.root.findAllByType('View');
  const { translateY } = Object.assign({}, ...getAnimatedStyle(petView).transform);
  expect(translateY).toBeLessThan(-1);
});

test('does not render again while it idles and roams', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="pet" onRender={onRender}>
      <RoamingPet species="shiba" size={150} personality="energetic" />
    </Profiler>,
  );
  onRender.mockClear();
  act(() => jest.advanceTimersByTime(5000));
  expect(onRender).not.toHaveBeenCalled();
});

test('is a labelled button when it has onPress', () => {
  const onPress = jest.fn();
  render(<RoamingPet species="cat" size={150} onPress={onPress} accessibilityLabel="Mochi" />);
  fireEvent.press(screen.getByRole('button', { name: 'Mochi' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});
