import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ZoomableView } from './ZoomableView';

const onSwipeAway = jest.fn();

/** Moves from the `start` values to the `end` values, and waits for the animation that follows. */
async function performGesture(testId, start = {}, end = {}) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end },
  ]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

const doubleTap = () => performGesture('double-tap');
const pinchTo = (scale) => performGesture('pinch', { scale: 1 }, { scale });
const dragBy = (translationX, translationY) =>
  performGesture('pan', { translationX: 0, translationY: 0 }, { translationX, translationY });

function getTransform() {
  return Object.assign({}, ...getAnimatedStyle(screen.getByTestId('zoomable-content')).transform);
}

beforeEach(() => {
  jest.useFakeTimers();
  render(<ZoomableView onSwipeAway={onSwipeAway} />, { wrapper: GestureHandlerRootView });
});

test('a double tap zooms in', async () => {
  await doubleTap();
  expect(getTransform().scale).toBe(2.5);
});

test('a second double tap zooms out', async () => {
  await doubleTap();
  await doubleTap();
  expect(getTransform().scale).toBe(1);
});

test.each([
  [0.5, 1],
  [2, 2],
  [9, 4],
])('a pinch to %d settles at the scale %d', async (scale, expectedScale) => {
  await pinchTo(scale);
  expect(getTransform().scale).toBe(expectedScale);
});

test('a drag stops at the edge of the zoomed content', async () => {
  await pinchTo(2);
  await dragBy(5000, 0);
  expect(getTransform().translateX).toBe(Dimensions.get('window').width / 2);
});

test('a long vertical swipe dismisses', async () => {
  await dragBy(0, 200);
  expect(onSwipeAway).toHaveBeenCalled();
});

test('a short swipe returns to the centre', async () => {
  await dragBy(0, 60);
  expect(getTransform().translateY).toBeCloseTo(0);
});

test('a swipe on zoomed content does not dismiss', async () => {
  await doubleTap();
  await dragBy(0, 200);
  expect(onSwipeAway).not.toHaveBeenCalled();
});
