import { useMutationState } from '@tanstack/react-query';

import { useViewer } from '@/features/session/model/useViewer';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Schemas } from '@/shared/api/types';

import { savePick, type SlotPick } from '../api/mealsApi';
import { applyPick, type MealSlot } from './mealSlots';
import { useMealMutation } from './useMealMutation';

const MUTATION_KEY = ['meal-pick'];

/** `slots` has the picks in flight drawn over the cached ones, so a failure needs no undo. */
export function useMealPicks(recap: Schemas['Recap']): {
  slots: MealSlot[];
  togglePick: (slot: MealSlot) => void;
} {
  const { haptics } = useAdapters();
  const viewer = useViewer();
  const { mutate } = useMealMutation(recap, savePick, MUTATION_KEY);
  const pendingPicks = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as SlotPick,
  });

  function applyViewerPick(slots: MealSlot[], pick: SlotPick): MealSlot[] {
    if (!viewer) throw new Error('A meal pick requires an onboarded user.');
    return applyPick(slots, pick, viewer);
  }

  return {
    slots: pendingPicks.reduce(applyViewerPick, recap.meal.slots),
    togglePick: ({ id, isPicked }) => {
      haptics.playEffect('selection');
      mutate({ slotId: id, isPicked: !isPicked });
    },
  };
}
