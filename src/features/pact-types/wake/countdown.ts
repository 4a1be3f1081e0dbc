import type { Day } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/time/format';

type WakeSchedule = {
  /** Today's morning, once it has its check-in. */
  keptDay: Day | undefined;
  /** The first morning that still accepts a check-in, now or later. */
  nextDay: Day | undefined;
  isOpen: boolean;
};

export function getWakeSchedule(days: readonly Day[], now: Date): WakeSchedule {
  const isUnclosed = (day: Day): boolean => now.getTime() <= Date.parse(day.closesAt);
  const nextDay = days.find((day) => day.status === 'pending' && isUnclosed(day));
  return {
    // A window can open the evening before its date.
    keptDay: days.find(
      (day) => day.status === 'kept' && (day.date === toDateString(now) || isUnclosed(day)),
    ),
    nextDay,
    isOpen: nextDay !== undefined && Date.parse(nextDay.opensAt) <= now.getTime(),
  };
}

/** "22 min 59 s", "3 h 4 min" or "2 d 4 h" until `instant`. Colons would read as a time of day. */
export function formatCountdown(instant: string, now: Date): string {
  const totalSeconds = Math.max(0, Math.ceil((Date.parse(instant) - now.getTime()) / 1000));
  const days = Math.floor(totalSeconds / 86_400);
  const hours = Math.floor(totalSeconds / 3600) % 24;
  const minutes = Math.floor(totalSeconds / 60) % 60;
  if (days > 0) return t('wake.daysAndHours', { days, hours });
  if (hours > 0) return t('common.hoursAndMinutes', { hours, minutes });
  return t('wake.minutesAndSeconds', { minutes, seconds: totalSeconds % 60 });
}
