import { runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { assertOwner, createNotMemberError } from '../pacts/access.js';
import { lockMemberRound } from '../rounds/access.js';
import type { RoundRecord } from '../rounds/queries.js';
import { findSlot, getMeal, type SlotRecord } from './queries.js';
import type { Meal } from './schemas.js';

interface Actor {
  userId: string;
  role: 'member' | 'owner';
}

/** Runs `action` under the lock of an ended round, and returns the resulting meal. */
export function changeMeal(
  dependencies: Dependencies,
  { roundId, userId, role }: Actor & { roundId: string },
  action: (change: Change, round: RoundRecord) => Promise<void>,
): Promise<Meal> {
  return runChange(dependencies, async (change) => {
    const { round, pact } = await lockMemberRound(change.transaction, roundId, userId);
    if (role === 'owner') assertOwner(pact, userId);
    const { pactId } = round;
    if (round.state === 'active' && change.now < round.endsAt) {
      throw new ApiError('round_not_ended', `Round ${round.index} is still active`);
    }
    await action(change, round);
    change.afterCommit((publisher) =>
      publisher.publish({ pactId }, 'meal:update', { pactId, roundId }),
    );
    return getMeal(change.transaction, roundId, userId);
  });
}

export async function changeSlot(
  dependencies: Dependencies,
  { slotId, ...actor }: Actor & { slotId: string },
  action: (change: Change, slot: SlotRecord, round: RoundRecord) => Promise<void>,
): Promise<Meal> {
  const slot = await findSlot(dependencies.pool, slotId);
  if (!slot) throw createNotMemberError();
  return changeMeal(dependencies, { ...actor, roundId: slot.roundId }, async (change, round) => {
    // The owner may have removed the slot before the lock was granted.
    if (!(await findSlot(change.transaction, slotId))) throw createNotMemberError();
    await action(change, slot, round);
  });
}
