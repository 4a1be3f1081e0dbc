import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { HealthSource } from '@/shared/adapters/HealthSource';
import { toDateString } from '@/shared/time/format';

import { countMinutes, countSteps, listSleepSessions } from './samples';

/** A value is null when nothing was recorded. Sleep belongs to the date on which it ended. */
export type DailyHealth = { stepCount: number | null; sleepMinutes: number | null };

/** Keyed by the local date's first instant, because formatting a date for each sample is slow. */
function groupByDate<Item>(items: Item[], getTimeMs: (item: Item) => number): Map<number, Item[]> {
  const groups = new Map<number, Item[]>();
  for (const item of items) {
    const dayStartMs = startOfDay(getTimeMs(item)).getTime();
    const group = groups.get(dayStartMs) ?? [];
    group.push(item);
    groups.set(dayStartMs, group);
  }
  return groups;
}

/** Returns an entry for each local date from `from` to `to`, both `YYYY-MM-DD` and inclusive. */
export async function readDailyHealth(
  health: HealthSource,
  from: string,
  to: string,
): Promise<Record<string, DailyHealth>> {
  const [start, end] = [parseISO(from), endOfDay(parseISO(to))];
  // The first date's sleep begins on the evening before.
  const range = { startMs: subDays(start, 1).getTime(), endMs: end.getTime() };
  const [steps, sleep] = await Promise.all([health.readSteps(range), health.readSleep(range)]);
  const stepsByDate = groupByDate(steps, ({ startMs }) => startMs);
  const sessionsByDate = groupByDate(listSleepSessions(sleep), ({ endMs }) => endMs);

  function summarizeDate(dayStart: Date): DailyHealth {
    const dateSteps = stepsByDate.get(dayStart.getTime());
    const dateSleep = sessionsByDate.get(dayStart.getTime())?.flatMap(({ samples }) => samples);
    return {
      stepCount: dateSteps ? countSteps(dateSteps) : null,
      sleepMinutes: dateSleep ? countMinutes(dateSleep) : null,
    };
  }

  const dayStarts = eachDayOfInterval({ start, end });
  return Object.fromEntries(
    dayStarts.map((dayStart) => [toDateString(dayStart), summarizeDate(dayStart)]),
  );
}
