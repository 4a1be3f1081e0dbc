import { getPactType } from '@/features/pact-types/pactTypes';
import type { CheckIn, CheckInSummary, Day, Habit } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';

const MIN_SHOWN_RUN_LENGTH = 3;

/** Only a pact with a place distinguishes a manual check-in from one that location confirmed. */
export function isManualArrival(habit: Habit, checkIn: CheckInSummary): boolean {
  return 'allowManualArrival' in habit && checkIn.source === 'manual';
}

/** The time on the device's clock, marked as such when the member's zone is another one. */
export function formatCheckInTime(checkIn: CheckInSummary, isOtherTimeZone: boolean): string {
  const time = formatTime(checkIn.checkedInAt);
  return isOtherTimeZone ? t('feed.yourTime', { time }) : time;
}

/** Counts the consecutive kept days that end on `date`. A day off neither adds nor breaks. */
export function countDaysRunning(days: readonly Day[], date: string): number {
  if (!days.some((day) => day.date === date)) return 0;
  return days
    .filter((day) => day.date <= date && day.status !== 'off')
    .reduce((dayCount, day) => (day.status === 'kept' ? dayCount + 1 : 0), 0);
}

/** "6:21 · 45 min · 9 days running". `days` are the member's, in the latest round. */
export function getEntryCaption(
  habit: Habit,
  checkIn: CheckIn,
  days: readonly Day[],
  deviceTimeZone: string,
): string {
  const memberDay = days.find(({ date }) => date === checkIn.date) ?? days[0];
  const dayCount = countDaysRunning(days, checkIn.date);
  return [
    formatCheckInTime(checkIn, memberDay !== undefined && memberDay.timeZone !== deviceTimeZone),
    getPactType(habit.type).describeCheckIn?.(checkIn),
    dayCount >= MIN_SHOWN_RUN_LENGTH && t('feed.daysRunning', { dayCount }),
  ]
    .filter(Boolean)
    .join(' · ');
}
