import { findWeek, isTargetMet } from '@/features/pact-types/workout/weeks';
import { getDayState } from '@/features/pacts/model/dayState';
import type { PactDetail, Person } from '@/shared/api/types';

export type NudgeTarget = {
  pactId: string;
  roundId: string;
  date: string;
  person: Person;
  isNudged: boolean;
};

/** The friends whose window is open and unkept. One who has met the week's target needs no nudge. */
export function listNudgeTargets(
  { pact, grid, sentNudges }: PactDetail,
  viewerId: string | null,
  now: Date,
): NudgeTarget[] {
  const { round } = pact;
  if (pact.state !== 'active' || round?.state !== 'active') return [];
  return grid.flatMap(({ person, hasLeft, days, weeks }) => {
    const date = days.find((day) => getDayState(pact, day, now) === 'open')?.date;
    if (!date || !person || person.id === viewerId || hasLeft) return [];
    const week = findWeek(weeks, date);
    if (week && isTargetMet(week)) return [];
    const isNudged = sentNudges.some(
      (nudge) => nudge.targetUserId === person.id && nudge.date === date,
    );
    return { pactId: pact.id, roundId: round.id, date, person, isNudged };
  });
}
