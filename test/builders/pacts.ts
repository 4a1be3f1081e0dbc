import type { Builder } from './Builder';
import { buildGridRow, buildPactRound, buildRound } from './rounds';
import { buildFriend, buildPerson } from './users';

export const buildTerms: Builder<'Terms'> = (overrides) => ({
  title: 'Read 20 pages',
  habit: { type: 'custom' },
  days: [0, 1, 2, 3, 4, 5, 6],
  holidayRegion: null,
  roundDays: 3,
  maxMembers: 6,
  stakes: null,
  ...overrides,
});

export const buildPact: Builder<'Pact'> = (overrides) => ({
  id: 'pact-1',
  state: 'active',
  terms: buildTerms(),
  timeZone: null,
  owner: buildPerson(),
  isOwner: true,
  membership: 'active',
  memberCount: 2,
  members: [buildPerson(), buildFriend()].map((person) => ({ ...person, lastKeptDate: null })),
  invite: { code: 'K7M2QX', url: 'https://example.com/join/K7M2QX' },
  round: buildPactRound(),
  ...overrides,
});

export const buildPactSummary: Builder<'PactSummary'> = (overrides) => ({
  id: 'pact-1',
  title: buildTerms().title,
  habit: buildTerms().habit,
  hasMoney: false,
  ...overrides,
});

export const buildPactDetail: Builder<'PactDetail'> = (overrides) => ({
  pact: buildPact(),
  joinRequests: [],
  grid: [buildGridRow(), buildGridRow({ person: buildFriend(), participantId: 'participant-2' })],
  gridWeekStartDate: '2027-01-18',
  earlierKeptCount: 0,
  holidays: [],
  rounds: [buildRound()],
  challenges: [],
  dayOffRequests: [],
  sentNudges: [],
  recentMisses: [],
  ...overrides,
});

export const buildInvite: Builder<'Invite'> = (overrides) => ({
  code: 'K7M2QX',
  pactId: 'pact-1',
  terms: buildTerms(),
  timeZone: null,
  ownerName: 'Theo',
  ownerSpecies: 'cat',
  memberCount: 1,
  state: 'recruiting',
  isFull: false,
  holidays: [],
  membership: 'none',
  ...overrides,
});
