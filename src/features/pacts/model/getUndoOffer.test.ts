import {
  buildCheckIn,
  buildDay,
  buildPact,
  buildPactRound,
  buildTerms,
  NOW,
  TODAY,
} from '@test/builders';

import { getUndoOffer } from './getUndoOffer';

const CLOSES_AT = `${TODAY}T12:15:00.000Z`;

function getOffer({ checkIn = buildCheckIn(), now = NOW, ...pactOverrides } = {}) {
  const days = [buildDay({ status: checkIn ? 'kept' : 'pending', checkIn, closesAt: CLOSES_AT })];
  const pact = buildPact({ round: buildPactRound({ days }), ...pactOverrides });
  return getUndoOffer(pact, new Date(now));
}

test('is offered up to the last instant of the window', () => {
  expect(getOffer({ now: CLOSES_AT })).toMatchObject({ kind: 'mistake' });
});

test('is a slip in a quit pact', () => {
  expect(getOffer({ terms: buildTerms({ habit: { type: 'quit' } }) }).kind).toBe('slip');
});

test.each([
  ['without a check-in', { checkIn: null }],
  ['after the window', { now: `${TODAY}T12:15:00.001Z` }],
  ['for a challenged check-in', { checkIn: buildCheckIn({ status: 'challenged' }) }],
  ['for a check-in that survived a vote', { checkIn: buildCheckIn({ wasChallenged: true }) }],
  ['in an ended pact', { state: 'ended' }],
])('is not offered %s', (_name, overrides) => {
  expect(getOffer(overrides)).toBeNull();
});
