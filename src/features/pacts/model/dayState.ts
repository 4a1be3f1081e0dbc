import { getPactType } from '@/features/pact-types/pactTypes';
import type { Day, Pact } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';

/** The server's status of a day, with `pending` resolved against the clock and an excused `off` day set apart. */
export type DayState = Exclude<Day['status'], 'pending'> | 'upcoming' | 'open' | 'excused';

export function isInsideWindow(day: Day, now: Date): boolean {
  return Date.parse(day.opensAt) <= now.getTime() && now.getTime() <= Date.parse(day.closesAt);
}

export function getDayState(pact: Pact, day: Day, now: Date): DayState {
  if (day.status === 'off' && day.offReason === 'excused') return 'excused';
  if (day.status !== 'pending') return day.status;
  if (isInsideWindow(day, now)) return 'open';
  if (now.getTime() < Date.parse(day.opensAt)) return 'upcoming';
  return getPactType(pact.terms.habit.type).hasRestDays ? 'rest' : 'missed';
}

/** The day that matters now. A window can cross midnight, so it comes before the local date. */
export function findCurrentDay(days: readonly Day[], now: Date): Day | null {
  const daysInWindow = days.filter((day) => day.status !== 'off' && isInsideWindow(day, now));
  const today = toDateString(now);
  return (
    daysInWindow.find((day) => day.status === 'pending') ??
    daysInWindow.at(-1) ??
    days.find((day) => day.date === today) ??
    null
  );
}
