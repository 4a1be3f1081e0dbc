import type { Day } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { toDateString } from '@/shared/time/format';

export type WakeSchedule = {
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

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** "22:59", "3:04:05" or "2 d 4 h" until `instant`. */
export function formatCountdown(instant: string, now: Date): string {
  const totalSeconds = Math.max(0, Math.ceil((Date.parse(instant) - now.getTime()) / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  if (hours >= 24)
    return t('wake.daysAndHours', { days: Math.floor(hours / 24), hours: hours % 24 });
  const minutesAndSeconds = `${padNumber(Math.floor(totalSeconds / 60) % 60)}:${padNumber(totalSeconds % 60)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
