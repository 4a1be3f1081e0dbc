import { getPactType } from '@/features/pact-types/pactTypes';
import { getDayIndex } from '@/features/pacts/model/gridRows';
import type { CheckIn, CheckInSummary, Day, Habit, PactDetail } from '@/shared/api/types';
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

/** What the latest round's grid knows about a check-in's day. */
export type EntryContext = { runningDayCount?: number; isOtherTimeZone?: boolean };

/** Counts the consecutive kept days that end at `dayIndex`. A day off neither adds nor breaks. */
export function countDaysRunning(statuses: readonly Day['status'][], dayIndex: number): number {
  if (statuses[dayIndex] === undefined) return 0;
  return statuses
    .slice(0, dayIndex + 1)
    .filter((status) => status !== 'off')
    .reduce((dayCount, status) => (status === 'kept' ? dayCount + 1 : 0), 0);
}

export function getEntryContext(
  { pact: { round }, grid }: PactDetail,
  { userId, date }: CheckIn,
  deviceTimeZone: string,
): EntryContext {
  const row = grid.find(({ person }) => person?.id === userId);
  if (!round || !row) return {};
  const memberDay = row.days.find((day) => day.date === date) ?? row.days[0];
  return {
    runningDayCount: countDaysRunning(row.statuses, getDayIndex(round, date)),
    isOtherTimeZone: memberDay !== undefined && memberDay.timeZone !== deviceTimeZone,
  };
}

/** "6:21 · 45 min · 9 days in a row". */
export function getEntryCaption(
  habit: Habit,
  checkIn: CheckIn,
  { runningDayCount: dayCount = 0, isOtherTimeZone = false }: EntryContext,
): string {
  const unit = t(`pactTypes.${habit.type}.dayUnit`, { count: dayCount });
  return [
    formatCheckInTime(checkIn, isOtherTimeZone),
    getPactType(habit.type).describeCheckIn?.(checkIn),
    dayCount >= MIN_SHOWN_RUN_LENGTH && t('feed.daysRunning', { dayCount, unit }),
  ]
    .filter(Boolean)
    .join(' · ');
}
