import { executeSql, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { Decoration } from '../../domain/gifts.js';
import type { PetRow } from '../pets/queries.js';

export async function updateGifts(
  transaction: Transaction,
  userId: string,
  gifts: Pick<PetRow, 'lastGiftDate' | 'giftIds' | 'ticketPostcardId'>,
): Promise<void> {
  await executeSql(
    transaction,
    'UPDATE pets SET last_gift_date = $2, gift_ids = $3, ticket_postcard_id = $4 WHERE user_id = $1',
    [userId, gifts.lastGiftDate, gifts.giftIds, gifts.ticketPostcardId],
  );
}

/** Returns false unless the user owns `decoration`. */
export async function updateDecorationVisibility(
  database: Database,
  userId: string,
  decoration: Decoration,
  isShown: boolean,
): Promise<boolean> {
  const rowCount = await executeSql(
    database,
    `UPDATE pets SET hidden_decorations = array_remove(hidden_decorations, $2) || $3::text[]
     WHERE user_id = $1 AND $2 = ANY (gift_ids)`,
    [userId, decoration, isShown ? [] : [decoration]],
  );
  return rowCount > 0;
}
