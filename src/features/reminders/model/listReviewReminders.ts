import { DAYS_PER_WEEK, getWeekStart, shiftDate } from '@/features/history/model/calendarDates';
import { getLatestReviewWeek, getReviewTime } from '@/features/history/model/reviewSchedule';
import { t } from '@/shared/i18n/i18n';

import type { Reminder, ReminderInput } from './Reminder';

/** Later weeks are scheduled when the app next runs, so an unused app stops reminding. */
const UPCOMING_WEEK_OFFSETS = [1, 2];

/** Home has its own banner for a ready review, so the reminder expires as it fires. */
function createReminder(weekStart: string): Reminder {
  const fireAt = getReviewTime(weekStart);
  return {
    id: `week-review:${weekStart}`,
    title: t('weekReview.ready'),
    body: t('weekReview.reminderBody'),
    target: { type: 'route', href: `/week/${weekStart}` },
    fireAt,
    isTimeSensitive: false,
    expiresAt: fireAt,
  };
}

/** One reminder for each upcoming review whose week has a pact day or a mood. */
export function listReviewReminders({ pacts, moodEntries }: ReminderInput, now: Date): Reminder[] {
  const pactDates = pacts
    .flatMap(({ round }) => round?.days ?? [])
    .filter(({ status }) => status !== 'off')
    .map(({ date }) => date);
  const latestWeek = getLatestReviewWeek(now);
  const activeWeeks = [...pactDates, ...Object.keys(moodEntries)]
    .filter((date) => date > latestWeek)
    .map(getWeekStart);
  return UPCOMING_WEEK_OFFSETS.map((offset) => shiftDate(latestWeek, offset * DAYS_PER_WEEK))
    .filter((weekStart) => activeWeeks.includes(weekStart))
    .map(createReminder);
}
