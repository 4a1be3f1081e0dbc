import { useMemo } from 'react';

import { moodStore } from '@/features/mood/model/moodStore';

import { buildWeekReview, type WeekReview } from './buildWeekReview';
import { useDaysAroundWeek } from './historyQueries';

/** Returns null until the week's days have loaded. */
export function useWeekReview(weekStart: string): WeekReview | null {
  const days = useDaysAroundWeek(weekStart).data;
  const moodEntries = moodStore.useValue();
  return useMemo(
    () => (days ? buildWeekReview(weekStart, days, moodEntries) : null),
    [weekStart, days, moodEntries],
  );
}
