import { executeSql, queryOptionalRow, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { JoinRequest, MemberParams } from './schemas.js';

export type MembershipStatus = 'requested' | 'active' | 'left' | 'denied' | 'cancelled';

export interface Member {
  id: string;
  timeZone: string;
}

export async function findMembershipStatus(
  database: Database,
  { pactId, userId }: MemberParams,
): Promise<MembershipStatus | null> {
  const row = await queryOptionalRow<{ status: MembershipStatus }>(
    database,
    'SELECT status FROM memberships WHERE pact_id = $1 AND user_id = $2',
    [pactId, userId],
  );
  return row?.status ?? null;
}

export async function upsertMembership(
  transaction: Transaction,
  { pactId, userId }: MemberParams,
  status: MembershipStatus,
  now: Date,
): Promise<void> {
  await executeSql(
    transaction,
    `INSERT INTO memberships AS existing (pact_id, user_id, status, requested_at, joined_at)
     VALUES ($1, $2, $3, $4, CASE WHEN $3 = 'active' THEN $4::timestamptz END)
     ON CONFLICT (pact_id, user_id) DO UPDATE SET
       status = $3,
       requested_at = CASE WHEN $3 = 'requested' THEN $4 ELSE existing.requested_at END,
       joined_at = coalesce(excluded.joined_at, existing.joined_at)`,
    [pactId, userId, status, now],
  );
}

const SELECT_MEMBERS = `
  SELECT users.id, users.time_zone AS "timeZone"
  FROM memberships JOIN users ON users.id = memberships.user_id
  WHERE memberships.pact_id = $1 AND memberships.status = 'active'
  ORDER BY users.id`;

export function listMembers(database: Database, pactId: string): Promise<Member[]> {
  return queryRows(database, SELECT_MEMBERS, [pactId]);
}

export function lockMembers(transaction: Transaction, pactId: string): Promise<Member[]> {
  return queryRows(transaction, `${SELECT_MEMBERS} FOR NO KEY UPDATE OF users`, [pactId]);
}

export async function listActivePactIds(database: Database, userId: string): Promise<string[]> {
  const rows = await queryRows<{ pactId: string }>(
    database,
    `SELECT pact_id AS "pactId" FROM memberships WHERE user_id = $1 AND status = 'active'`,
    [userId],
  );
  return rows.map((row) => row.pactId);
}

/** The pending requests to the open pacts of `ownerId`, or to the one with `pactId`, oldest first. */
export function listJoinRequests(
  database: Database,
  ownerId: string,
  pactId: string | null = null,
): Promise<JoinRequest[]> {
  return queryRows(
    database,
    `SELECT pacts.id AS "pactId", pacts.title AS "pactTitle", people.person,
       memberships.requested_at AS "requestedAt"
     FROM pacts
     JOIN memberships ON memberships.pact_id = pacts.id AND memberships.status = 'requested'
     JOIN people ON people.id = memberships.user_id
     WHERE pacts.owner_id = $1 AND pacts.state IN ('recruiting', 'active')
       AND pacts.id = coalesce($2, pacts.id)
     ORDER BY memberships.requested_at, people.id`,
    [ownerId, pactId],
  );
}

/** The pacts in which both users have, or have had, a membership or a request. */
export async function listSharedPactIds(
  database: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT pact_id AS id FROM memberships WHERE user_id = $1
     INTERSECT SELECT pact_id FROM memberships WHERE user_id = $2`,
    [firstUserId, secondUserId],
  );
  return rows.map((row) => row.id);
}

/** The present and former members of `pactIds`. */
export async function listJoinedUserIds(database: Database, pactIds: string[]): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT DISTINCT user_id AS id FROM memberships
     WHERE pact_id = ANY ($1) AND joined_at IS NOT NULL`,
    [pactIds],
  );
  return rows.map((row) => row.id);
}

async function cancelRequests(
  transaction: Transaction,
  pactIds: string[],
  condition: string,
): Promise<string[]> {
  const rows = await queryRows<{ userId: string }>(
    transaction,
    `UPDATE memberships SET status = 'cancelled' FROM pacts
     WHERE pacts.id = ANY ($1) AND pact_id = pacts.id AND status = 'requested' AND ${condition}
     RETURNING user_id AS "userId"`,
    [pactIds],
  );
  return rows.map((row) => row.userId);
}

/** Returns the ids of the requesters. */
export function cancelPactRequests(transaction: Transaction, pactId: string): Promise<string[]> {
  return cancelRequests(transaction, [pactId], 'true');
}

/** Cancels the requests of users who are hidden from the pact's owner, and returns their ids. */
export function cancelHiddenRequests(
  transaction: Transaction,
  pactIds: string[],
): Promise<string[]> {
  return cancelRequests(transaction, pactIds, 'NOT is_visible(pacts.owner_id, user_id)');
}
