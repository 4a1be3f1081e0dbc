import { expect, test } from 'vitest';
import { computeStandings } from '../../src/domain/standings.js';

const scoreMisses = (missCounts: number[]) =>
  missCounts.map((missCount) => ({ missCount, keptCount: 7 - missCount }));

test.each([
  [[0, 0], 'nobody', [false, false]],
  [[2, 2], 'everyone', [false, false]],
  [[0, 1, 2], 'treaters', [false, false, true]],
  [[1, 2, 2], 'treaters', [false, true, true]],
])('the misses %j give the outcome %s and the treaters %j', (missCounts, outcome, flags) => {
  const standings = flags.map((isTreater) => ({ isTreater }));
  expect(computeStandings(scoreMisses(missCounts))).toMatchObject({ outcome, standings });
});

test('tied members share a rank', () => {
  const { standings } = computeStandings(scoreMisses([3, 1, 1]));
  expect(standings.map((standing) => standing.rank)).toEqual([1, 1, 3]);
});

test('a member with nothing due ranks last and does not break a tie', () => {
  const result = computeStandings([{ keptCount: 0, missCount: 0 }, ...scoreMisses([1, 1])]);
  const standings = [{ rank: 1 }, { rank: 1 }, { rank: 3, dueCount: 0 }];
  expect(result).toMatchObject({ outcome: 'everyone', standings });
});

test('the only member with anything due treats after a miss', () => {
  const result = computeStandings([{ keptCount: 0, missCount: 0 }, ...scoreMisses([1])]);
  const standings = [{ isTreater: true }, { isTreater: false }];
  expect(result).toMatchObject({ outcome: 'treaters', standings });
});
