import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['selection', selectionAsync, []],
  ['stamp', impactAsync, ['heavy']],
  ['success', notificationAsync, ['success']],
])('plays the native feedback for %s', (effect, playFeedback, expectedArguments) => {
  haptics.playEffect(effect);
  expect(playFeedback).toHaveBeenCalledWith(...expectedArguments);
});
