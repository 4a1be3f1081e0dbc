import fc from 'fast-check';

import { createTrack, sampleTrack } from './keyframes';

test('an absent track gives the rest value', () => {
  expect(sampleTrack(undefined, 0.5, 1)).toBe(1);
});

test('a track holds its first value before its start', () => {
  expect(sampleTrack(createTrack([3, 9], 0.4, 0.6), 0.1, 0)).toBe(3);
});

test('a track holds its last value after its end', () => {
  expect(sampleTrack(createTrack([3, 9], 0.4, 0.6), 0.9, 0)).toBe(9);
});

test('a track passes through each keyframe', () => {
  expect(sampleTrack(createTrack([0, 10, 4]), 0.5, 0)).toBe(10);
});

test('a sample never leaves the range of the keyframe values', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: -400, max: 400 }), { minLength: 1 });
  const progressArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(valuesArbitrary, progressArbitrary, (values, progress) => {
      const sample = sampleTrack(createTrack(values), progress, 0);
      expect(sample).toBeGreaterThanOrEqual(Math.min(...values));
      expect(sample).toBeLessThanOrEqual(Math.max(...values));
    }),
    { seed: 1 },
  );
});
