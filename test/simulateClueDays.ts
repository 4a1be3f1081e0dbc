import type { ClueDay, Factor } from '@/features/mood-clues/model/factors';
import { findClues, WINDOW_DAY_COUNT } from '@/features/mood-clues/model/findClues';
import type { MoodTag } from '@/features/mood/model/moodTags';

import { buildPactSummary } from './builders';

export type Scenario = {
  dayCount?: number;
  /** The share of the days that have a mood. */
  loggedShare?: number;
  /** The lag-1 autocorrelation of the latent mood. */
  moodPersistence?: number;
  /** The lag-1 autocorrelation of the latent series behind each tag, pact and health value. */
  factorPersistence?: number;
  /** The centre of the latent mood. Near 5, the logged moods are skewed. */
  typicalMood?: number;
  /** Shifts the latent mood by `effect` on the days with the first factor of `kind`. */
  planted?: { kind: Exclude<Factor['kind'], 'allPacts'>; effect: number };
};

const TAGS: MoodTag[] = [
  'exercise',
  'work',
  'study',
  'family',
  'friends',
  'food',
  'rest',
  'stress',
];
const PACTS = ['pact-1', 'pact-2', 'pact-3'].map((id) => buildPactSummary({ id }));

/** Standard normal quantiles for a tag on 30% of the days and a pact kept on 75%. */
const TAG_THRESHOLD = 0.524;
const KEPT_THRESHOLD = -0.674;

/** Mulberry32. Returns numbers in [0, 1). */
function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Returns the successive values of a stationary AR(1) process with unit variance. */
function createSeries(random: () => number, persistence: number): () => number {
  const drawNormal = (): number =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  let value = drawNormal();
  return () => (value = persistence * value + Math.sqrt(1 - persistence ** 2) * drawNormal());
}

/** Unless a pattern is planted, the moods are independent of every factor. */
export function simulateClueDays(seed: number, scenario: Scenario = {}): ClueDay[] {
  const { dayCount = WINDOW_DAY_COUNT, loggedShare = 0.85, typicalMood = 3.3, planted } = scenario;
  const random = createRandom(seed);
  const createFactorSeries = () => createSeries(random, scenario.factorPersistence ?? 0);
  const drawMood = createSeries(random, scenario.moodPersistence ?? 0);
  const tagSeries = TAGS.map((tag) => ({ tag, draw: createFactorSeries() }));
  const pactSeries = PACTS.map((pact) => ({ pact, draw: createFactorSeries() }));
  const [drawSleep, drawSteps] = [createFactorSeries(), createFactorSeries()];

  const days = Array.from({ length: dayCount }, (_, dayIndex): ClueDay => {
    const tags = tagSeries.filter(({ draw }) => draw() > TAG_THRESHOLD).map(({ tag }) => tag);
    const pacts = pactSeries.map(({ pact, draw }) => ({ pact, isKept: draw() > KEPT_THRESHOLD }));
    const [sleepScore, stepScore] = [drawSleep(), drawSteps()];
    const presenceByKind = {
      tag: tags.includes('exercise'),
      pact: pacts[0]?.isKept,
      sleepMinutes: sleepScore > 0,
      stepCount: stepScore > 0,
    };
    const shift = planted ? planted.effect * (presenceByKind[planted.kind] ? 0.5 : -0.5) : 0;
    return {
      dayIndex,
      mood: Math.min(5, Math.max(1, Math.round(typicalMood + shift + 0.9 * drawMood()))),
      tags,
      pacts,
      areAllPactsKept: pacts.every(({ isKept }) => isKept),
      sleepMinutes: Math.round(420 + 50 * sleepScore),
      stepCount: Math.round(7000 * Math.exp(0.4 * stepScore)),
    };
  });
  return days.filter(() => random() < loggedShare);
}

function isPlantedFactor(factor: Factor, { planted }: Scenario): boolean {
  if (factor.kind !== planted?.kind) return false;
  if (factor.kind === 'tag') return factor.tag === 'exercise';
  return factor.kind !== 'pact' || factor.pact.id === 'pact-1';
}

/** The share of seeds 1 to `seedCount` that report the planted pattern or, without one, any clue. */
export function measureClueRate(scenario: Scenario, seedCount: number): number {
  const seeds = Array.from({ length: seedCount }, (_, index) => index + 1);
  const reportingSeeds = seeds.filter((seed) =>
    findClues(simulateClueDays(seed, scenario)).clues.some(
      ({ factor }) => !scenario.planted || isPlantedFactor(factor, scenario),
    ),
  );
  return reportingSeeds.length / seedCount;
}
