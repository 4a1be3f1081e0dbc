import type { Schemas } from '@/shared/api/types';

import { buildFriend, buildPactSummary, NOW } from './builders';

type InboxItem = Schemas['InboxItem'];

/** An unread item with the fields of every kind, so that `type` alone selects a valid one. */
export function buildInboxItem(overrides: Partial<InboxItem> = {}): InboxItem {
  const fields = {
    id: 'item-1',
    pact: buildPactSummary(),
    createdAt: NOW,
    isRead: false,
    person: buildFriend(),
    roundId: 'round-1',
    roundIndex: 2,
    roundDays: 14,
    startDate: '2027-01-20',
    date: '2027-01-19',
    checkInId: 'check-in-1',
    seal: '🧡',
    text: 'Nice one!',
    helpRequestId: 'help-1',
    challengeId: 'challenge-1',
    dayOffRequestId: 'day-off-1',
    isApproved: true,
    outcome: 'upheld',
    mealTime: '2027-01-23T19:00:00.000Z',
  } as const;
  return { ...fields, dates: ['2027-01-20'], type: 'cheer', ...overrides };
}
