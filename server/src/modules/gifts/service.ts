import { runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { getLocalDate, getLaterDate, type LocalDate } from '../../domain/dates.js';
import { ApiError } from '../../domain/errors.js';
import { getNextGiftId, GIFT_CATALOGUE, type Decoration } from '../../domain/gifts.js';
import { getPetRow, lockPetRow, type PetRow } from '../pets/queries.js';
import type { PetSummary } from '../pets/schemas.js';
import { getPetSummary, toCollectible, toPetSummary } from '../pets/summary.js';
import { findPostcard, insertPostcard } from '../postcards/queries.js';
import type { Caller } from '../users/caller.js';
import { updateDecorationVisibility, updateGifts } from './queries.js';
import type { DailyGift, Gift } from './schemas.js';

async function grantGift(
  { transaction, now }: Change,
  userId: string,
  pet: PetRow,
  date: LocalDate,
): Promise<void> {
  const giftId = getNextGiftId(pet.giftIds);
  const postcard = giftId ? null : await insertPostcard(transaction, userId, { arrivesAt: now });
  await updateGifts(transaction, userId, {
    lastGiftDate: date,
    giftIds: pet.giftIds.concat(giftId ?? []),
    ticketPostcardId: postcard?.id ?? null,
  });
}

async function getLatestGift(
  { transaction }: Change,
  userId: string,
  pet: PetRow,
  now: Date,
): Promise<Gift> {
  const { ticketPostcardId, giftIds } = pet;
  const postcard =
    ticketPostcardId && (await findPostcard(transaction, { userId, now }, ticketPostcardId));
  if (postcard) return { type: 'ticket', postcard };
  const giftId = giftIds.at(-1);
  if (!giftId) throw new Error(`The pet of user ${userId} has no gift`);
  return toCollectible(giftId);
}

/** The date only moves forward, so after a move west this returns the gift of the later date. */
export function openDailyGift(dependencies: Dependencies, caller: Caller): Promise<DailyGift> {
  return runChange(dependencies, async (change) => {
    const lockedPet = await lockPetRow(change.transaction, caller.id, change.now);
    const date = getLaterDate(getLocalDate(change.now, caller.timeZone), lockedPet.lastGiftDate);
    if (date !== lockedPet.lastGiftDate) await grantGift(change, caller.id, lockedPet, date);

    // A concurrent request that held the lock may have stored a postcard after change.now.
    const now = dependencies.clock.now();
    const pet = await getPetRow(change.transaction, caller.id, now);
    return {
      date,
      gift: await getLatestGift(change, caller.id, pet, now),
      ownedCount: pet.giftIds.length,
      totalCount: GIFT_CATALOGUE.length,
      pet: toPetSummary(pet),
    };
  });
}

export async function switchDecoration(
  { pool, clock }: Dependencies,
  caller: Caller,
  { decoration, isShown }: { decoration: Decoration; isShown: boolean },
): Promise<PetSummary> {
  if (!(await updateDecorationVisibility(pool, caller.id, decoration, isShown))) {
    const message = `decoration: ${decoration} has not been received as a gift`;
    throw new ApiError('decoration_not_owned', message, { field: 'decoration' });
  }
  return getPetSummary(pool, caller.id, clock.now());
}
