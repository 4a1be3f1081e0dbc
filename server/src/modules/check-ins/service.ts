import { runTransaction, type Transaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { assertEligibleInput, assertInWindow } from '../../domain/check-ins.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { listCheersForCheckIns } from '../cheers/queries.js';
import { createNotMemberError } from '../pacts/access.js';
import { storeScores } from '../rounds/scores.js';
import type { Caller } from '../users/caller.js';
import { findCheckIn, insertCheckIn, lockCheckInTarget, type CheckInTarget } from './queries.js';
import type { CheckIn, CheckInRequest } from './schemas.js';

/** Returns null when the id is taken or the day already has a check-in. */
function acceptCheckIn(
  transaction: Transaction,
  userId: string,
  target: CheckInTarget,
  request: CheckInRequest,
  now: Date,
): Promise<CheckIn | null> {
  if (target.participantId === null) {
    const message = `date: no check-in is due on ${request.date}`;
    throw new ApiError('check_in_not_due', message, { field: 'date' });
  }
  const input = { ...request, source: request.source ?? 'manual' };
  assertInWindow(target, request.checkedInAt, now);
  assertEligibleInput(target, input);
  return insertCheckIn(transaction, target.participantId, {
    ...input,
    userId,
    pactId: target.pactId,
    minutes: request.minutes ?? null,
    weightPctChange: request.weightPctChange ?? null,
    receivedAt: now,
    isSyncedLater: now > target.closesAt,
  });
}

async function getResentCheckIn(
  { pool }: Dependencies,
  userId: string,
  request: CheckInRequest,
): Promise<CheckIn> {
  const checkIn = await findCheckIn(pool, request.id);
  if (!checkIn) {
    const message = `date: ${request.date} already has a check-in`;
    throw new ApiError('already_checked_in', message, { field: 'date' });
  }
  if (checkIn.userId !== userId) throw createIdConflictError();
  return checkIn;
}

export async function createCheckIn(
  dependencies: Dependencies,
  caller: Caller,
  request: CheckInRequest,
): Promise<CheckIn> {
  const { pool, clock, publisher } = dependencies;
  const created = await runTransaction(pool, async (transaction) => {
    const target = await lockCheckInTarget(transaction, caller.id, request);
    if (!target) throw createNotMemberError();
    if (target.isIdUsed) return null;

    const now = clock.now();
    const checkIn = await acceptCheckIn(transaction, caller.id, target, request, now);
    if (!checkIn) return null;
    // Once the round is closed, a late sync repairs the day and the streak but not the standings.
    const isRescored = target.state === 'recap';
    if (isRescored) await storeScores(transaction, target, now);
    // Friends may have left messages while the day looked missed.
    const cheers = checkIn.isSyncedLater
      ? await listCheersForCheckIns(transaction, [checkIn.id])
      : [];
    return { checkIn, cheers, isRescored };
  });
  if (!created) return getResentCheckIn(dependencies, caller.id, request);

  const { checkIn, cheers, isRescored } = created;
  const { pactId } = checkIn;
  publisher.publish({ pactId }, 'checkin:new', { checkIn, cheers, person: caller.person });
  if (isRescored) publisher.publishPactUpdate(pactId);
  return checkIn;
}
