import {
  addDays,
  getLocalTime,
  getStartOfDate,
  getWeekday,
  HOUR_MS,
  listDates,
  type DateRange,
  type LocalDate,
  type LocalTime,
} from './dates.js';
import type { OffReason } from './days.js';
import { getHabitRules, type Habit } from './habits/registry.js';
import type { Holiday } from './holidays.js';
import type { Window } from './windows.js';

/** Nobody starts on a date whose deadline is closer than this. */
const MIN_NOTICE_MS = HOUR_MS;

export interface DayWindow extends Window {
  date: LocalDate;
  timeZone: string;
  opensLabel: LocalTime;
  closesLabel: LocalTime;
}

export interface ScheduledDay extends DayWindow {
  offReason: OffReason | null;
  holidayName: string | null;
}

export function createDayWindow(habit: Habit, date: LocalDate, timeZone: string): DayWindow {
  const window = getHabitRules(habit).getWindow(date, timeZone);
  return {
    ...window,
    date,
    timeZone,
    opensLabel: getLocalTime(window.opensAt, timeZone),
    closesLabel: getLocalTime(window.closesAt, timeZone),
  };
}

function hasEnoughNotice(window: Window, now: Date): boolean {
  return window.closesAt.getTime() - now.getTime() >= MIN_NOTICE_MS;
}

/** The first date from `earliestDate` whose deadline is at least an hour away in every zone. */
export function getRoundStartDate(
  habit: Habit,
  timeZones: string[],
  earliestDate: LocalDate,
  now: Date,
): LocalDate {
  const { getWindow } = getHabitRules(habit);
  let date = earliestDate;
  while (!timeZones.every((timeZone) => hasEnoughNotice(getWindow(date, timeZone), now))) {
    date = addDays(date, 1);
  }
  return date;
}

/** The first instant after the last date and its window, for the member whose date ends last. */
export function getRoundEnd(lastDays: Pick<DayWindow, 'date' | 'timeZone' | 'closesAt'>[]): Date {
  const endTimes = lastDays.flatMap(({ date, timeZone, closesAt }) => [
    getStartOfDate(addDays(date, 1), timeZone).getTime(),
    closesAt.getTime() + 1,
  ]);
  return new Date(Math.max(...endTimes));
}

/** Every date of `round` for a member in `timeZone` who takes part from `joinedAt`. */
export function createSchedule(
  terms: { habit: Habit; days: number[] },
  round: DateRange & { holidays: Holiday[] },
  timeZone: string,
  joinedAt: Date,
): ScheduledDay[] {
  return listDates(round).map((date) => {
    const day = { ...createDayWindow(terms.habit, date, timeZone), holidayName: null };
    if (!hasEnoughNotice(day, joinedAt)) return { ...day, offReason: 'not_member' };
    if (!terms.days.includes(getWeekday(date))) return { ...day, offReason: 'unscheduled' };
    const holiday = round.holidays.find((candidate) => candidate.date === date);
    if (holiday) return { ...day, offReason: 'holiday', holidayName: holiday.name };
    return { ...day, offReason: null };
  });
}

/**
 * The window of `day` after its member moves to `timeZone`, or null if it keeps its times: because
 * it has opened, or because it would already be closed in the new zone.
 */
export function getMovedWindow(
  habit: Habit,
  day: Pick<DayWindow, 'date' | 'opensAt'>,
  timeZone: string,
  now: Date,
): DayWindow | null {
  if (day.opensAt <= now) return null;
  const window = createDayWindow(habit, day.date, timeZone);
  return window.closesAt < now ? null : window;
}
