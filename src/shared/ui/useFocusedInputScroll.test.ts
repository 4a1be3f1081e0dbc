import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Lays a scroll view out at each of `heights`, and returns its `scrollTo`. */
function resizeScrollView({ inputTop, heights }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 288, 52),
  });
  const { ref, onLayout } = renderHook(useFocusedInputScroll).result.current;
  ref.current = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
  heights.forEach((height) => onLayout({ nativeEvent: { layout: { height } } }));
  return ref.current.scrollTo;
}

test('scrolls to an input that the keyboard covers', () => {
  expect(resizeScrollView({ inputTop: 500, heights: [700, 400] })).toHaveBeenCalledWith({ y: 192 });
});

test('does not scroll to an input above the keyboard', () => {
  expect(resizeScrollView({ inputTop: 100, heights: [700, 400] })).not.toHaveBeenCalled();
});

test('does not scroll when the keyboard hides', () => {
  expect(resizeScrollView({ inputTop: 900, heights: [400, 700] })).not.toHaveBeenCalled();
});
