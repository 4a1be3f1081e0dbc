import { buildChallenge, buildDayOffRequest } from '@test/outcomeBuilders';

import { describePoll } from './describePoll';

test.each([
  ['upheld', 2, 1, 'The group voted that it counts'],
  ['upheld', 1, 1, 'A tie always keeps'],
  ['upheld', 0, 0, 'Nobody voted'],
  ['rejected', 1, 2, 'voted it out'],
] as const)('explains %s at %i to %i', (outcome, yesCount, noCount, expectedText) => {
  const challenge = buildChallenge({ outcome, tally: { yesCount, noCount, remainingCount: 0 } });
  expect(describePoll(challenge, 'resolved').message).toContain(expectedText);
});

test.each([
  ['approved', 2, 1, 'the streak is safe'],
  ['declined', 1, 2, 'didn’t get a majority'],
  ['declined', 1, 1, 'takes more yes than no'],
  ['declined', 0, 0, 'Nobody voted'],
] as const)('explains a day off %s at %i to %i', (outcome, yesCount, noCount, expectedText) => {
  const request = buildDayOffRequest({ outcome, tally: { yesCount, noCount, remainingCount: 0 } });
  expect(describePoll(request, 'resolved').message).toContain(expectedText);
});
