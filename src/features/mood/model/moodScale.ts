import type { Mood } from '@/shared/art/moodColors';
import { t } from '@/shared/i18n/i18n';

export const MOODS: readonly Mood[] = [1, 2, 3, 4, 5];

export function getMoodName(mood: Mood): string {
  return t(`mood.levels.${mood}`);
}
