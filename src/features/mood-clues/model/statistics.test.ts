import { computeTwoSidedPValue, selectSignificant, testAssociation } from './statistics';

test.each([
  [0, 1],
  [1.959964, 0.05],
  [-3.290527, 0.001],
  [Infinity, 0],
])('a z-score of %d has the tabulated p-value %d', (zScore, expected) => {
  expect(computeTwoSidedPValue(zScore)).toBeCloseTo(expected, 5);
});

test.each([
  { pValues: [0.04, 0.01, 0.02], expected: [0.01, 0.02, 0.04] },
  { pValues: [0.01, 0.03, 0.04], expected: [0.01] },
  { pValues: [0.02, 0.02, 0.02], expected: [] },
])('Holm’s method at 5% selects $expected from $pValues', ({ pValues, expected }) => {
  const results = pValues.map((pValue) => ({ pValue }));
  expect(selectSignificant(results, 0.05).map(({ pValue }) => pValue)).toEqual(expected);
});

function buildObservations(getMood) {
  return Array.from({ length: 40 }, (_, dayIndex) => ({
    dayIndex,
    isPresent: dayIndex < 20,
    mood: getMood(dayIndex),
  }));
}

test('a constant mood is no evidence', () => {
  expect(testAssociation(buildObservations(() => 3))).toBeCloseTo(1, 5);
});

test('one good spell that overlaps one run of a factor is weak evidence', () => {
  const observations = buildObservations((dayIndex) => (dayIndex < 16 ? 5 : 3));
  expect(testAssociation(observations)).toBeGreaterThan(0.05);
});
