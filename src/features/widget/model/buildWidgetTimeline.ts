import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import type { WidgetEntry } from '@/shared/adapters/Widget';
import type { Home } from '@/shared/api/types';

import { getWidgetState } from './getWidgetState';

/** Longer than a workout week, so that the timeline reaches the miss that ends any streak. */
const HORIZON_DAYS = 14;

/** The state changes only at a local midnight, when a window opens and just after one closes. */
function listChangeTimesMs(home: Home, now: Date): number[] {
  const horizon = addDays(now, HORIZON_DAYS);
  const midnightsMs = eachDayOfInterval({ start: now, end: horizon }).map((day) => day.getTime());
  const windowEdgesMs = home.pacts
    .flatMap((pact) => pact.round?.days ?? [])
    .flatMap(({ opensAt, closesAt }) => [Date.parse(opensAt), Date.parse(closesAt) + 1]);
  return [...new Set([...midnightsMs, ...windowEdgesMs])]
    .filter((timeMs) => timeMs > now.getTime() && timeMs <= horizon.getTime())
    .sort((first, second) => first - second);
}

/** One entry for `now` and one for each later change, so the widget is right with the app closed. */
export function buildWidgetTimeline(home: Home, now: Date): WidgetEntry[] {
  const timeline: WidgetEntry[] = [];
  for (const startMs of [now.getTime(), ...listChangeTimesMs(home, now)]) {
    const state = getWidgetState(home, new Date(startMs));
    const lastEntry = timeline.at(-1);
    const isUnchanged =
      lastEntry?.streakCount === state.streakCount && lastEntry.todayStatus === state.todayStatus;
    if (!isUnchanged) timeline.push({ startMs, ...state });
  }
  return timeline;
}
