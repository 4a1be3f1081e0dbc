import { buildChallenge } from '@test/outcomeBuilders';

import { describeChallenge } from './describeChallenge';

test.each([
  ['upheld', 2, 1, 'The group voted that it counts'],
  ['upheld', 1, 1, 'A tie always keeps'],
  ['upheld', 0, 0, 'Nobody voted'],
  ['rejected', 1, 2, 'voted it out'],
] as const)('explains %s at %i to %i', (outcome, yesCount, noCount, expectedText) => {
  const challenge = buildChallenge({ outcome, tally: { yesCount, noCount, remainingCount: 0 } });
  expect(describeChallenge(challenge, 'resolved').message).toContain(expectedText);
});
