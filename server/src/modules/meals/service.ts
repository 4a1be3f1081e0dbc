import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../domain/dates.js';
import { ApiError, createIdConflictError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { notifyMembers } from '../inbox/notify.js';
import type { Caller } from '../users/caller.js';
import { changeMeal, changeSlot } from './changes.js';
import {
  deletePick,
  deleteSlot,
  insertPick,
  insertSlot,
  listSlots,
  updateConfirmedSlot,
  type SlotRecord,
} from './queries.js';
import type { Meal, MealSlotRequest } from './schemas.js';

/** Slots proposed within this interval of each other share one inbox item. */
const PROPOSAL_INTERVAL_MS = HOUR_MS;

type SlotAction = (dependencies: Dependencies, caller: Caller, slotId: string) => Promise<Meal>;

function assertFuture({ startsAt }: MealSlotRequest, now: Date): void {
  if (startsAt > now) return;
  throw new ApiError('meal_slot_in_past', 'startsAt: must be in the future', { field: 'startsAt' });
}

function assertNotTooFar({ startsAt }: MealSlotRequest, now: Date): void {
  if (startsAt <= addMilliseconds(now, LIMITS.maxMealSlotDays * DAY_MS)) return;
  const message = `startsAt: must be within ${LIMITS.maxMealSlotDays} days`;
  throw new ApiError('meal_slot_too_far', message, { field: 'startsAt' });
}

function assertSlotAddable(slots: SlotRecord[], { startsAt }: MealSlotRequest): void {
  if (slots.some((slot) => slot.startsAt.getTime() === startsAt.getTime())) {
    throw new ApiError('meal_slot_exists', 'startsAt: is already proposed', { field: 'startsAt' });
  }
  if (slots.length >= LIMITS.maxMealSlots) {
    throw new ApiError('meal_slots_full', `A round has at most ${LIMITS.maxMealSlots} meal slots`);
  }
}

export function proposeSlot(
  dependencies: Dependencies,
  caller: Caller,
  roundId: string,
  request: MealSlotRequest,
): Promise<Meal> {
  const target = { roundId, userId: caller.id, role: 'owner' } as const;
  return changeMeal(dependencies, target, async (change, { pactId, index }) => {
    const { transaction, now } = change;
    const slots = await listSlots(transaction, roundId);
    if (slots.some((slot) => slot.id === request.id)) return;
    assertFuture(request, now);
    assertNotTooFar(request, now);
    assertSlotAddable(slots, request);
    const isCreated = await insertSlot(transaction, { ...request, roundId, createdAt: now });
    if (!isCreated) throw createIdConflictError();

    if (slots.some((slot) => addMilliseconds(slot.createdAt, PROPOSAL_INTERVAL_MS) > now)) return;
    const notice = { type: 'meal_proposed', roundId, roundIndex: index } as const;
    await notifyMembers(change, { pactId, exceptUserId: caller.id }, notice);
  });
}

export const removeSlot: SlotAction = (dependencies, caller, slotId) =>
  changeSlot(dependencies, { slotId, userId: caller.id, role: 'owner' }, ({ transaction }) =>
    deleteSlot(transaction, slotId),
  );

export const pickSlot: SlotAction = (dependencies, caller, slotId) =>
  changeSlot(dependencies, { slotId, userId: caller.id, role: 'member' }, (change, slot) => {
    assertFuture(slot, change.now);
    return insertPick(change.transaction, slotId, caller.id);
  });

export const unpickSlot: SlotAction = (dependencies, caller, slotId) =>
  changeSlot(dependencies, { slotId, userId: caller.id, role: 'member' }, ({ transaction }) =>
    deletePick(transaction, slotId, caller.id),
  );

export const confirmSlot: SlotAction = (dependencies, caller, slotId) => {
  const target = { slotId, userId: caller.id, role: 'owner' } as const;
  return changeSlot(dependencies, target, async (change, slot, { id, pactId, index }) => {
    assertFuture(slot, change.now);
    if (!(await updateConfirmedSlot(change.transaction, slot))) return;
    const mealTime = slot.startsAt.toISOString();
    const notice = { type: 'meal_confirmed', roundId: id, roundIndex: index, mealTime } as const;
    await notifyMembers(change, { pactId, exceptUserId: caller.id }, notice);
  });
};
