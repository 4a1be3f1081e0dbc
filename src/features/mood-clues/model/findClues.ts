import { computeMean } from '@/shared/math/computeMean';

import { isFactorPresent, listFactors, type ClueDay, type Factor } from './factors';
import { selectSignificant, testAssociation, type Observation } from './statistics';

export const WINDOW_DAY_COUNT = 90;
export const MIN_MOOD_DAY_COUNT = 21;
export const MIN_SIDE_DAY_COUNT = 7;

/** Stricter than the customary 5%, because a user looks again as new days arrive. */
const FAMILY_ERROR_RATE = 0.02;

/** In steps of the mood scale. A smaller difference is not worth reporting, however certain. */
const MIN_MOOD_DIFFERENCE = 0.4;

export type Side = { dayCount: number; averageMood: number };
export type Clue = { factor: Factor; present: Side; absent: Side; pValue: number };

/** `clues` has the strongest evidence first. */
export type ClueAnalysis = { comparisonCount: number; clues: Clue[] };

function summarizeSide(observations: readonly Observation[], isPresent: boolean): Side {
  const moods = observations.filter((item) => item.isPresent === isPresent).map(({ mood }) => mood);
  return { dayCount: moods.length, averageMood: computeMean(moods) };
}

/** Returns null unless both sides have enough days. */
function compareSides(factor: Factor, days: readonly ClueDay[]): Clue | null {
  const observations = days.flatMap((day) => {
    const isPresent = isFactorPresent(factor, day);
    return isPresent === null ? [] : [{ dayIndex: day.dayIndex, isPresent, mood: day.mood }];
  });
  const present = summarizeSide(observations, true);
  const absent = summarizeSide(observations, false);
  if (Math.min(present.dayCount, absent.dayCount) < MIN_SIDE_DAY_COUNT) return null;
  return { factor, present, absent, pValue: testAssociation(observations) };
}

export function getMoodDifference({ present, absent }: Clue): number {
  return present.averageMood - absent.averageMood;
}

/** docs/mood-clues.md has the method and its measured error rates. */
export function findClues(days: readonly ClueDay[]): ClueAnalysis {
  if (days.length < MIN_MOOD_DAY_COUNT) return { comparisonCount: 0, clues: [] };
  const comparisons = listFactors(days).flatMap((factor) => compareSides(factor, days) ?? []);
  const clues = selectSignificant(comparisons, FAMILY_ERROR_RATE).filter(
    (clue) => Math.abs(getMoodDifference(clue)) >= MIN_MOOD_DIFFERENCE,
  );
  return { comparisonCount: comparisons.length, clues };
}
