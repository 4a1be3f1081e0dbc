import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { findChallengeId } from '../challenges/queries.js';
import { createNotMemberError } from '../pacts/access.js';
import { lockUserRounds } from '../rounds/queries.js';
import { reviseScores } from '../rounds/scores.js';
import type { Caller } from '../users/caller.js';
import { findCheckIn } from './queries.js';
import type { CheckIn } from './schemas.js';
import { deleteCheckIn, getCheckInDeadline, insertUndo } from './undo-queries.js';

/** The device's time can be trusted, because a backdated undo only adds a miss for its sender. */
async function assertUndoable(
  { transaction, now }: Change,
  checkIn: CheckIn,
  undoneAt = now,
): Promise<void> {
  if (await findChallengeId(transaction, checkIn.id)) {
    throw new ApiError('undo_challenged', 'checkInId: has a challenge', { field: 'checkInId' });
  }
  const closesAt = await getCheckInDeadline(transaction, checkIn.id);
  if (undoneAt > closesAt && now > closesAt) {
    const message = `undoneAt: the window closed at ${closesAt.toISOString()}`;
    throw new ApiError('undo_too_late', message, { field: 'undoneAt' });
  }
}

function queueUndoEvents(change: Change, { id, pactId, roundId, userId, date }: CheckIn): void {
  const payload = { id, pactId, roundId, userId, date };
  change.afterCommit((publisher) =>
    publisher.publishContent({ pactId, authorIds: [userId] }, 'checkin:undone', payload),
  );
  queuePactUpdate(change, pactId);
}

/** Trait points, the adventure and the referral credit stay, so a redo earns none of them again. */
export function undoCheckIn(
  dependencies: Dependencies,
  caller: Caller,
  { checkInId, undoneAt }: { checkInId: string; undoneAt?: Date },
): Promise<void> {
  return runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    // The check-in can still be in flight to any of these rounds, whose lock it needs too.
    const rounds = await lockUserRounds(transaction, caller.id);
    await insertUndo(transaction, { id: checkInId, userId: caller.id }, now);
    const checkIn = await findCheckIn(transaction, checkInId);
    if (!checkIn) return;

    const round = rounds.find(({ id }) => id === checkIn.roundId);
    if (!round || checkIn.userId !== caller.id) throw createNotMemberError();
    await assertUndoable(change, checkIn, undoneAt);
    await deleteCheckIn(transaction, checkIn);
    await reviseScores(change, round);
    queueUndoEvents(change, checkIn);
  });
}
