import { buildRound } from '@test/builders';

import { getRoundProgress } from './getRoundProgress';
import { getDateRange } from './roundDates';

const buildRoundEndingAt = (endsAt) =>
  buildRound({ startDate: '2027-01-10', endDate: '2027-01-23', endsAt });

test.each([
  ['2027-01-24T00:00:00Z', ['2027-01-10', '2027-01-23']],
  ['2027-01-12T15:00:00Z', ['2027-01-10', '2027-01-12']],
  ['2027-01-09T15:00:00Z', ['2027-01-09', '2027-01-09']],
])('a round that ended at %s ran for %j', (endsAt, expectedRange) => {
  expect(getDateRange(buildRoundEndingAt(endsAt))).toEqual(expectedRange);
});

test('the progress stops on the day that the pact was ended', () => {
  const round = buildRoundEndingAt('2027-01-12T15:00:00Z');
  expect(getRoundProgress(round, new Date('2027-01-20T12:00:00Z')).dayNumber).toBe(3);
});
