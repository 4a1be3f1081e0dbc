import { act, renderHook } from '@testing-library/react-native';

import { useRoamingPosition } from './useRoamingPosition';

jest.useFakeTimers();

const ROAMING = { route: [2, 0], restMs: 1000, hopMs: 400, hopHeight: 8 };

const renderPosition = (initialProps: boolean) =>
  renderHook((isRoaming: boolean) => useRoamingPosition(ROAMING, isRoaming), { initialProps });
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

test('stays in the centre while isRoaming is false', () => {
  const { result } = renderPosition(false);
  advanceTime(2300);
  expect(result.current.get()).toBe(0);
});

test('rests at the first stop of the route', () => {
  const { result } = renderPosition(true);
  advanceTime(2300);
  expect(result.current.get()).toBe(2);
});

test('lands on the nearest whole hop when stopped in the air', () => {
  const { result, rerender } = renderPosition(true);
  advanceTime(1340);
  rerender(false);
  advanceTime(2000);
  expect(result.current.get()).toBe(1);
});
