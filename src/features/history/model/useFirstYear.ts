import { moodStore } from '@/features/mood/model/moodStore';

import { getYear } from './calendarDates';

/** The earliest year to look back on: `firstRoundYear`, or that of an earlier mood. */
export function useFirstYear(firstRoundYear: number): number {
  return Math.min(firstRoundYear, ...Object.keys(moodStore.useValue()).map(getYear));
}
