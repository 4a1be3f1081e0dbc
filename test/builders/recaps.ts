import type { Builder } from './Builder';
import { buildTerms } from './pacts';
import { buildRound } from './rounds';
import { buildFriend, buildPerson } from './users';

export const buildStanding: Builder<'Standing'> = (overrides) => ({
  participantId: 'participant-1',
  person: buildPerson(),
  hasLeft: false,
  rank: 1,
  keptCount: 3,
  dueCount: 3,
  missCount: 0,
  isTreater: false,
  misses: [],
  ...overrides,
});

export const buildRecap: Builder<'Recap'> = (overrides) => ({
  pact: { id: 'pact-1', state: 'active', terms: buildTerms(), isOwner: true },
  round: buildRound({ state: 'recap' }),
  outcome: 'nobody',
  standings: [
    buildStanding(),
    buildStanding({ person: buildFriend(), participantId: 'participant-2' }),
  ],
  keptCount: 6,
  dueCount: 6,
  revisedAt: null,
  challenges: [],
  dayOffRequests: [],
  meal: { slots: [] },
  ...overrides,
});
