import type { DayState } from '@/features/pacts/model/dayState';
import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import type { Day, Pact } from '@/shared/api/types';

export type DuePact = { pact: Pact; day: Day; state: DayState };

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
      Date.parse(first.closesAt) - Date.parse(second.closesAt) ||
      Date.parse(first.opensAt) - Date.parse(second.opensAt),
  );
  return { duePacts, otherPacts };
}
