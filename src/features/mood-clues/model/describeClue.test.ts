import { buildPactSummary } from '@test/builders';

import { describeClue } from './describeClue';

const HIGH_SIDE = { dayCount: 10, averageMood: 4.2 };
const LOW_SIDE = { dayCount: 20, averageMood: 3 };

test.each([
  [{ kind: 'pact', pact: buildPactSummary({ title: 'Run' }) }, 'you checked in to Run'],
  [{ kind: 'allPacts' }, 'you kept all your pacts'],
  [{ kind: 'sleepMinutes', threshold: 435 }, 'with at least 7 h 15 min of sleep'],
  [{ kind: 'stepCount', threshold: 8000 }, 'with at least 8,000 steps'],
])('describes a higher mood %#', (factor, expected) => {
  const { sentence } = describeClue({ factor, present: HIGH_SIDE, absent: LOW_SIDE });
  expect(sentence).toBe(`Your mood was higher on days ${expected}.`);
});

test('describes a lower mood', () => {
  const clue = { factor: { kind: 'tag', tag: 'stress' }, present: LOW_SIDE, absent: HIGH_SIDE };
  expect(describeClue(clue).sentence).toBe('Your mood was lower on days you tagged “Stress”.');
});
