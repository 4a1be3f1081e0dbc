import type { Builder } from './Builder';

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
