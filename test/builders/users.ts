import type { Builder } from './Builder';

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
