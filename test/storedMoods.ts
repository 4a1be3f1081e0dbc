import AsyncStorage from '@react-native-async-storage/async-storage';

import type { MoodEntries, MoodEntry } from '@/features/mood/model/moodStore';
import { getUserStorageKey } from '@/shared/storage/userStorageKeys';

import { NOW, TODAY } from './builders';

const STORAGE_KEY = getUserStorageKey('user-1', 'moods');

export function buildMoodEntry(overrides: Partial<MoodEntry> = {}): MoodEntry {
  return { date: TODAY, mood: 4, tags: [], updatedAt: NOW, ...overrides };
}

export function buildMoodEntries(...entries: Partial<MoodEntry>[]): MoodEntries {
  return Object.fromEntries(entries.map(buildMoodEntry).map((entry) => [entry.date, entry]));
}

/** Call before `renderApp`. */
export function storeMoods(...entries: Partial<MoodEntry>[]): Promise<void> {
  const value = buildMoodEntries(...entries);
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ version: 1, value }));
}

export async function readStoredMoods(): Promise<MoodEntries> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  return text === null ? {} : JSON.parse(text).value;
}
