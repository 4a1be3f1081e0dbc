import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decidePoll, VOTE_CHOICES, type Tally } from '../../src/domain/polls.js';
import { PROPERTY_OPTIONS } from './arbitraries.js';

const tallyArbitrary = fc.record({
  yesCount: fc.nat(8),
  noCount: fc.nat(8),
  remainingCount: fc.nat(8),
});
const choiceArbitrary = fc.constantFrom(...VOTE_CHOICES);

/** Every tally that the remaining voters can produce, abstentions included. */
function listFinalTallies({ yesCount, noCount, remainingCount }: Tally) {
  const counts = Array.from({ length: remainingCount + 1 }, (_, count) => count);
  return counts.flatMap((addedYes) =>
    counts
      .filter((addedNo) => addedYes + addedNo <= remainingCount)
      .map((addedNo) => ({
        yesCount: yesCount + addedYes,
        noCount: noCount + addedNo,
        remainingCount: 0,
      })),
  );
}

test('an expired poll follows the votes cast, whoever has not voted', () => {
  const property = fc.property(tallyArbitrary, choiceArbitrary, (tally, tieResult) => {
    const expected = (['no', tieResult, 'yes'] as const)[
      Math.sign(tally.yesCount - tally.noCount) + 1
    ];
    expect(decidePoll(tally, { tieResult, hasExpired: true })).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('an open poll is decided exactly when every continuation gives the same result', () => {
  const property = fc.property(tallyArbitrary, choiceArbitrary, (tally, tieResult) => {
    const results = new Set(
      listFinalTallies(tally).map((final) => decidePoll(final, { tieResult, hasExpired: true })),
    );
    const expected = results.size === 1 ? [...results][0] : null;
    expect(decidePoll(tally, { tieResult, hasExpired: false })).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
