import AsyncStorage from '@react-native-async-storage/async-storage';

import { clearMood, moodStore } from '@/features/mood/model/moodStore';
import { userStores } from '@/shell/userStores';
import { NOW } from '@test/builders';
import { createFakeSecureStorage } from '@test/fakeAdapters';
import FIXTURE from '@test/fixtures/export-v1.json';
import { buildMoodEntries } from '@test/storedMoods';

import { readDeviceData } from './deviceDataKinds';
import { parseExportFile } from './exportFile';
import { importDeviceData } from './importDeviceData';

const { deviceData } = parseExportFile(JSON.stringify(FIXTURE));
const setStoredItem = jest.mocked(AsyncStorage.setItem).getMockImplementation();
let context;

const loadStores = () => Promise.all(userStores.map((store) => store.loadUser('user-1')));

async function readEntriesByKind() {
  const data = await readDeviceData(context);
  return Object.fromEntries(data.map(({ kind, entries }) => [kind.name, entries]));
}

/** Counts the writes to both storages from 0. */
function failWrites(shouldFail) {
  let writeIndex = 0;
  const guardWrite = (write) => (key, value) =>
    shouldFail(writeIndex++) ? Promise.reject(new Error('The disk is full.')) : write(key, value);
  jest.mocked(AsyncStorage.setItem).mockImplementation(guardWrite(setStoredItem));
  context.secureStorage.setItem = guardWrite(context.secureStorage.setItem);
}

beforeEach(async () => {
  jest.mocked(AsyncStorage.setItem).mockImplementation(setStoredItem);
  context = { userId: 'user-1', secureStorage: createFakeSecureStorage() };
  await loadStores();
});

test('the version 1 fixture imports whole and survives a restart', async () => {
  await importDeviceData(context, deviceData);
  await loadStores();
  expect(await readEntriesByKind()).toEqual(FIXTURE.device);
});

test('a mood changed after the export stays', async () => {
  await moodStore.updateValue(() => buildMoodEntries({ date: '2027-01-17', mood: 1 }));
  await importDeviceData(context, deviceData);
  expect(moodStore.getValue()['2027-01-17'].mood).toBe(1);
});

test('a mood cleared after the export stays cleared', async () => {
  await importDeviceData(context, deviceData);
  clearMood('2027-01-17', new Date(NOW));
  await importDeviceData(context, deviceData);
  expect(Object.keys(moodStore.getValue())).toEqual(['2027-01-16', '2027-01-18']);
});

test.each([0, 1, 2, 3, 4, 5, 6])('a failure of write %i changes nothing', async (failingIndex) => {
  await moodStore.updateValue(() => buildMoodEntries({ mood: 1 }));
  const expectedEntries = await readEntriesByKind();
  failWrites((index) => index === failingIndex);

  await expect(importDeviceData(context, deviceData)).rejects.toThrow('saveFailed');

  expect(await readEntriesByKind()).toEqual(expectedEntries);
  await loadStores();
  expect(await readEntriesByKind()).toEqual(expectedEntries);
});

test('a storage that refuses every write is reported as unchanged', async () => {
  failWrites(() => true);
  await expect(importDeviceData(context, deviceData)).rejects.toThrow('saveFailed');
});

test('a failed rollback is reported as such', async () => {
  failWrites((index) => index > 0);
  await expect(importDeviceData(context, deviceData)).rejects.toThrow('rollbackFailed');
});
