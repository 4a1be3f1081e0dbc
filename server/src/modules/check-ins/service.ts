import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertEligibleInput, assertInWindow } from '../../domain/check-ins.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { listCheersForCheckIns } from '../cheers/queries.js';
import { toFeedItem } from '../feed/service.js';
import { createNotMemberError } from '../pacts/access.js';
import { rewardCheckIn } from '../pets/service.js';
import { attachPhoto } from '../photos/queries.js';
import { creditFirstCheckIn } from '../referrals/credits.js';
import { lockReferralUsers } from '../referrals/queries.js';
import { reviseScores } from '../rounds/scores.js';
import type { Caller } from '../users/caller.js';
import { findCheckIn, insertCheckIn, lockCheckInTarget, type CheckInTarget } from './queries.js';
import type { CheckIn, CheckInRequest } from './schemas.js';
import { isCheckInUndone } from './undo-queries.js';

/** Returns null when the id is taken or undone, or the day already has a check-in. */
async function acceptCheckIn(
  change: Change,
  userId: string,
  target: CheckInTarget,
  request: CheckInRequest,
): Promise<CheckIn | null> {
  const { transaction, now } = change;
  if (target.participantId === null) {
    const message = `date: no check-in is due on ${request.date}`;
    throw new ApiError('check_in_not_due', message, { field: 'date' });
  }
  const input = { ...request, source: request.source ?? 'manual' };
  assertInWindow(target, request.checkedInAt, now);
  assertEligibleInput(target, input);
  const checkIn = await insertCheckIn(transaction, target.participantId, {
    ...input,
    userId,
    pactId: target.pactId,
    minutes: request.minutes ?? null,
    weightPctChange: request.weightPctChange ?? null,
    receivedAt: now,
    isSyncedLater: now > target.closesAt,
  });
  if (checkIn) await rewardCheckIn(change, target, checkIn);
  return checkIn;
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

async function addPhoto(
  transaction: Transaction,
  checkIn: CheckIn,
  photoId: string,
): Promise<CheckIn> {
  if (await attachPhoto(transaction, photoId, checkIn)) return { ...checkIn, photoId };
  const message = 'photoId: must be an unused photo that the caller has uploaded';
  throw new ApiError('photo_not_uploaded', message, { field: 'photoId' });
}

async function queueCheckInEvent(
  change: Change,
  caller: Caller,
  checkIn: CheckIn,
  { state: roundState }: CheckInTarget,
): Promise<void> {
  const { pactId } = checkIn;
  // Friends may have left messages while the day looked missed.
  const cheers = checkIn.isSyncedLater
    ? await listCheersForCheckIns(change.transaction, caller.id, [checkIn.id])
    : [];
  const row = { ...checkIn, person: caller.person, roundState, poll: null };
  const authorIds = [caller.id, ...cheers.map((cheer) => cheer.from.id)];
  change.afterCommit((publisher) =>
    publisher.publishContent({ pactId, authorIds }, 'checkin:new', toFeedItem(row, cheers)),
  );
  // A late sync removes a miss. This also reaches a member from whom one of the cheers is hidden.
  if (checkIn.isSyncedLater) queuePactUpdate(change, pactId);
}

export async function createCheckIn(
  dependencies: Dependencies,
  caller: Caller,
  request: CheckInRequest,
): Promise<CheckIn> {
  const created = await runChange(dependencies, async (change) => {
    const { transaction } = change;
    if (!caller.hasCheckedIn) await lockReferralUsers(transaction, caller.id);
    const target = await lockCheckInTarget(transaction, caller.id, request);
    if (!target) throw createNotMemberError();
    if (target.isIdUsed) return null;

    const inserted = await acceptCheckIn(change, caller.id, target, request);
    if (!inserted) return null;
    const { photoId } = request;
    const checkIn = photoId ? await addPhoto(transaction, inserted, photoId) : inserted;
    if (!caller.hasCheckedIn) await creditFirstCheckIn(change, caller.id);
    await reviseScores(change, target);
    await queueCheckInEvent(change, caller, checkIn, target);
    return checkIn;
  });
  return created ?? getResentCheckIn(dependencies, caller.id, request);
}
