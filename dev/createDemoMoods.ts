import { format, isWeekend, subDays } from 'date-fns';

import type { MoodEntries } from '@/features/mood/model/moodStore';
import type { MoodTag } from '@/features/mood/model/moodTags';
import type { Mood } from '@/shared/art/moodColors';

const HISTORY_DAY_COUNT = 90;

type DemoDay = [Mood, ...MoodTag[]] | null;

/** The lengths share no factor with 7, so that no two consecutive weeks look the same. */
const WORKDAYS: DemoDay[] = [
  [1, 'stress', 'poorSleep'],
  [3, 'work'],
  [4, 'work', 'goodSleep'],
  [4, 'study'],
  [5, 'friends', 'exercise'],
  [4, 'goodSleep'],
  null,
  [2, 'work', 'poorSleep'],
  [4, 'family'],
  [4, 'exercise'],
  [5, 'exercise', 'goodSleep'],
  [4, 'work'],
  [4, 'food'],
];
const WEEKEND_DAYS: DemoDay[] = [
  [5, 'friends', 'outdoors'],
  [4, 'rest'],
  [5, 'family', 'food'],
  [3],
  [4, 'hobby', 'goodSleep'],
];

/** A repeatable mood history that ends on the day before `now`. */
export function createDemoMoods(now: Date): MoodEntries {
  const entries: MoodEntries = {};
  for (let daysAgo = 1; daysAgo <= HISTORY_DAY_COUNT; daysAgo++) {
    const day = subDays(now, daysAgo);
    const cycle = isWeekend(day) ? WEEKEND_DAYS : WORKDAYS;
    const demoDay = cycle[daysAgo % cycle.length];
    if (!demoDay) continue;
    const [mood, ...tags] = demoDay;
    const date = format(day, 'yyyy-MM-dd');
    entries[date] = { date, mood, tags, updatedAt: day.toISOString() };
  }
  return entries;
}
