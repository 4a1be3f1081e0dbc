// Prints the rates that docs/mood-clues.md states.
import { measureClueRate, type Scenario } from '../test/simulateClueDays';

const SEED_COUNT = 5000;
const CORRELATED = { moodPersistence: 0.6, factorPersistence: 0.6 };

const SCENARIOS: Record<string, Scenario> = {
  'Noise, independent days': {},
  'Noise, correlated moods (0.6)': { moodPersistence: 0.6 },
  'Noise, correlated moods and factors (0.6)': CORRELATED,
  'Noise, correlated moods and factors (0.9)': { moodPersistence: 0.9, factorPersistence: 0.9 },
  'Noise, correlated (0.6), half of the days logged': { ...CORRELATED, loggedShare: 0.5 },
  'Noise, correlated (0.6), 30 days': { ...CORRELATED, dayCount: 30 },
  'Noise, mostly great moods': { typicalMood: 4.6 },
  'Tag, 1.5 steps': { planted: { kind: 'tag', effect: 1.5 } },
  'Tag, 1 step': { planted: { kind: 'tag', effect: 1 } },
  'Tag, 0.5 steps': { planted: { kind: 'tag', effect: 0.5 } },
  'Tag, 1 step, correlated (0.6)': { ...CORRELATED, planted: { kind: 'tag', effect: 1 } },
  'Tag, 1.5 steps, 30 days': { dayCount: 30, planted: { kind: 'tag', effect: 1.5 } },
  'Pact, 1 step': { planted: { kind: 'pact', effect: 1 } },
  'Sleep, 1 step': { planted: { kind: 'sleepMinutes', effect: 1 } },
  'Steps, 1 step': { planted: { kind: 'stepCount', effect: 1 } },
};

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  console.log(`${name}: ${(measureClueRate(scenario, SEED_COUNT) * 100).toFixed(1)}%`);
}
