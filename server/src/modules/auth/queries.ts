import { executeSql, queryOptionalRow, queryRow, type Database } from '../../db/query.js';
import { LIMITS } from '../../domain/limits.js';

/** Returns false, and changes nothing, when a usable code was issued within the resend interval. */
export async function replaceCode(
  database: Database,
  email: string,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const rowCount = await executeSql(
    database,
    `INSERT INTO sign_in_codes AS codes (email, code_hash, created_at, expires_at)
     VALUES ($1, $2, $3, $3::timestamptz + make_interval(mins => $4))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = $2, attempt_count = 0, created_at = $3, expires_at = excluded.expires_at
     WHERE codes.created_at + make_interval(secs => $5) <= $3 OR codes.attempt_count >= $6`,
    [
      email,
      codeHash,
      now,
      LIMITS.signInCodeMinutes,
      LIMITS.signInResendSeconds,
      LIMITS.signInCodeAttempts,
    ],
  );
  return rowCount > 0;
}

/** Returns the new attempt count, or null when `email` has no unexpired code. */
export async function incrementAttemptCount(
  database: Database,
  email: string,
  now: Date,
): Promise<number | null> {
  const row = await queryOptionalRow<{ attemptCount: number }>(
    database,
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at >= $2
     RETURNING attempt_count AS "attemptCount"`,
    [email, now],
  );
  return row?.attemptCount ?? null;
}

/** Returns whether the code existed. */
export async function deleteCode(
  database: Database,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const text = 'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2';
  return (await executeSql(database, text, [email, codeHash])) > 0;
}

export async function deleteExpiredCodes(database: Database, now: Date): Promise<void> {
  await executeSql(database, 'DELETE FROM sign_in_codes WHERE expires_at < $1', [now]);
}

interface UserId {
  id: string;
}

export function upsertEmailUser(
  database: Database,
  user: { email: string; timeZone: string },
  now: Date,
): Promise<UserId> {
  // The update changes nothing; it makes RETURNING yield the existing row.
  return queryRow(
    database,
    `INSERT INTO users (email, time_zone, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING id`,
    [user.email, user.timeZone, now],
  );
}

export function findAppleUser(database: Database, subject: string): Promise<UserId | null> {
  return queryOptionalRow(database, 'SELECT id FROM users WHERE apple_subject = $1', [subject]);
}

/** Links `subject` to the account with `email`, unless that account has another Apple identity. */
export function linkAppleSubject(
  database: Database,
  subject: string,
  email: string | null,
): Promise<UserId | null> {
  return queryOptionalRow(
    database,
    `UPDATE users SET apple_subject = $1
     WHERE email = $2 AND (apple_subject IS NULL OR apple_subject = $1)
     RETURNING id`,
    [subject, email],
  );
}

/** Stores `email` only if no other account has it. Returns null when a concurrent insert won. */
export function insertAppleUser(
  database: Database,
  user: { subject: string; email: string | null; displayName: string | null; timeZone: string },
  now: Date,
): Promise<UserId | null> {
  return queryOptionalRow(
    database,
    `INSERT INTO users (apple_subject, email, display_name, time_zone, created_at)
     VALUES ($1, (SELECT $2::text WHERE NOT EXISTS (SELECT FROM users WHERE email = $2)), $3, $4, $5)
     ON CONFLICT DO NOTHING
     RETURNING id`,
    [user.subject, user.email, user.displayName, user.timeZone, now],
  );
}
