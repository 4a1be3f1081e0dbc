import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';

interface Revocation {
  refreshToken: string;
}

export async function updateRefreshToken(
  database: Database,
  userId: string,
  refreshToken: string,
): Promise<void> {
  const text = 'UPDATE users SET apple_refresh_token = $2 WHERE id = $1';
  await executeSql(database, text, [userId, refreshToken]);
}

/** Returns the user's refresh token, or null when there is none to revoke. */
export async function queueRevocation(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<string | null> {
  const row = await queryOptionalRow<Revocation>(
    transaction,
    `INSERT INTO apple_revocations (refresh_token, sends_at)
     SELECT apple_refresh_token, $2 FROM users WHERE id = $1 AND apple_refresh_token IS NOT NULL
     RETURNING refresh_token AS "refreshToken"`,
    [userId, now],
  );
  return row?.refreshToken ?? null;
}

/** Returns the due revocations, and postpones them to `retryAt`. */
export function claimDueRevocations(
  database: Database,
  times: { now: Date; retryAt: Date },
): Promise<Revocation[]> {
  return queryRows(
    database,
    `UPDATE apple_revocations SET sends_at = $2 WHERE sends_at <= $1
     RETURNING refresh_token AS "refreshToken"`,
    [times.now, times.retryAt],
  );
}

export async function deleteRevocation(database: Database, refreshToken: string): Promise<void> {
  await executeSql(database, 'DELETE FROM apple_revocations WHERE refresh_token = $1', [
    refreshToken,
  ]);
}
