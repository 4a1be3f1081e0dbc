import { act, renderHook } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { useHasBeenInForeground } from './useHasBeenInForeground';

function renderInState(state: AppStateStatus) {
  AppState.currentState = state;
  return renderHook(useHasBeenInForeground).result;
}

function changeState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, notify]) => notify(state)),
  );
}

test('is false after a start in the background', () => {
  expect(renderInState('background').current).toBe(false);
});

test('becomes true when the user opens the app', () => {
  const result = renderInState('background');
  changeState('active');
  expect(result.current).toBe(true);
});

test('stays true when the user leaves the app', () => {
  const result = renderInState('active');
  changeState('background');
  expect(result.current).toBe(true);
});
