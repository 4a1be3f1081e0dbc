import { executeSql, queryRows, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { Block } from './schemas.js';

/** The users who have blocked, or are blocked by, any of `userIds`. */
export async function listHiddenUserIds(database: Database, userIds: string[]): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    'SELECT user_id AS id FROM hidden_pairs WHERE viewer_id = ANY ($1)',
    [userIds],
  );
  return rows.map((row) => row.id);
}

export async function isVisible(
  database: Database,
  viewerId: string,
  userId: string,
): Promise<boolean> {
  return (await executeSql(database, 'SELECT WHERE is_visible($1, $2)', [viewerId, userId])) > 0;
}

export function listBlocks(database: Database, blockerId: string): Promise<Block[]> {
  return queryRows(
    database,
    `SELECT people.person, blocks.created_at AS "createdAt"
     FROM blocks JOIN people ON people.id = blocks.blocked_id
     WHERE blocks.blocker_id = $1 ORDER BY blocks.created_at DESC, people.id`,
    [blockerId],
  );
}

/** Returns false when the block exists. */
export async function insertBlock(
  transaction: Transaction,
  blockerId: string,
  blockedId: string,
  now: Date,
): Promise<boolean> {
  const text = `INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3)
    ON CONFLICT DO NOTHING`;
  return (await executeSql(transaction, text, [blockerId, blockedId, now])) > 0;
}

/** Returns whether the block existed. */
export async function deleteBlock(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  const text = 'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2';
  return (await executeSql(database, text, [blockerId, blockedId])) > 0;
}
