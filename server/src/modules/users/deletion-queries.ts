import { executeSql, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';

export async function hasUser(database: Database, userId: string): Promise<boolean> {
  return (await executeSql(database, 'SELECT FROM users WHERE id = $1', [userId])) > 0;
}

export async function ownsOpenPact(transaction: Transaction, userId: string): Promise<boolean> {
  const text = `SELECT FROM pacts WHERE owner_id = $1 AND state IN ('recruiting', 'active')`;
  return (await executeSql(transaction, text, [userId])) > 0;
}

/** What the foreign keys do not do by themselves when the user `$1` is deleted, in order. */
const DELETION_STATEMENTS = [
  // An ended pact passes to its longest-standing member, or else to a former one, whose history it holds.
  `UPDATE pacts SET owner_id = coalesce((
     SELECT user_id FROM memberships
     WHERE pact_id = pacts.id AND user_id <> $1 AND joined_at IS NOT NULL
     ORDER BY status <> 'active', joined_at, user_id LIMIT 1), $1)
   WHERE owner_id = $1`,
  'DELETE FROM pacts WHERE owner_id = $1',
  // Without their check-ins, the days would read as missed. Their windows would show where they were.
  `UPDATE round_days SET off_reason = 'not_member', holiday_name = NULL, time_zone = 'UTC',
     opens_at = date::timestamp AT TIME ZONE 'UTC',
     closes_at = (date + time '23:59:59.999') AT TIME ZONE 'UTC', target_at = NULL
   WHERE user_id = $1`,
  'UPDATE participants SET has_left = true, misses = NULL WHERE user_id = $1',
  `UPDATE polls SET reason = '' WHERE opened_by = $1`,
  `UPDATE reports SET details = '' WHERE reporter_id = $1`,
  `UPDATE reports SET subject_id = NULL, excerpt = '' WHERE target_id = $1`,
  'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
  `DELETE FROM socket_io_attachments WHERE position(convert_to($1, 'UTF8') IN payload) > 0`,
  'DELETE FROM users WHERE id = $1',
];

export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  for (const statement of DELETION_STATEMENTS) await executeSql(transaction, statement, [userId]);
}
