import type { Mood } from '@/shared/art/moodColors';

import { MOODS } from './moodScale';
import type { MoodEntries, MoodEntry } from './moodStore';
import { MOOD_TAGS, type MoodTag } from './moodTags';

const MAX_TOP_TAG_COUNT = 3;

export type MoodSummary = {
  /** All five moods, from the lowest. */
  counts: { mood: Mood; dayCount: number }[];
  /** The most frequent mood, or null when several tie. */
  commonMood: Mood | null;
  /** Most frequent first. */
  topTags: MoodTag[];
};

/** In date order. Both bounds are inclusive. */
export function listMoodEntries(entries: MoodEntries, from: string, to: string): MoodEntry[] {
  return Object.keys(entries)
    .filter((date) => from <= date && date <= to)
    .sort()
    .flatMap((date) => entries[date] ?? []);
}

/** Returns null without entries. */
export function summarizeMoods(entries: readonly MoodEntry[]): MoodSummary | null {
  if (entries.length === 0) return null;
  const counts = MOODS.map((mood) => ({
    mood,
    dayCount: entries.filter((entry) => entry.mood === mood).length,
  }));
  const maxDayCount = Math.max(...counts.map(({ dayCount }) => dayCount));
  const [topCount, tiedCount] = counts.filter(({ dayCount }) => dayCount === maxDayCount);
  const commonMood = topCount && !tiedCount ? topCount.mood : null;
  const countTag = (tag: MoodTag): number =>
    entries.filter(({ tags }) => tags.includes(tag)).length;
  const topTags = MOOD_TAGS.filter((tag) => countTag(tag) > 0)
    .sort((first, second) => countTag(second) - countTag(first))
    .slice(0, MAX_TOP_TAG_COUNT);
  return { counts, commonMood, topTags };
}
