import { runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { assertEligibleInput, assertInWindow } from '../../domain/check-ins.js';
import { addMilliseconds, HOUR_MS } from '../../domain/dates.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { listCheckInEvents } from '../../domain/traits.js';
import { createNotMemberError } from '../pacts/access.js';
import { attachPhoto } from '../photos/queries.js';
import { creditFirstCheckIn } from '../referrals/credits.js';
import { lockReferralUsers } from '../referrals/queries.js';
import { findRound } from '../rounds/queries.js';
import { reviseScores } from '../rounds/scores.js';
import { applyPersonality } from '../traits/service.js';
import type { Caller } from '../users/caller.js';
import { queueCheckInEvent, type AcceptedCheckIn } from './events.js';
import { insertCheckIn } from './insert-queries.js';
import { findCheckIn, lockCheckInTarget } from './queries.js';
import type { CheckInTarget, LockMode } from './queries.js';
import type { CheckIn, CheckInRequest } from './schemas.js';
import { isCheckInUndone } from './undo-queries.js';

/** Returns null when the id is taken or undone, or the day already has a check-in. */
async function acceptCheckIn(
  change: Change,
  userId: string,
  target: CheckInTarget,
  request: CheckInRequest,
): Promise<AcceptedCheckIn | null> {
  const { transaction, now } = change;
  if (target.participantId === null) {
    const message = `date: no check-in is due on ${request.date}`;
    throw new ApiError('check_in_not_due', message, { field: 'date' });
  }
  const { id, roundId, date, seal, checkedInAt, source = 'manual', photoId } = request;
  const { minutes, weightPctChange } = request;
  assertInWindow(target, checkedInAt, now);
  assertEligibleInput(target, { source, minutes, weightPctChange, photoId });
  const checkIn: CheckIn = {
    id,
    pactId: target.pactId,
    roundId,
    userId,
    date,
    seal,
    checkedInAt,
    receivedAt: now,
    isSyncedLater: now > target.closesAt,
    status: 'valid',
    source,
    minutes: minutes ?? null,
    weightPctChange: weightPctChange ?? null,
    photoId: photoId ?? null,
  };
  const inserted = await insertCheckIn(transaction, target.participantId, checkIn, {
    traitEvents: listCheckInEvents(target, checkIn),
    // From the receipt, so that a check-in that syncs later still shows the pet on its way.
    adventureArrivesAt: addMilliseconds(now, LIMITS.adventureHours * HOUR_MS),
  });
  if (!inserted) return null;
  checkIn.weightPctChange = inserted.weightPctChange;
  if (inserted.traits) await applyPersonality(transaction, userId, inserted.traits);
  if (photoId && !(await attachPhoto(transaction, photoId, checkIn))) {
    const message = 'photoId: must be an unused photo that the caller has uploaded';
    throw new ApiError('photo_not_uploaded', message, { field: 'photoId' });
  }
  return { checkIn, hiddenUserIds: inserted.hiddenUserIds };
}

async function getResentCheckIn(
  { pool }: Dependencies,
  userId: string,
  request: CheckInRequest,
): Promise<CheckIn> {
  const checkIn = await findCheckIn(pool, request.id);
  if (!checkIn) {
    if (await isCheckInUndone(pool, { id: request.id, userId })) {
      throw new ApiError('check_in_undone', 'id: the check-in was undone', { field: 'id' });
    }
    const message = `date: ${request.date} already has a check-in`;
    throw new ApiError('already_checked_in', message, { field: 'date' });
  }
  if (checkIn.userId !== userId) throw createIdConflictError();
  return checkIn;
}

/**
 * Members share the round's lock, so that they check in concurrently. A check-in during the recap
 * revises the scores, and so starts again with an exclusive lock: upgrading a shared one can deadlock.
 */
export async function createCheckIn(
  dependencies: Dependencies,
  caller: Caller,
  request: CheckInRequest,
  lockMode: LockMode = 'shared',
): Promise<CheckIn> {
  const outcome = await runChange(dependencies, async (change) => {
    const { transaction } = change;
    if (!caller.hasCheckedIn) await lockReferralUsers(transaction, caller.id);
    const target = await lockCheckInTarget(transaction, caller.id, request, lockMode);
    if (!target) throw createNotMemberError();
    if (target.isIdUsed) return 'duplicate';
    const isInRecap = target.state === 'recap';
    if (isInRecap && lockMode === 'shared') return 'needs_exclusive_lock';

    const accepted = await acceptCheckIn(change, caller.id, target, request);
    if (!accepted) return 'duplicate';
    if (!caller.hasCheckedIn) await creditFirstCheckIn(change, caller.id);
    const round = isInRecap && (await findRound(transaction, request.roundId));
    if (round) await reviseScores(change, round);
    await queueCheckInEvent(change, caller, accepted, target.state);
    return accepted.checkIn;
  });
  if (outcome === 'duplicate') return getResentCheckIn(dependencies, caller.id, request);
  if (outcome === 'needs_exclusive_lock') {
    return createCheckIn(dependencies, caller, request, 'exclusive');
  }
  return outcome;
}
