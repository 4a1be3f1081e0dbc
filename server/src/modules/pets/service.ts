import type { Dependencies } from '../../dependencies.js';
import { GIFT_CATALOGUE } from '../../domain/gifts.js';
import { LIMITS } from '../../domain/limits.js';
import { getPetTraits, listTraitEvents } from '../traits/queries.js';
import type { Caller } from '../users/caller.js';
import { getPetRow } from './queries.js';
import type { PetDetail } from './schemas.js';
import { toCollectible, toPetSummary } from './summary.js';

export async function getPetDetail(
  { pool, clock }: Dependencies,
  caller: Caller,
): Promise<PetDetail> {
  const [row, { scores }, events] = await Promise.all([
    getPetRow(pool, caller.id, clock.now()),
    getPetTraits(pool, caller.id),
    listTraitEvents(pool, caller.id, LIMITS.traitEventListSize),
  ]);
  const collection = GIFT_CATALOGUE.map((id) => ({
    item: toCollectible(id),
    isOwned: row.giftIds.includes(id),
  }));
  return { summary: toPetSummary(row), hatchedAt: row.hatchedAt, scores, events, collection };
}
