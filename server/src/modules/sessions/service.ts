import { randomBytes } from 'node:crypto';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS } from '../../domain/dates.js';
import { ApiError } from '../../domain/errors.js';
import { hashText } from '../../hash.js';
import {
  deleteExpiredSessions,
  deleteSession,
  findSessionAccount,
  insertSession,
  updateSessionExpiry,
  type SessionAccount,
} from './queries.js';

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_MS = 180 * DAY_MS;

/** Returns the token. Only its hash is stored. */
export async function createSession(
  { pool, clock }: Dependencies,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const createdAt = clock.now();
  const expiresAt = addMilliseconds(createdAt, SESSION_LIFETIME_MS);
  await insertSession(pool, { userId, tokenHash: hashText(token), createdAt, expiresAt });
  return token;
}

/** Renews a session that is past half of its lifetime, so that an active user stays signed in. */
export async function authenticateSession(
  { pool, clock }: Dependencies,
  token: string,
): Promise<SessionAccount> {
  const now = clock.now();
  const account = token ? await findSessionAccount(pool, hashText(token), now) : null;
  if (!account) {
    throw new ApiError('unauthorized', 'The session token is missing, expired or revoked');
  }
  if (account.sessionExpiresAt < addMilliseconds(now, SESSION_LIFETIME_MS / 2)) {
    await updateSessionExpiry(pool, account.sessionId, addMilliseconds(now, SESSION_LIFETIME_MS));
  }
  return account;
}

export async function revokeSession(
  { pool, publisher }: Dependencies,
  sessionId: string,
): Promise<void> {
  await deleteSession(pool, sessionId);
  publisher.disconnectSession(sessionId);
}

export async function revokeExpiredSessions({
  pool,
  clock,
  publisher,
}: Dependencies): Promise<void> {
  const sessions = await deleteExpiredSessions(pool, clock.now());
  for (const session of sessions) publisher.disconnectSession(session.id);
}
