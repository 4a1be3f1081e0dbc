import { executeSql, queryRow, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { CheckIn } from './schemas.js';

type CheckInKey = Pick<CheckIn, 'id' | 'userId'>;

export async function isCheckInUndone(database: Database, key: CheckInKey): Promise<boolean> {
  const text = 'SELECT FROM undone_check_ins WHERE user_id = $1 AND id = $2';
  return (await executeSql(database, text, [key.userId, key.id])) > 0;
}

export async function insertUndo(
  transaction: Transaction,
  key: CheckInKey,
  now: Date,
): Promise<void> {
  const text = `INSERT INTO undone_check_ins (user_id, id, created_at) VALUES ($1, $2, $3)
    ON CONFLICT DO NOTHING`;
  await executeSql(transaction, text, [key.userId, key.id, now]);
}

export async function getCheckInDeadline(database: Database, checkInId: string): Promise<Date> {
  const { closesAt } = await queryRow<{ closesAt: Date }>(
    database,
    `SELECT closes_at AS "closesAt" FROM check_ins JOIN round_days USING (participant_id, date)
     WHERE check_ins.id = $1`,
    [checkInId],
  );
  return closesAt;
}

/**
 * Also deletes its photo, its cheers and their inbox items. Messages from before a late sync stay,
 * because they were written for a missed day.
 */
export async function deleteCheckIn(transaction: Transaction, checkIn: CheckIn): Promise<void> {
  await executeSql(
    transaction,
    `WITH check_in AS (
       DELETE FROM check_ins WHERE id = $1 RETURNING participant_id, date, received_at
     ), deleted_cheers AS (
       DELETE FROM cheers USING check_in
       WHERE cheers.participant_id = check_in.participant_id AND cheers.date = check_in.date
         AND cheers.created_at >= check_in.received_at
     )
     DELETE FROM inbox_items WHERE user_id = $2 AND (fields->>'checkInId')::uuid = $1`,
    [checkIn.id, checkIn.userId],
  );
}
