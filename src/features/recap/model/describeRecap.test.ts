import type { Schemas } from '@/shared/api/types';
import { buildFriend, buildRecap, buildStanding, buildTerms } from '@test/builders';

import { getRecapHeadline, getRecapSummary } from './describeRecap';

type Outcome = Schemas['Recap']['outcome'];

const STAKES = { text: 'wears a silly hat', amountNote: null };

function buildTreater(name: string | null) {
  const person = name === null ? null : buildFriend({ id: name, displayName: name });
  return buildStanding({ person, rank: 2, isTreater: true });
}

function getHeadline(
  stakes: typeof STAKES | null,
  outcome: Outcome,
  treaterNames: (string | null)[],
) {
  const standings = [buildStanding({ person: buildFriend() }), ...treaterNames.map(buildTreater)];
  const pact = { ...buildRecap().pact, terms: buildTerms({ stakes }) };
  return getRecapHeadline(buildRecap({ pact, outcome, standings }), 'Mina');
}

test.each<[Outcome, (string | null)[], string]>([
  ['treaters', ['Ada'], 'This one’s on Ada'],
  ['treaters', ['Mina'], 'This one’s on you'],
  ['treaters', ['Ada', 'Mina'], 'This one’s on you and Ada'],
  ['treaters', ['Ada', 'Joon', 'Sora', 'Kai'], 'This one’s on Ada, Joon and 2 others'],
  ['treaters', [null], 'This one’s on a former member'],
  ['nobody', [], 'Nobody treats'],
  ['everyone', [], 'Everyone covers their own'],
])('with stakes, words the outcome %s for %j', (outcome, treaterNames, expectedHeadline) => {
  expect(getHeadline(STAKES, outcome, treaterNames)).toBe(expectedHeadline);
});

test.each<[Outcome, string]>([
  ['treaters', 'Bragging rights go to Theo'],
  ['nobody', 'A perfect round'],
  ['everyone', 'It’s a tie'],
])('without stakes, words the outcome %s', (outcome, expectedHeadline) => {
  expect(getHeadline(null, outcome, ['Ada'])).toBe(expectedHeadline);
});

test('does not call a round with nothing due perfect', () => {
  const recap = buildRecap({ outcome: 'nobody', keptCount: 0, dueCount: 0 });
  expect(getRecapHeadline(recap, null)).toBe('No result this time');
});

test('gives no bragging rights to the only member who missed', () => {
  const standings = [buildStanding({ rank: 1, isTreater: true })];
  const pact = { ...buildRecap().pact, terms: buildTerms({ stakes: null }) };
  const recap = buildRecap({ pact, outcome: 'treaters', standings });
  expect(getRecapHeadline(recap, null)).toBe('No result this time');
});

test('gives no total for a round with nothing due', () => {
  expect(getRecapSummary(buildRecap({ keptCount: 0, dueCount: 0 }))).toBe(
    'The round ended before anything was due',
  );
});

test('encourages the group when keptCount is 0', () => {
  expect(getRecapSummary(buildRecap({ keptCount: 0, dueCount: 2 }))).toBe(
    'A tough round. The next is a fresh start',
  );
});
