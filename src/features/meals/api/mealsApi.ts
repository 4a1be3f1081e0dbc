import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

type Meal = Schemas['Meal'];

export type SlotPick = { slotId: string; isPicked: boolean };

export function proposeSlot(roundId: string, body: Schemas['MealSlotRequest']): Promise<Meal> {
  return callApi('post', '/rounds/{roundId}/meal-slots', { path: { roundId }, body });
}

export function removeSlot(slotId: string): Promise<Meal> {
  return callApi('delete', '/meal-slots/{slotId}', { path: { slotId } });
}

export function confirmSlot(slotId: string): Promise<Meal> {
  return callApi('post', '/meal-slots/{slotId}/confirm', { path: { slotId } });
}

export function savePick({ slotId, isPicked }: SlotPick): Promise<Meal> {
  return callApi(isPicked ? 'put' : 'delete', '/meal-slots/{slotId}/pick', { path: { slotId } });
}
