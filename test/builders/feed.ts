import type { Builder } from './Builder';
import { NOW, TODAY } from './dates';
import { buildFriend, buildPerson } from './users';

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
