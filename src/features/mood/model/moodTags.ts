import { t } from '@/shared/i18n/i18n';
import type { IconName } from '@/shared/ui/Icon';

/** The keys are stored on the device, so renaming one needs a migration. */
export const MOOD_TAG_ICONS = {
  work: 'briefcase-outline',
  study: 'book-outline',
  family: 'home-outline',
  friends: 'people-outline',
  love: 'heart-outline',
  exercise: 'barbell-outline',
  outdoors: 'leaf-outline',
  food: 'restaurant-outline',
  hobby: 'color-palette-outline',
  travel: 'airplane-outline',
  rest: 'cafe-outline',
  goodSleep: 'moon-outline',
  poorSleep: 'cloudy-night-outline',
  stress: 'thunderstorm-outline',
  unwell: 'thermometer-outline',
} as const satisfies Record<string, IconName>;

export type MoodTag = keyof typeof MOOD_TAG_ICONS;

export const MOOD_TAGS = Object.keys(MOOD_TAG_ICONS) as MoodTag[];

export function getMoodTagName(tag: MoodTag): string {
  return t(`mood.tags.${tag}`);
}

/** Adds or removes `tag`. The result is in the order of `MOOD_TAGS`. */
export function toggleMoodTag(tags: readonly MoodTag[], tag: MoodTag): MoodTag[] {
  return MOOD_TAGS.filter((candidate) => tags.includes(candidate) !== (candidate === tag));
}
