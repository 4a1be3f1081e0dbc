import { queryRow, type Database } from '../../db/query.js';
import type { Transaction } from '../../db/transaction.js';
import type { LocalDate } from '../../domain/dates.js';
import type { Decoration, GiftId } from '../../domain/gifts.js';
import type { Destination } from '../../domain/postcards.js';
import type { Trait } from '../../domain/traits.js';

export interface PetRow {
  personality: Trait;
  hatchedAt: Date;
  giftIds: GiftId[];
  hiddenDecorations: Decoration[];
  lastGiftDate: LocalDate | null;
  lastChatDate: LocalDate | null;
  ticketPostcardId: string | null;
  destination: Destination | null;
  returnsAt: Date | null;
  unseenPostcardAt: Date | null;
}

/** The PetRow of the user `$1` at the instant `$2`. pg parses JSON faster than an array. */
export const SELECT_PET = `
  SELECT personality, created_at AS "hatchedAt", to_json(gift_ids) AS "giftIds",
    to_json(hidden_decorations) AS "hiddenDecorations", last_gift_date AS "lastGiftDate",
    last_chat_date AS "lastChatDate", ticket_postcard_id AS "ticketPostcardId", adventure.*,
    (SELECT min(arrives_at) FROM postcards WHERE user_id = $1 AND NOT is_seen) AS "unseenPostcardAt"
  FROM pets LEFT JOIN (
    SELECT destination, arrives_at AS "returnsAt" FROM postcards
    WHERE user_id = $1 AND arrives_at > $2 ORDER BY arrives_at DESC LIMIT 1
  ) AS adventure ON true
  WHERE user_id = $1`;

export function getPetRow(database: Database, userId: string, now: Date): Promise<PetRow> {
  return queryRow(database, SELECT_PET, [userId, now]);
}

export function lockPetRow(transaction: Transaction, userId: string, now: Date): Promise<PetRow> {
  return queryRow(transaction, `${SELECT_PET} FOR NO KEY UPDATE OF pets`, [userId, now]);
}
