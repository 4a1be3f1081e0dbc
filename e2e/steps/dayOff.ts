import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/shared/api/types';

import type { TestUser } from '../support/scenarios';

export function requestDayOff(
  user: TestUser,
  roundId: string,
  dates: string[],
): Promise<Schemas['DayOffRequest']> {
  const reason = 'Down with the flu, and sleeping all day.';
  return user.api.post('/day-off-requests', { id: randomUUID(), roundId, dates, reason });
}

export function voteOnDayOff(
  voter: TestUser,
  requestId: string,
  choice: Schemas['VoteChoice'],
): Promise<void> {
  return voter.api.post(`/day-off-requests/${requestId}/vote`, { choice });
}
