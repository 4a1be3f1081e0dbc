import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

test('returns a stored value', async () => {
  await secureStorage.setItem('session', 'token');
  expect(await secureStorage.getItem('session')).toBe('token');
});

test('returns null for a removed value', async () => {
  await secureStorage.setItem('session', 'token');
  await secureStorage.removeItem('session');
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('binds values to this device', async () => {
  await secureStorage.setItem('session', 'token');
  expect(setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'this-device-only' });
});
