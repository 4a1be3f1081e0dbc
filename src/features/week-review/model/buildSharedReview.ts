import type { CalendarDay, CalendarEntry } from '@/features/history/api/historyApi';
import { buildWeekReview, type WeekReview } from '@/features/history/model/buildWeekReview';
import type { MoodEntries } from '@/features/mood/model/moodStore';
import { hasPrivateTitle } from '@/features/share-cards/model/hasPrivateTitle';
import { t } from '@/shared/i18n/i18n';

const NEUTRAL_SEAL = '🐾';

type ShareOptions = { showsMoods: boolean; showsPrivateTitles: boolean };

/** The type's icon and the seal would reveal the habit just as the title does. */
function redactEntry(entry: CalendarEntry): CalendarEntry {
  if (!hasPrivateTitle(entry.pact.habit)) return entry;
  return {
    ...entry,
    pact: { ...entry.pact, title: t('weekReview.share.privateTitle'), habit: { type: 'custom' } },
    checkIn: entry.checkIn && { ...entry.checkIn, seal: NEUTRAL_SEAL },
  };
}

/** Builds the review from only the data that `options` allow, so the card cannot draw the rest. */
export function buildSharedReview(
  weekStart: string,
  days: readonly CalendarDay[],
  moodEntries: MoodEntries,
  { showsMoods, showsPrivateTitles }: ShareOptions,
): WeekReview {
  const sharedDays = showsPrivateTitles
    ? days
    : days.map((day) => ({ ...day, entries: day.entries.map(redactEntry) }));
  return buildWeekReview(weekStart, sharedDays, showsMoods ? moodEntries : {});
}
