import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { RoamingPet } from './RoamingPet';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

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
