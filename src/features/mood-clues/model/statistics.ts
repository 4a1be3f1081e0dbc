import { computeMean } from '@/shared/math/computeMean';

/** `dayIndex` counts calendar days, so that a day without an observation leaves a gap. */
export type Observation = { dayIndex: number; isPresent: boolean; mood: number };

/** Two weeks, so that both runs of similar days and a weekly rhythm are accounted for. */
const MAX_LAG_DAYS = 14;

/** Abramowitz and Stegun, formula 7.1.26, whose absolute error is at most 1.5e-7. */
const ERFC_SCALE = 0.3275911;
const ERFC_COEFFICIENTS = [0.254829592, -0.284496736, 1.421413741, -1.453152027, 1.061405429];

/** The probability that a standard normal variable is further from 0 than `zScore`. */
export function computeTwoSidedPValue(zScore: number): number {
  const x = Math.abs(zScore) / Math.SQRT2;
  const base = 1 / (1 + ERFC_SCALE * x);
  const terms = ERFC_COEFFICIENTS.map((coefficient, index) => coefficient * base ** (index + 1));
  return terms.reduce((sum, term) => sum + term) * Math.exp(-x * x);
}

/** Returns a function that maps a value to its z-score within `values`. */
function createStandardizer(values: readonly number[]): (value: number) => number {
  const mean = computeMean(values);
  const deviation = Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
  return (value) => (deviation === 0 ? 0 : (value - mean) / deviation);
}

type Point = { dayIndex: number; factorScore: number; moodScore: number };

/** Bartlett's formula: how much the two autocorrelations inflate the correlation's variance. */
function computeVarianceInflation(points: readonly Point[]): number {
  const pointsByDay = new Map(points.map((point) => [point.dayIndex, point]));
  let inflation = 1;
  for (let lag = 1; lag <= MAX_LAG_DAYS; lag++) {
    let [pairCount, factorSum, moodSum] = [0, 0, 0];
    for (const point of points) {
      const laterPoint = pointsByDay.get(point.dayIndex + lag);
      if (!laterPoint) continue;
      pairCount++;
      factorSum += point.factorScore * laterPoint.factorScore;
      moodSum += point.moodScore * laterPoint.moodScore;
    }
    if (pairCount > 0) inflation += (2 * factorSum * moodSum) / (pairCount * points.length);
  }
  // Sampling noise must not make the days count for more than independent ones.
  return Math.max(1, inflation);
}

/** The p-value of Fisher's z-test of no correlation, on the effective number of days. */
export function testAssociation(observations: readonly Observation[]): number {
  const scoreFactor = createStandardizer(observations.map(({ isPresent }) => Number(isPresent)));
  const scoreMood = createStandardizer(observations.map(({ mood }) => mood));
  const points = observations.map(({ dayIndex, isPresent, mood }) => ({
    dayIndex,
    factorScore: scoreFactor(Number(isPresent)),
    moodScore: scoreMood(mood),
  }));
  const correlation = computeMean(points.map((point) => point.factorScore * point.moodScore));
  const effectiveDayCount = points.length / computeVarianceInflation(points);
  if (effectiveDayCount <= 3) return 1;
  // Rounding can put a perfect correlation above 1, where atanh is undefined.
  const fisherZ = Math.atanh(Math.min(1, Math.abs(correlation)));
  return computeTwoSidedPValue(fisherZ * Math.sqrt(effectiveDayCount - 3));
}

/** Holm's method. Returns the significant results, lowest p-value first. */
export function selectSignificant<Result extends { pValue: number }>(
  results: readonly Result[],
  familyErrorRate: number,
): Result[] {
  const sorted = [...results].sort((first, second) => first.pValue - second.pValue);
  const failedIndex = sorted.findIndex(
    ({ pValue }, index) => pValue > familyErrorRate / (sorted.length - index),
  );
  return failedIndex < 0 ? sorted : sorted.slice(0, failedIndex);
}
