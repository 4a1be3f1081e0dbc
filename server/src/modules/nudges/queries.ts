import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { LocalDate } from '../../domain/dates.js';
import { selectPactSummary } from '../pacts/summary.js';
import type { Nudge } from './schemas.js';

export interface NudgeKey {
  participantId: string;
  date: LocalDate;
  fromUserId: string;
}

export const SELECT_NUDGES = `
  SELECT ${selectPactSummary('rounds.pact_id')} AS pact, rounds.id AS "roundId", nudges.date,
    people.person AS "from", nudges.target_user_id AS "targetUserId",
    round_days.closes_at AS "closesAt", nudges.created_at AS "createdAt"
  FROM nudges
  JOIN round_days USING (participant_id, date)
  JOIN participants ON participants.id = nudges.participant_id
  JOIN rounds ON rounds.id = participants.round_id
  JOIN people ON people.id = nudges.from_user_id
  WHERE is_visible(nudges.from_user_id, nudges.target_user_id)`;

export function findNudge(database: Database, key: NudgeKey): Promise<Nudge | null> {
  return queryOptionalRow(
    database,
    `${SELECT_NUDGES} AND nudges.participant_id = $1 AND nudges.date = $2 AND from_user_id = $3`,
    [key.participantId, key.date, key.fromUserId],
  );
}

/** The sender's nudges in a round whose window is still open at `now`, oldest first. */
export function listSentNudges(
  database: Database,
  { roundId, fromUserId }: { roundId: string; fromUserId: string },
  now: Date,
): Promise<Nudge[]> {
  return queryRows(
    database,
    `${SELECT_NUDGES} AND rounds.id = $1 AND from_user_id = $2 AND round_days.closes_at >= $3
     ORDER BY nudges.created_at, nudges.target_user_id`,
    [roundId, fromUserId, now],
  );
}

export async function insertNudge(
  transaction: Transaction,
  nudge: NudgeKey & { targetUserId: string },
  now: Date,
): Promise<void> {
  await executeSql(
    transaction,
    `INSERT INTO nudges (participant_id, date, from_user_id, target_user_id, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [nudge.participantId, nudge.date, nudge.fromUserId, nudge.targetUserId, now],
  );
}
