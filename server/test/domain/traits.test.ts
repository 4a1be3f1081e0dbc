import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getPersonality, TRAITS } from '../../src/domain/traits.js';
import { PROPERTY_OPTIONS } from './arbitraries.js';

// A narrow range makes ties frequent.
const scoreArbitrary = fc.nat(3);
const scoresArbitrary = fc.record({
  energetic: scoreArbitrary,
  gentle: scoreArbitrary,
  curious: scoreArbitrary,
  disciplined: scoreArbitrary,
});
const traitArbitrary = fc.constantFrom(...TRAITS);

test('the personality has the top score', () => {
  const property = fc.property(scoresArbitrary, traitArbitrary, (scores, current) => {
    expect(scores[getPersonality(scores, current)]).toBe(Math.max(...Object.values(scores)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the personality changes only when another trait is strictly ahead', () => {
  const property = fc.property(scoresArbitrary, traitArbitrary, (scores, current) => {
    const isOvertaken = TRAITS.some((trait) => scores[trait] > scores[current]);
    expect(getPersonality(scores, current) !== current).toBe(isOvertaken);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
