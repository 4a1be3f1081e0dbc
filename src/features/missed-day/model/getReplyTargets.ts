import type { CheerTarget } from '@/features/cheers/model/cheerTarget';
import type { Cheer, Pact, Person } from '@/shared/api/types';

export type ReplyTarget = { person: Person; target: CheerTarget };

/**
 * One target for each sender who can be answered. A cheer needs a day of its recipient, so a reply
 * goes to the sender's latest check-in, and a sender without one in the round gets no target.
 */
export function getReplyTargets(messages: readonly Cheer[], pacts: readonly Pact[]): ReplyTarget[] {
  const targets = new Map<string, ReplyTarget>();
  for (const { from, pactId } of messages) {
    const pact = pacts.find(({ id }) => id === pactId);
    const date = pact?.members.find(({ id }) => id === from.id)?.lastKeptDate;
    if (!pact?.round || !date || date < pact.round.startDate) continue;
    const target = {
      pactId,
      roundId: pact.round.id,
      date,
      checkInId: null,
      targetUserId: from.id,
      targetName: from.displayName,
    };
    targets.set(from.id, { person: from, target });
  }
  return [...targets.values()];
}
