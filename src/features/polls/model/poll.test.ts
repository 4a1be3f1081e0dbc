import { buildPerson, NOW } from '@test/builders';
import { buildChallenge } from '@test/outcomeBuilders';

import { getPollState } from './poll';

test.each([
  ['canVote', {}],
  ['voted', { viewerVote: 'yes', canVote: false }],
  ['subject', { person: buildPerson(), canVote: false }],
  ['ineligible', { canVote: false }],
  ['counting', { closesAt: NOW }],
  ['resolved', { resolvedAt: NOW, viewerVote: 'no' }],
] as const)('gives the state %s', (expectedState, overrides) => {
  expect(getPollState(buildChallenge(overrides), 'user-1', new Date(NOW))).toBe(expectedState);
});
