import { AppState } from 'react-native';

import { clock } from './clock';

function changeAppState(state) {
  AppState.addEventListener.mock.calls.forEach(([, handler]) => handler(state));
}

test('notifies when the app returns to the foreground', () => {
  const listener = jest.fn();
  clock.subscribe(listener);
  changeAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not notify when the app enters the background', () => {
  const listener = jest.fn();
  clock.subscribe(listener);
  changeAppState('background');
  expect(listener).not.toHaveBeenCalled();
});
