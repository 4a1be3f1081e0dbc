import { queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { DateRange, LocalDate } from '../../domain/dates.js';
import type { Window } from '../../domain/windows.js';
import type { RoundRecord } from '../rounds/queries.js';
import type { CheckIn } from './schemas.js';

export const CHECK_IN_COLUMNS = `
  check_ins.id, check_ins.pact_id AS "pactId", check_ins.round_id AS "roundId",
  check_ins.user_id AS "userId", check_ins.date, check_ins.seal,
  check_ins.checked_in_at AS "checkedInAt", check_ins.received_at AS "receivedAt",
  check_ins.is_synced_later AS "isSyncedLater", check_ins.status, check_ins.source,
  check_ins.minutes, check_ins.weight_pct_change AS "weightPctChange",
  (SELECT id FROM photos WHERE check_in_id = check_ins.id) AS "photoId"`;

/** A round with one member's window on one date. The window is null when nothing is due. */
export type CheckInTarget = Pick<RoundRecord, 'pactId' | 'state' | 'habit' | 'ownerHadPro'> & {
  isIdUsed: boolean;
} & (({ participantId: string } & Window) | { participantId: null });

const SELECT_TARGET = `
  SELECT rounds.pact_id AS "pactId", rounds.state, rounds.owner_had_pro AS "ownerHadPro",
    (SELECT habit FROM pacts WHERE id = rounds.pact_id), round_days.participant_id AS "participantId",
    round_days.opens_at AS "opensAt", round_days.closes_at AS "closesAt",
    round_days.target_at AS "targetAt",
    EXISTS (SELECT FROM check_ins WHERE id = $4)
      OR EXISTS (SELECT FROM undone_check_ins WHERE user_id = $1 AND id = $4) AS "isIdUsed"
  FROM rounds
  JOIN memberships ON memberships.pact_id = rounds.pact_id AND memberships.user_id = $1
  LEFT JOIN participants ON participants.round_id = rounds.id AND participants.user_id = $1
  LEFT JOIN round_days ON round_days.participant_id = participants.id
    AND round_days.date = $3 AND (round_days.off_reason IS NULL OR $5 <= round_days.cancelled_at)
  WHERE rounds.id = $2 AND (memberships.status = 'active' OR participants.id IS NOT NULL)`;

const LOCK_STATEMENTS = {
  shared: `${SELECT_TARGET} FOR SHARE OF rounds`,
  exclusive: `${SELECT_TARGET} FOR NO KEY UPDATE OF rounds`,
};
export type LockMode = keyof typeof LOCK_STATEMENTS;

/**
 * Locks the round. Returns null unless `userId` is an active member of its pact or took part in it,
 * because a check-in can have been queued before a departure.
 */
export function lockCheckInTarget(
  transaction: Transaction,
  userId: string,
  request: { id: string; roundId: string; date: LocalDate; checkedInAt: Date },
  lockMode: LockMode,
): Promise<CheckInTarget | null> {
  const values = [userId, request.roundId, request.date, request.id, request.checkedInAt];
  return queryOptionalRow(transaction, LOCK_STATEMENTS[lockMode], values);
}

export function findCheckIn(database: Database, checkInId: string): Promise<CheckIn | null> {
  return queryOptionalRow(database, `SELECT ${CHECK_IN_COLUMNS} FROM check_ins WHERE id = $1`, [
    checkInId,
  ]);
}

export function listUserCheckIns(
  database: Database,
  userId: string,
  range: DateRange,
): Promise<CheckIn[]> {
  const text = `SELECT ${CHECK_IN_COLUMNS} FROM check_ins
    WHERE user_id = $1 AND date BETWEEN $2 AND $3 ORDER BY checked_in_at`;
  return queryRows(database, text, [userId, range.startDate, range.endDate]);
}
