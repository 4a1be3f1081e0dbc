import type { Schemas } from '@/shared/api/types';

export type Builder<Name extends keyof Schemas> = (
  overrides?: Partial<Schemas[Name]>,
) => Schemas[Name];
type PactRound = NonNullable<Schemas['Pact']['round']>;

/** The defaults describe user-1 (Mina) on the first day of a round, with all times in UTC. */
export const TODAY = '2027-01-19';
export const NOW = `${TODAY}T12:00:00.000Z`;

export const buildPerson: Builder<'Person'> = (overrides) => ({
  id: 'user-1',
  displayName: 'Mina',
  species: 'shiba',
  ...overrides,
});

export const buildFriend: Builder<'Person'> = (overrides) =>
  buildPerson({ id: 'user-2', displayName: 'Theo', species: 'cat', ...overrides });

export const buildUser: Builder<'User'> = (overrides) => ({
  id: 'user-1',
  email: 'mina@example.com',
  displayName: 'Mina',
  timeZone: 'UTC',
  createdAt: '2027-01-01T09:00:00.000Z',
  proUntil: null,
  usageStats: false,
  contentVersion: 0,
  pet: { name: 'Mochi', species: 'shiba' },
  pro: { isActive: false, source: null, subscription: null },
  plan: {
    maxMembers: 12,
    roundDays: [3, 7, 14],
    species: ['shiba', 'cat'],
    canCreateMoneyPact: true,
    proLimits: {
      maxMembers: 30,
      roundDays: [3, 7, 14, 30, 90],
      species: ['shiba', 'cat', 'rabbit', 'panda'],
    },
  },
  ...overrides,
});

export const buildSession: Builder<'Session'> = (overrides) => ({
  token: 'session-token',
  user: buildUser(),
  ...overrides,
});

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

export const buildDay: Builder<'Day'> = ({ date = TODAY, ...overrides } = {}) => ({
  date,
  status: 'pending',
  opensAt: `${date}T00:00:00.000Z`,
  closesAt: `${date}T23:59:59.999Z`,
  targetAt: null,
  timeZone: 'UTC',
  opensLabel: '00:00',
  closesLabel: '23:59',
  offReason: null,
  holidayName: null,
  checkIn: null,
  ...overrides,
});

export const buildRound: Builder<'Round'> = (overrides) => ({
  id: 'round-1',
  index: 1,
  state: 'active',
  startDate: TODAY,
  endDate: '2027-01-21',
  endsAt: '2027-01-21T23:59:59.999Z',
  settlesAt: '2027-01-21T23:59:59.999Z',
  ...overrides,
});

/** A round as it appears in `Pact.round`, with the viewer's days. */
export function buildPactRound(overrides: Partial<PactRound> = {}): PactRound {
  const days = [TODAY, '2027-01-20', '2027-01-21'].map((date) => buildDay({ date }));
  return { ...buildRound(), days, weeks: [], hasHealthCheckIns: false, ...overrides };
}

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

export const buildPetSummary: Builder<'PetSummary'> = (overrides) => ({
  personality: 'gentle',
  lastGiftDate: null,
  lastChatDate: null,
  seals: [],
  decorations: [],
  adventure: null,
  unseenPostcardAt: null,
  ...overrides,
});

export const buildHome: Builder<'Home'> = (overrides) => ({
  streak: { count: 0, lastKeptDate: null },
  pet: buildPetSummary(),
  pacts: [],
  joinRequests: [],
  helpRequests: [],
  challenges: [],
  dayOffRequests: [],
  hasUnseenMiss: false,
  unreadCount: 0,
  ...overrides,
});

export const buildGridRow: Builder<'GridRow'> = (overrides) => ({
  person: buildPerson(),
  participantId: 'participant-1',
  hasLeft: false,
  days: buildPactRound().days,
  statuses: (overrides?.days ?? buildPactRound().days).map(({ status }) => status),
  weightPctChanges: [],
  weeks: [],
  keptCount: 0,
  missCount: 0,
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

export const buildCheckIn: Builder<'CheckIn'> = (overrides) => ({
  id: 'check-in-1',
  pactId: 'pact-1',
  roundId: 'round-1',
  userId: 'user-1',
  date: TODAY,
  seal: '🔥',
  checkedInAt: NOW,
  receivedAt: NOW,
  isSyncedLater: false,
  status: 'valid',
  source: 'manual',
  minutes: null,
  weightPctChange: null,
  photoId: null,
  ...overrides,
});

export const buildCheer: Builder<'Cheer'> = (overrides) => ({
  id: 'cheer-1',
  pactId: 'pact-1',
  roundId: 'round-1',
  date: TODAY,
  checkInId: 'check-in-1',
  targetUserId: 'user-1',
  from: buildFriend(),
  seal: '👏',
  text: 'Nice one!',
  createdAt: NOW,
  ...overrides,
});

export const buildFeedItem: Builder<'FeedItem'> = ({
  person = buildPerson(),
  ...overrides
} = {}) => ({
  checkIn: buildCheckIn({ userId: person.id }),
  person,
  cheers: [],
  challenge: null,
  challengeableUntil: '2027-01-20T12:00:00.000Z',
  ...overrides,
});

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

export const buildPactSummary: Builder<'PactSummary'> = (overrides) => ({
  id: 'pact-1',
  title: buildTerms().title,
  habit: buildTerms().habit,
  hasMoney: false,
  ...overrides,
});
