import type { Person } from '@/shared/api/types';

import type { MealChange } from '../api/mealsApi';
import type { MealSlot } from './mealSlots';

function setPicked(slot: MealSlot, isPicked: boolean, viewer: Person): MealSlot {
  if (slot.isPicked === isPicked) return slot;
  return {
    ...slot,
    isPicked,
    pickCount: slot.pickCount + (isPicked ? 1 : -1),
    pickedBy: isPicked
      ? [...slot.pickedBy, viewer]
      : slot.pickedBy.filter(({ id }) => id !== viewer.id),
  };
}

function addSlot(slots: MealSlot[], id: string, startsAt: string): MealSlot[] {
  if (slots.some((slot) => slot.id === id)) return slots;
  const slot = { id, startsAt, isPicked: false, isConfirmed: false, pickCount: 0, pickedBy: [] };
  return [...slots, slot].sort((first, second) => first.startsAt.localeCompare(second.startsAt));
}

/** Idempotent, because a refetch can bring the change while its request is still pending. */
export function applyMealChange(slots: MealSlot[], change: MealChange, viewer: Person): MealSlot[] {
  const { slotId } = change;
  switch (change.kind) {
    case 'propose':
      return addSlot(slots, slotId, change.startsAt);
    case 'pick':
    case 'unpick':
      return slots.map((slot) =>
        slot.id === slotId ? setPicked(slot, change.kind === 'pick', viewer) : slot,
      );
    case 'confirm':
      return slots.map((slot) => ({ ...slot, isConfirmed: slot.id === slotId }));
    case 'remove':
      return slots.filter(({ id }) => id !== slotId);
  }
}
