import { act, renderHook } from '@testing-library/react-native';

import { REACTION_MS, useReaction } from './useReaction';

jest.useFakeTimers();

const renderReaction = () => renderHook(useReaction, { initialProps: 0 });
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

test('does not react on mount', () => {
  expect(renderReaction().result.current.isReacting).toBe(false);
});

test('reacts when reactionKey changes', () => {
  const { result, rerender } = renderReaction();
  rerender(1);
  expect(result.current.isReacting).toBe(true);
});

test('stops reacting after REACTION_MS', () => {
  const { result, rerender } = renderReaction();
  rerender(1);
  advanceTime(REACTION_MS);
  expect(result.current.isReacting).toBe(false);
});

test('a second change restarts the reaction', () => {
  const { result, rerender } = renderReaction();
  rerender(1);
  advanceTime(REACTION_MS - 1);
  rerender(2);
  advanceTime(REACTION_MS - 1);
  expect(result.current.isReacting).toBe(true);
});
