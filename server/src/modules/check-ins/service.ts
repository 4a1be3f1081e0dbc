import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { assertEligibleInput, assertInWindow } from '../../domain/check-ins.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import type { RoundState } from '../../domain/round-states.js';
import { listCheersForCheckIns } from '../cheers/queries.js';
import { toFeedItem } from '../feed/service.js';
import { createNotMemberError } from '../pacts/access.js';
import { rewardCheckIn } from '../pets/service.js';
import { attachPhoto } from '../photos/queries.js';
import { creditFirstCheckIn } from '../referrals/credits.js';
import { lockReferralUsers } from '../referrals/queries.js';
import { findRound } from '../rounds/queries.js';
import { reviseScores } from '../rounds/scores.js';
import type { Caller } from '../users/caller.js';
import { findCheckIn, insertCheckIn, lockCheckInTarget, type CheckInTarget } from './queries.js';
import type { CheckIn, CheckInRequest } from './schemas.js';
import { isCheckInUndone } from './undo-queries.js';

interface AcceptedCheckIn {
  checkIn: CheckIn;
  hiddenUserIds: string[];
}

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
  const inserted = await insertCheckIn(transaction, target.participantId, checkIn);
  if (!inserted) return null;
  checkIn.weightPctChange = inserted.weightPctChange;
  await rewardCheckIn(change, target, checkIn);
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

async function queueCheckInEvent(
  change: Change,
  { id: userId, person }: Caller,
  { checkIn, hiddenUserIds }: AcceptedCheckIn,
  roundState: RoundState,
): Promise<void> {
  const { pactId } = checkIn;
  const row = { person, roundState, poll: null, ...checkIn };
  if (!checkIn.isSyncedLater) {
    change.afterCommit((publisher) =>
      publisher.publishContentExcept({ pactId, hiddenUserIds }, 'checkin:new', toFeedItem(row, [])),
    );
    return;
  }

  // Friends may have left messages while the day looked missed.
  const cheers = await listCheersForCheckIns(change.transaction, userId, [checkIn.id]);
  const authorIds = [userId, ...cheers.map((cheer) => cheer.from.id)];
  change.afterCommit((publisher) =>
    publisher.publishContent({ pactId, authorIds }, 'checkin:new', toFeedItem(row, cheers)),
  );
  // A late sync removes a miss. This also reaches a member from whom one of the cheers is hidden.
  queuePactUpdate(change, pactId);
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

    const accepted = await acceptCheckIn(change, caller.id, target, request);
    if (!accepted) return null;
    if (!caller.hasCheckedIn) await creditFirstCheckIn(change, caller.id);
    const round = target.state === 'active' ? null : await findRound(transaction, request.roundId);
    if (round) await reviseScores(change, round);
    await queueCheckInEvent(change, caller, accepted, target.state);
    return accepted.checkIn;
  });
  return created ?? getResentCheckIn(dependencies, caller.id, request);
}
