import {
  buildCheckIn,
  buildFriend,
  buildPactSummary,
  buildPerson,
  NOW,
  type Builder,
} from './builders';

export const buildMiss: Builder<'Miss'> = (overrides) => ({
  pact: buildPactSummary(),
  person: buildPerson(),
  roundId: 'round-1',
  date: '2027-01-18',
  kind: 'missed_day',
  missCount: 1,
  messages: [],
  ...overrides,
});

export const buildChallenge: Builder<'Challenge'> = (overrides) => ({
  id: 'challenge-1',
  pact: buildPactSummary(),
  roundId: 'round-1',
  checkIn: buildCheckIn({ userId: 'user-2', status: 'challenged' }),
  person: buildFriend(),
  openedBy: buildPerson({ id: 'user-3', displayName: 'Ava' }),
  reason: 'That photo is from last week',
  openedAt: NOW,
  closesAt: '2027-01-20T12:00:00.000Z',
  resolvedAt: null,
  tally: { yesCount: 0, noCount: 0, remainingCount: 3 },
  viewerVote: null,
  canVote: true,
  outcome: 'open',
  ...overrides,
});

export const buildMealSlot: Builder<'MealSlot'> = (overrides) => ({
  id: 'slot-1',
  startsAt: '2027-01-23T19:00:00.000Z',
  isPicked: false,
  isConfirmed: false,
  pickCount: 0,
  pickedBy: [],
  ...overrides,
});
