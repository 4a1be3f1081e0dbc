import type { Mood } from '@/shared/art/moodColors';
import { t } from '@/shared/i18n/i18n';

export const MOODS: readonly Mood[] = [1, 2, 3, 4, 5];
export const MAX_MOOD: Mood = 5;

/** The mood nearest to `averageMood`, which is an average of moods. */
export function roundMood(averageMood: number): Mood {
  return Math.round(averageMood) as Mood;
}

export function getMoodName(mood: Mood): string {
  return t(`mood.levels.${mood}`);
}
