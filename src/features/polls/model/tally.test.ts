import { addVote, getLatestTally } from './tally';

const earlierTally = { yesCount: 1, noCount: 0, remainingCount: 2 };
const laterTally = { yesCount: 1, noCount: 1, remainingCount: 1 };

test('takes a tally with more votes', () => {
  expect(getLatestTally(earlierTally, laterTally)).toBe(laterTally);
});

test('ignores a tally that arrives out of order', () => {
  expect(getLatestTally(laterTally, earlierTally)).toBe(laterTally);
});

test('moves an added vote from the remaining count to its choice', () => {
  expect(addVote(earlierTally, 'no')).toEqual(laterTally);
});
