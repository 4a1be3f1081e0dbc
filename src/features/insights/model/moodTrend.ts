import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { getMonth } from '@/features/history/model/calendarDates';
import type { MoodEntry } from '@/features/mood/model/moodStore';
import { computeMean } from '@/shared/math/computeMean';
import { formatDate } from '@/shared/time/format';

const MIN_TREND_DAY_COUNT = 8;
const MIN_TREND_DIFFERENCE = 0.5;

/** One position on the time axis. `mood` is null without an entry. */
export type TrendSlot = { name: string; axisLabel: string; mood: number | null };

export function computeAverageMood(entries: readonly MoodEntry[]): number {
  return computeMean(entries.map(({ mood }) => mood));
}

/** Compares the earlier half of `entries`, which are in date order, with the later half. */
export function getMoodDirection(
  entries: readonly MoodEntry[],
): 'rising' | 'falling' | 'steady' | 'tooFew' {
  if (entries.length < MIN_TREND_DAY_COUNT) return 'tooFew';
  const halfCount = Math.floor(entries.length / 2);
  const difference =
    computeAverageMood(entries.slice(-halfCount)) - computeAverageMood(entries.slice(0, halfCount));
  if (Math.abs(difference) < MIN_TREND_DIFFERENCE) return 'steady';
  return difference > 0 ? 'rising' : 'falling';
}

export function listDailySlots(month: string, entries: readonly MoodEntry[]): TrendSlot[] {
  return Array.from({ length: getDaysInMonth(parseISO(month)) }, (_, index) => {
    const date = `${month}-${String(index + 1).padStart(2, '0')}`;
    return {
      name: formatDate(date, 'd MMMM'),
      axisLabel: index % 7 === 0 ? String(index + 1) : '',
      mood: entries.find((entry) => entry.date === date)?.mood ?? null,
    };
  });
}

export function listMonthlySlots(
  months: readonly string[],
  entries: readonly MoodEntry[],
): TrendSlot[] {
  return months.map((month) => {
    const monthEntries = entries.filter(({ date }) => getMonth(date) === month);
    return {
      name: formatDate(month, 'MMMM'),
      axisLabel: formatDate(month, 'MMMMM'),
      mood: monthEntries.length > 0 ? computeAverageMood(monthEntries) : null,
    };
  });
}
