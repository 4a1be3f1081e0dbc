import type { Database } from '../../db/query.js';
import { isDecoration, type GiftId } from '../../domain/gifts.js';
import { getPetRow, type PetRow } from './queries.js';
import type { Collectible, PetSummary } from './schemas.js';

export function toCollectible(id: GiftId): Collectible {
  return isDecoration(id) ? { type: 'decoration', decoration: id } : { type: 'seal', seal: id };
}

export function toPetSummary(row: PetRow): PetSummary {
  const { personality, lastGiftDate, lastChatDate, giftIds, destination, returnsAt } = row;
  return {
    personality,
    lastGiftDate,
    lastChatDate,
    seals: giftIds.flatMap((id) => (isDecoration(id) ? [] : id)),
    decorations: giftIds.filter(isDecoration).filter((id) => !row.hiddenDecorations.includes(id)),
    adventure: destination && returnsAt && { destination, returnsAt },
    unseenPostcardAt: row.unseenPostcardAt,
  };
}

export async function getPetSummary(
  database: Database,
  userId: string,
  now: Date,
): Promise<PetSummary> {
  return toPetSummary(await getPetRow(database, userId, now));
}
