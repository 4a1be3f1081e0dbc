import { getPactType } from '@/features/pact-types/pactTypes';
import { findWeek, isTargetMet } from '@/features/pact-types/workout/weeks';
import { getDayState } from '@/features/pacts/model/dayState';
import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import type { WidgetState } from '@/shared/adapters/Widget';
import type { Home, Pact } from '@/shared/api/types';

/** `isCounted` is true when the server's streak already reflects the miss. */
type DatedMiss = { date: string; isCounted: boolean };

function listMisses(pact: Pact, instant: Date): DatedMiss[] {
  if (!pact.round) return [];
  const { days, weeks } = pact.round;
  const missedDays = days.filter((day) => getDayState(pact, day, instant) === 'missed');
  const shortWeeks = weeks.filter(
    ({ endDate, sessionCount, requiredCount }) =>
      sessionCount < requiredCount &&
      days.some((day) => day.date === endDate && Date.parse(day.closesAt) < instant.getTime()),
  );
  return [
    ...missedDays.map(({ date, status }) => ({ date, isCounted: status === 'missed' })),
    ...shortWeeks.map(({ endDate, missCount }) => ({ date: endDate, isCounted: missCount > 0 })),
  ];
}

/** The server's streak, unless a deadline has passed since it was counted. */
function getStreakCount({ pacts, streak }: Home, instant: Date): number {
  const misses = pacts.flatMap((pact) => listMisses(pact, instant));
  if (misses.every(({ isCounted }) => isCounted)) return streak.count;
  const laterKeptDates = pacts
    .flatMap((pact) => pact.round?.days ?? [])
    .filter((day) => day.status === 'kept' && misses.every((miss) => miss.date < day.date))
    .map(({ date }) => date);
  return Math.min(streak.count, new Set(laterKeptDates).size);
}

function getTodayStatus(pacts: readonly Pact[], instant: Date): WidgetState['todayStatus'] {
  const days = pacts.map((pact) => {
    const { today } = getPactPresentation(pact, instant);
    const week = today && findWeek(pact.round?.weeks ?? [], today.day.date);
    return {
      state: today?.state,
      isOptional: getPactType(pact.terms.habit.type).hasRestDays,
      isWeekDone: week ? isTargetMet(week) : false,
    };
  });
  const pendingDays = days.filter(
    ({ state, isWeekDone }) => (state === 'open' || state === 'upcoming') && !isWeekDone,
  );
  if (pendingDays.some(({ isOptional }) => !isOptional)) return 'due';
  if (days.some(({ state }) => state === 'missed')) return 'missed';
  if (days.some(({ state }) => state === 'kept')) return 'done';
  return pendingDays.length > 0 ? 'due' : 'free';
}

/** What the widget shows at `instant`, if the user makes no further check-in. */
export function getWidgetState(home: Home, instant: Date): WidgetState {
  return {
    streakCount: getStreakCount(home, instant),
    todayStatus: getTodayStatus(home.pacts, instant),
  };
}
