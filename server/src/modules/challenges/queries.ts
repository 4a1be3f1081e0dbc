import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { CheckInStatus } from '../../domain/days.js';
import { CHECK_IN_COLUMNS } from '../check-ins/queries.js';
import type { CheckIn } from '../check-ins/schemas.js';

export function listChallengedCheckIns(
  database: Database,
  pollIds: string[],
): Promise<(CheckIn & { pollId: string })[]> {
  return queryRows(
    database,
    `SELECT ${CHECK_IN_COLUMNS}, challenges.poll_id AS "pollId"
     FROM challenges JOIN check_ins ON check_ins.id = challenges.check_in_id
     WHERE challenges.poll_id = ANY ($1)`,
    [pollIds],
  );
}

export async function findChallengeId(
  database: Database,
  checkInId: string,
): Promise<string | null> {
  const text = 'SELECT poll_id AS id FROM challenges WHERE check_in_id = $1';
  return (await queryOptionalRow<{ id: string }>(database, text, [checkInId]))?.id ?? null;
}

export async function insertChallenge(
  transaction: Transaction,
  pollId: string,
  checkInId: string,
): Promise<void> {
  const text = 'INSERT INTO challenges (poll_id, check_in_id) VALUES ($1, $2)';
  await executeSql(transaction, text, [pollId, checkInId]);
}

export async function updateCheckInStatus(
  transaction: Transaction,
  pollId: string,
  status: CheckInStatus,
): Promise<void> {
  await executeSql(
    transaction,
    `UPDATE check_ins SET status = $2
     WHERE id = (SELECT check_in_id FROM challenges WHERE poll_id = $1)`,
    [pollId, status],
  );
}
