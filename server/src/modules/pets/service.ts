import type { Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, HOUR_MS } from '../../domain/dates.js';
import { GIFT_CATALOGUE } from '../../domain/gifts.js';
import type { Habit } from '../../domain/habits/registry.js';
import { LIMITS } from '../../domain/limits.js';
import { listCheckInEvents } from '../../domain/traits.js';
import type { Window } from '../../domain/windows.js';
import type { CheckIn } from '../check-ins/schemas.js';
import { getPetTraits, listTraitEvents } from '../traits/queries.js';
import { applyPersonality } from '../traits/service.js';
import type { Caller } from '../users/caller.js';
import { getPetRow, insertEventsAndAdventure } from './queries.js';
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

/** Adds the check-in's trait points, and starts its date's adventure unless one was started. */
export async function rewardCheckIn(
  { transaction, now }: Change,
  day: Window & { habit: Habit },
  checkIn: CheckIn,
): Promise<void> {
  const activity = {
    events: listCheckInEvents(day, checkIn),
    adventureDate: checkIn.date,
    // From the receipt, so that a check-in that syncs later still shows the pet on its way.
    arrivesAt: addMilliseconds(now, LIMITS.adventureHours * HOUR_MS),
  };
  const traits = await insertEventsAndAdventure(transaction, checkIn.userId, activity, now);
  if (traits) await applyPersonality(transaction, checkIn.userId, traits);
}
