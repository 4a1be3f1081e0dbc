import { executeSql, queryOptionalRow, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import { addMilliseconds, DAY_MS } from '../../domain/dates.js';

/** A resend keeps the first image, and restarts its wait for a check-in. False for another's id. */
export async function upsertPhoto(
  database: Database,
  photo: { id: string; userId: string; jpeg: Buffer },
  now: Date,
): Promise<boolean> {
  const rowCount = await executeSql(
    database,
    `INSERT INTO photos (id, user_id, jpeg, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET created_at = $4 WHERE photos.user_id = $2`,
    [photo.id, photo.userId, photo.jpeg, now],
  );
  return rowCount > 0;
}

/** Returns false unless the photo is an unattached one of the check-in's user. */
export async function attachPhoto(
  transaction: Transaction,
  photoId: string,
  checkIn: { id: string; userId: string },
): Promise<boolean> {
  const text = `UPDATE photos SET check_in_id = $2
    WHERE id = $1 AND user_id = $3 AND check_in_id IS NULL`;
  return (await executeSql(transaction, text, [photoId, checkIn.id, checkIn.userId])) > 0;
}

/** A photo is visible to its uploader, and to the unblocked members of its check-in's pact. */
export function findVisiblePhoto(
  database: Database,
  photoId: string,
  viewerId: string,
): Promise<{ jpeg: Buffer } | null> {
  return queryOptionalRow(
    database,
    `SELECT jpeg FROM photos
     WHERE id = $1 AND is_visible($2, user_id) AND (user_id = $2 OR EXISTS (
       SELECT FROM check_ins JOIN memberships ON memberships.pact_id = check_ins.pact_id
       WHERE check_ins.id = photos.check_in_id
         AND memberships.user_id = $2 AND memberships.status = 'active'))`,
    [photoId, viewerId],
  );
}

export async function deleteOrphanPhotos(database: Database, now: Date): Promise<void> {
  await executeSql(database, 'DELETE FROM photos WHERE check_in_id IS NULL AND created_at < $1', [
    addMilliseconds(now, -DAY_MS),
  ]);
}
