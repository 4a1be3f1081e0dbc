import { addDays } from 'date-fns/addDays';

import { DAYS_PER_WEEK, getWeekStart, shiftDate } from '@/features/history/model/calendarDates';
import { getLatestReviewWeek, getReviewTime } from '@/features/history/model/reviewSchedule';
import { t } from '@/shared/i18n/i18n';

import type { Reminder, ReminderInput } from './Reminder';

/**
 * The latest review and the next two. Later weeks are scheduled when the app next runs, so an unused
 * app stops reminding.
 */
const WEEK_OFFSETS = [0, 1, 2];

/** The notification stays for a day, because a sync removes an expired one from the tray. */
function createReminder(weekStart: string): Reminder {
  const fireAt = getReviewTime(weekStart);
  return {
    id: `week-review:${weekStart}`,
    title: t('weekReview.ready'),
    body: t('weekReview.reminderBody'),
    target: { type: 'route', href: `/week/${weekStart}` },
    fireAt,
    isTimeSensitive: false,
    expiresAt: addDays(fireAt, 1),
  };
}

/** One reminder for each review whose week has a pact day or a mood. */
export function listReviewReminders({ pacts, moodEntries }: ReminderInput, now: Date): Reminder[] {
  const pactDates = pacts
    .flatMap(({ round }) => round?.days ?? [])
    .filter(({ status }) => status !== 'off')
    .map(({ date }) => date);
  const latestWeek = getLatestReviewWeek(now);
  const activeWeeks = [...pactDates, ...Object.keys(moodEntries)]
    .filter((date) => date >= latestWeek)
    .map(getWeekStart);
  return WEEK_OFFSETS.map((offset) => shiftDate(latestWeek, offset * DAYS_PER_WEEK))
    .filter((weekStart) => activeWeeks.includes(weekStart))
    .map(createReminder);
}
