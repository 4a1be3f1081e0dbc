import { buildPactSummary, buildPetSummary, NOW, TODAY, type Builder } from './builders';

export const buildTraitEvent: Builder<'TraitEvent'> = (overrides) => ({
  id: '1',
  cause: 'early_check_in',
  trait: 'disciplined',
  points: 2,
  pact: buildPactSummary(),
  friend: null,
  createdAt: NOW,
  ...overrides,
});

export const buildPetDetail: Builder<'PetDetail'> = (overrides) => ({
  summary: buildPetSummary(),
  hatchedAt: '2027-01-01T09:00:00.000Z',
  scores: { energetic: 0, gentle: 0, curious: 0, disciplined: 0 },
  events: [],
  collection: [
    { item: { type: 'decoration', decoration: 'ball' }, isOwned: false },
    { item: { type: 'seal', seal: '🌈' }, isOwned: false },
  ],
  ...overrides,
});

export const buildDailyGift: Builder<'DailyGift'> = (overrides) => ({
  date: TODAY,
  gift: { type: 'decoration', decoration: 'ball' },
  ownedCount: 1,
  totalCount: 20,
  pet: buildPetSummary({ lastGiftDate: TODAY, decorations: ['ball'] }),
  ...overrides,
});

export const buildPostcard: Builder<'Postcard'> = (overrides) => ({
  id: 'postcard-1',
  destination: 'beach',
  messageIndex: 0,
  visitNumber: 1,
  friend: null,
  arrivedAt: NOW,
  isSeen: false,
  ...overrides,
});

export const buildAlbum: Builder<'Album'> = (overrides) => ({
  entries: [
    { destination: 'beach', visitCount: 1, postcards: [buildPostcard({ isSeen: true })] },
    { destination: 'lighthouse', visitCount: 0, postcards: [] },
  ],
  unseenPostcards: [],
  ...overrides,
});

export const buildPetChat: Builder<'PetChat'> = (overrides) => ({
  id: 'chat-1',
  date: TODAY,
  scriptId: 'hello',
  personality: 'gentle',
  friend: null,
  pact: null,
  count: null,
  replyIndexes: [],
  createdAt: NOW,
  ...overrides,
});

export const buildPetChatState: Builder<'PetChatState'> = (overrides) => ({
  date: TODAY,
  chat: null,
  personality: 'gentle',
  streakCount: 0,
  events: [],
  recentScriptIds: [],
  thread: { items: [], nextCursor: null },
  ...overrides,
});
