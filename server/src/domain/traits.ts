import type { LocalDate } from './dates.js';
import { getHabitRules, type Habit } from './habits/registry.js';
import type { Window } from './windows.js';

export const TRAITS = ['energetic', 'gentle', 'curious', 'disciplined'] as const;
export type Trait = (typeof TRAITS)[number];
export type TraitScores = Record<Trait, number>;

export const TRAIT_CAUSES = ['early_check_in', 'workout', 'cheer', 'new_pact_type'] as const;
type TraitCause = (typeof TRAIT_CAUSES)[number];

/** Each cause earns about 15 points in a usual week: 7 early check-ins or cheers, 3 workouts, 1 pact type. */
export const TRAIT_REWARDS: Record<TraitCause, { trait: Trait; points: number }> = {
  early_check_in: { trait: 'disciplined', points: 2 },
  workout: { trait: 'energetic', points: 5 },
  cheer: { trait: 'gentle', points: 2 },
  new_pact_type: { trait: 'curious', points: 15 },
};

/** Ties with the first pact type, so that a first pact alone leaves a new pet gentle. */
export const INITIAL_GENTLE_SCORE = TRAIT_REWARDS.new_pact_type.points;

/** A user earns the points of each combination of `cause`, `key` and `friendId` once. */
export interface TraitEvent {
  cause: TraitCause;
  key: string;
  friendId?: string;
  pactId: string;
}

/** The trait with the top score. A tie that includes `current` keeps it. */
export function getPersonality(scores: TraitScores, current: Trait): Trait {
  return TRAITS.reduce((top, trait) => (scores[trait] > scores[top] ? trait : top), current);
}

function isEarly({ opensAt, closesAt, targetAt }: Window, checkedInAt: Date): boolean {
  if (targetAt) return checkedInAt <= targetAt;
  return checkedInAt.getTime() < (opensAt.getTime() + closesAt.getTime()) / 2;
}

export function listCheckInEvents(
  day: Window & { habit: Habit },
  checkIn: { pactId: string; roundId: string; date: LocalDate; checkedInAt: Date },
): TraitEvent[] {
  const causes: TraitCause[] = [];
  if (isEarly(day, checkIn.checkedInAt)) causes.push('early_check_in');
  if (getHabitRules(day.habit).isWorkout) causes.push('workout');
  const key = `${checkIn.roundId} ${checkIn.date}`;
  return causes.map((cause) => ({ cause, key, pactId: checkIn.pactId }));
}

export function createCheerEvent(cheer: {
  pactId: string;
  targetUserId: string;
  date: LocalDate;
}): TraitEvent {
  return { cause: 'cheer', key: cheer.date, friendId: cheer.targetUserId, pactId: cheer.pactId };
}

export function createPactTypeEvent(pact: { id: string; terms: { habit: Habit } }): TraitEvent {
  return { cause: 'new_pact_type', key: pact.terms.habit.type, pactId: pact.id };
}
