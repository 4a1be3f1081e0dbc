import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test('reads the when-in-use permission', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect(await location.getPermission()).toBe('undetermined');
});

test('returns the answer to the when-in-use prompt', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await location.requestPermission()).toBe('denied');
});

test.each([
  ['android', 'granted', 'undetermined'],
  ['android', 'denied', 'denied'],
  ['ios', 'granted', 'denied'],
])('on %s, a denial after the answer %s reads as %s', async (platform, answer, expectedStatus) => {
  jest.replaceProperty(Platform, 'OS', platform);
  requestForegroundPermissionsAsync.mockResolvedValue({ status: answer });
  await location.requestPermission();
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await location.getPermission()).toBe(expectedStatus);
});

test('returns the position with its accuracy', async () => {
  const coords = { latitude: 37.5, longitude: 127, accuracy: 12, altitude: 40 };
  getCurrentPositionAsync.mockResolvedValue({ coords });
  expect(await location.getPosition()).toEqual({
    latitude: 37.5,
    longitude: 127,
    accuracyMeters: 12,
  });
});

test('rejects when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled.'));
  await expect(location.getPosition()).rejects.toThrow('disabled');
});

test('rejects when the fix times out', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const position = location.getPosition();
  jest.runOnlyPendingTimers();
  await expect(position).rejects.toThrow('timed out');
});
