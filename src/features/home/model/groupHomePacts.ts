import { isInsideWindow, type DayState } from '@/features/pacts/model/dayState';
import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import type { Day, Pact } from '@/shared/api/types';

export type DuePact = { pact: Pact; day: Day; state: DayState };

/** Open windows come first, then those that open later, then the closed ones. */
function getWindowRank(day: Day, now: Date): number {
  if (isInsideWindow(day, now)) return 0;
  return now.getTime() < Date.parse(day.opensAt) ? 1 : 2;
}

/**
 * Splits pacts into those with a day due now and the rest. The due ones are ordered by their
 * windows, not by their state, so a card does not move when it is kept.
 */
export function groupHomePacts(
  pacts: readonly Pact[],
  now: Date,
): { duePacts: DuePact[]; otherPacts: Pact[] } {
  const duePacts: DuePact[] = [];
  const otherPacts: Pact[] = [];
  for (const pact of pacts) {
    const { today } = getPactPresentation(pact, now);
    if (today) duePacts.push({ pact, ...today });
    else otherPacts.push(pact);
  }
  duePacts.sort(
    ({ day: first }, { day: second }) =>
      getWindowRank(first, now) - getWindowRank(second, now) ||
      Date.parse(first.closesAt) - Date.parse(second.closesAt),
  );
  return { duePacts, otherPacts };
}
