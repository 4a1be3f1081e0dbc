export interface Score {
  keptCount: number;
  missCount: number;
}

interface Standings<Entry> {
  outcome: 'treaters' | 'nobody' | 'everyone';
  standings: (Entry & { rank: number; dueCount: number; isTreater: boolean })[];
}

const getDueCount = (score: Score): number => score.keptCount + score.missCount;

/** Fewest misses first, then most kept. A member who had nothing due comes last. */
function compareScores(first: Score, second: Score): number {
  return (
    Number(getDueCount(first) === 0) - Number(getDueCount(second) === 0) ||
    first.missCount - second.missCount ||
    second.keptCount - first.keptCount
  );
}

function getOutcome(scores: Score[], maxMissCount: number): Standings<Score>['outcome'] {
  if (maxMissCount === 0) return 'nobody';
  const dueScores = scores.filter((score) => getDueCount(score) > 0);
  // A member with nothing due does not break a tie, but a tie takes two.
  const comparedScores = dueScores.length > 1 ? dueScores : scores;
  const isTie = comparedScores.every((score) => score.missCount === maxMissCount);
  return isTie ? 'everyone' : 'treaters';
}

/** Everyone tied on the most misses treats, unless that is all members: then each covers their own. */
export function computeStandings<Entry extends Score>(entries: Entry[]): Standings<Entry> {
  const maxMissCount = Math.max(0, ...entries.map((entry) => entry.missCount));
  const outcome = getOutcome(entries, maxMissCount);
  const standings = entries.toSorted(compareScores).map((entry, _index, sorted) => ({
    ...entry,
    rank: sorted.findIndex((other) => compareScores(other, entry) === 0) + 1,
    dueCount: getDueCount(entry),
    isTreater: outcome === 'treaters' && entry.missCount === maxMissCount,
  }));
  return { outcome, standings };
}
