import AsyncStorage from '@react-native-async-storage/async-storage';

import { createUserStore } from './createUserStore';

const store = createUserStore('notes', []);

test('reads a value of format version 1', async () => {
  await AsyncStorage.setItem('pawpact.user-1.notes', '{"version":1,"value":["a"]}');
  await store.loadUser('user-1');
  expect(store.getValue()).toEqual(['a']);
});

test('keeps each user’s value apart', async () => {
  await store.loadUser('user-1');
  await store.updateValue(() => ['a']);
  await store.loadUser('user-2');
  expect(store.getValue()).toEqual([]);
});

test('refuses a write without a user', async () => {
  store.unloadUser();
  await expect(store.updateValue(() => ['a'])).rejects.toThrow('no user loaded');
});

test('backs up an unreadable value', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.setItem('pawpact.user-1.notes', '{"broken');
  await store.loadUser('user-1');
  expect(await AsyncStorage.getItem('pawpact.user-1.notes.backup')).toBe('{"broken');
});

test.each(['{}', '{"version":1,"value":null}', '{"version":1,"value":{}}'])(
  'starts empty when a list was stored as %s',
  async (text) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await AsyncStorage.setItem('pawpact.user-1.notes', text);
    await store.loadUser('user-1');
    expect(store.getValue()).toEqual([]);
  },
);
