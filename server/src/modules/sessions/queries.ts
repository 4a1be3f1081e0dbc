import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import { ACCOUNT_COLUMNS, type Account } from '../users/queries.js';

export interface SessionAccount extends Account {
  sessionId: string;
  sessionExpiresAt: Date;
}

export async function insertSession(
  database: Database,
  session: { userId: string; tokenHash: string; createdAt: Date; expiresAt: Date },
): Promise<void> {
  await executeSql(
    database,
    'INSERT INTO sessions (user_id, token_hash, created_at, expires_at) VALUES ($1, $2, $3, $4)',
    [session.userId, session.tokenHash, session.createdAt, session.expiresAt],
  );
}

const SELECT_SESSION_ACCOUNT = `
  SELECT ${ACCOUNT_COLUMNS}, sessions.id AS "sessionId", sessions.expires_at AS "sessionExpiresAt"
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.token_hash = $1 AND sessions.expires_at > $2`;

export function findSessionAccount(
  database: Database,
  tokenHash: string,
  now: Date,
): Promise<SessionAccount | null> {
  return queryOptionalRow(database, SELECT_SESSION_ACCOUNT, [tokenHash, now]);
}

export async function updateSessionExpiry(
  database: Database,
  sessionId: string,
  expiresAt: Date,
): Promise<void> {
  await executeSql(database, 'UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await executeSql(database, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export function deleteExpiredSessions(database: Database, now: Date): Promise<{ id: string }[]> {
  return queryRows(database, 'DELETE FROM sessions WHERE expires_at <= $1 RETURNING id', [now]);
}
