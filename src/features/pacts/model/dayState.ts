import { getPactType } from '@/features/pact-types/pactTypes';
import type { Day, Pact } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';

/** The server's status of a day, with `pending` resolved against the clock and an excused `off` day set apart. */
export type DayState = Exclude<Day['status'], 'pending'> | 'upcoming' | 'open' | 'excused';

/** In any time zone, a window lies within this distance of its date in UTC. */
const MAX_WINDOW_DISTANCE_MS = 24 * 60 * 60 * 1000;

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

/** Comparing date strings spares parsing every window of a long round on each render. */
function listNearbyDays(days: readonly Day[], now: Date): Day[] {
  const getUtcDate = (timeMs: number): string => new Date(timeMs).toISOString().slice(0, 10);
  const firstDate = getUtcDate(now.getTime() - MAX_WINDOW_DISTANCE_MS);
  const lastDate = getUtcDate(now.getTime() + MAX_WINDOW_DISTANCE_MS);
  return days.filter(({ date }) => firstDate <= date && date <= lastDate);
}

/** The day that matters now. A window can cross midnight, so it comes before the local date. */
export function findCurrentDay(days: readonly Day[], now: Date): Day | null {
  const daysInWindow = listNearbyDays(days, now).filter(
    (day) => day.status !== 'off' && isInsideWindow(day, now),
  );
  const today = toDateString(now);
  return (
    daysInWindow.find((day) => day.status === 'pending') ??
    daysInWindow.at(-1) ??
    days.find((day) => day.date === today) ??
    null
  );
}
