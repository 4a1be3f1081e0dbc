import type { MoodTag } from '@/features/mood/model/moodTags';
import type { Schemas } from '@/shared/api/types';

/** A day with a mood. A null value or an absent pact leaves the day out of that comparison. */
export type ClueDay = {
  dayIndex: number;
  mood: number;
  tags: readonly MoodTag[];
  pacts: readonly { pact: Schemas['PactSummary']; isKept: boolean }[];
  areAllPactsKept: boolean | null;
  sleepMinutes: number | null;
  stepCount: number | null;
};

type HealthMeasure = 'sleepMinutes' | 'stepCount';

/** Something that splits the days into two sides. */
export type Factor =
  | { kind: 'tag'; tag: MoodTag }
  | { kind: 'pact'; pact: Schemas['PactSummary'] }
  | { kind: 'allPacts' }
  | { kind: HealthMeasure; threshold: number };

const THRESHOLD_INCREMENTS: Record<HealthMeasure, number> = { sleepMinutes: 15, stepCount: 500 };

/** The threshold is the rounded median. Choosing it by the moods would invalidate the test. */
function listHealthFactors(days: readonly ClueDay[], kind: HealthMeasure): Factor[] {
  const values = days.flatMap((day) => day[kind] ?? []).sort((first, second) => first - second);
  const median = values[Math.floor(values.length / 2)];
  if (median === undefined) return [];
  const increment = THRESHOLD_INCREMENTS[kind];
  return [{ kind, threshold: Math.round(median / increment) * increment }];
}

export function listFactors(days: readonly ClueDay[]): Factor[] {
  const tags = new Set(days.flatMap((day) => day.tags));
  const pacts = new Map(days.flatMap((day) => day.pacts).map(({ pact }) => [pact.id, pact]));
  return [
    ...[...tags].map((tag): Factor => ({ kind: 'tag', tag })),
    ...[...pacts.values()].map((pact): Factor => ({ kind: 'pact', pact })),
    // With one pact, this would repeat that pact's comparison.
    ...(pacts.size > 1 ? [{ kind: 'allPacts' } as const] : []),
    ...listHealthFactors(days, 'sleepMinutes'),
    ...listHealthFactors(days, 'stepCount'),
  ];
}

/** Returns null when `day` is on neither side. */
export function isFactorPresent(factor: Factor, day: ClueDay): boolean | null {
  if (factor.kind === 'tag') return day.tags.includes(factor.tag);
  if (factor.kind === 'allPacts') return day.areAllPactsKept;
  if (factor.kind === 'pact') {
    return day.pacts.find(({ pact }) => pact.id === factor.pact.id)?.isKept ?? null;
  }
  const value = day[factor.kind];
  return value === null ? null : value >= factor.threshold;
}
