import {
  buildCheckIn,
  buildFriend,
  buildPactSummary,
  buildPerson,
  NOW,
  TODAY,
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

const OPEN_POLL = {
  pact: buildPactSummary(),
  roundId: 'round-1',
  person: buildFriend(),
  openedAt: NOW,
  closesAt: '2027-01-20T12:00:00.000Z',
  resolvedAt: null,
  tally: { yesCount: 0, noCount: 0, remainingCount: 3 },
  viewerVote: null,
  canVote: true,
  outcome: 'open',
} as const;

export const buildChallenge: Builder<'Challenge'> = (overrides) => ({
  ...OPEN_POLL,
  id: 'challenge-1',
  checkIn: buildCheckIn({ userId: 'user-2', status: 'challenged' }),
  openedBy: buildPerson({ id: 'user-3', displayName: 'Ava' }),
  reason: 'That photo is from last week',
  ...overrides,
});

export const buildDayOffRequest: Builder<'DayOffRequest'> = (overrides) => ({
  ...OPEN_POLL,
  id: 'day-off-1',
  dates: ['2027-01-20'],
  openedBy: buildFriend(),
  reason: 'Down with the flu',
  ...overrides,
});

export const buildNudge: Builder<'Nudge'> = (overrides) => ({
  pact: buildPactSummary(),
  roundId: 'round-1',
  date: TODAY,
  from: buildPerson(),
  targetUserId: 'user-2',
  closesAt: `${TODAY}T23:59:59.999Z`,
  createdAt: NOW,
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
