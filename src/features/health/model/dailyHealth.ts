import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import type { HealthSource } from '@/shared/adapters/HealthSource';
import { toDateString } from '@/shared/time/format';

import { countMinutes, countSteps, listSleepSessions } from './samples';

/** A value is null when nothing was recorded. Sleep belongs to the date on which it ended. */
export type DailyHealth = { stepCount: number | null; sleepMinutes: number | null };

function groupByDate<Item>(items: Item[], getTimeMs: (item: Item) => number): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const date = toDateString(new Date(getTimeMs(item)));
    const group = groups.get(date) ?? [];
    group.push(item);
    groups.set(date, group);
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

  function summarizeDate(date: string): DailyHealth {
    const dateSteps = stepsByDate.get(date);
    const dateSleep = sessionsByDate.get(date)?.flatMap(({ samples }) => samples);
    return {
      stepCount: dateSteps ? countSteps(dateSteps) : null,
      sleepMinutes: dateSleep ? countMinutes(dateSleep) : null,
    };
  }

  const dates = eachDayOfInterval({ start, end }).map(toDateString);
  return Object.fromEntries(dates.map((date) => [date, summarizeDate(date)]));
}
