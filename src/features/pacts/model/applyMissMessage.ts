import type { Cheer, PactDetail, Schemas } from '@/shared/api/types';

function lacksMessage(miss: Schemas['Miss'], cheer: Cheer): boolean {
  const isTarget =
    miss.roundId === cheer.roundId &&
    miss.date === cheer.date &&
    miss.person.id === cheer.targetUserId;
  return isTarget && !miss.messages.some(({ id }) => id === cheer.id);
}

/** Adds `cheer` to the recent miss that it is for, if any. It is pure and idempotent. */
export function applyMissMessage(detail: PactDetail, cheer: Cheer): PactDetail {
  return {
    ...detail,
    recentMisses: detail.recentMisses.map((miss) =>
      lacksMessage(miss, cheer) ? { ...miss, messages: [...miss.messages, cheer] } : miss,
    ),
  };
}
