import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export type MealChange = { slotId: string } & (
  { kind: 'propose'; startsAt: string } | { kind: 'pick' | 'unpick' | 'confirm' | 'remove' }
);

export function saveMealChange(roundId: string, change: MealChange): Promise<Schemas['Meal']> {
  const path = { slotId: change.slotId };
  switch (change.kind) {
    case 'propose': {
      const body = { id: change.slotId, startsAt: change.startsAt };
      return callApi('post', '/rounds/{roundId}/meal-slots', { path: { roundId }, body });
    }
    case 'pick':
      return callApi('put', '/meal-slots/{slotId}/pick', { path });
    case 'unpick':
      return callApi('delete', '/meal-slots/{slotId}/pick', { path });
    case 'confirm':
      return callApi('post', '/meal-slots/{slotId}/confirm', { path });
    case 'remove':
      return callApi('delete', '/meal-slots/{slotId}', { path });
  }
}
