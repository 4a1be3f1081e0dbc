import { useMutation, useMutationState } from '@tanstack/react-query';

import { getRecapQueryKey } from '@/features/pacts/model/pactQueries';
import { useViewer } from '@/features/session/model/useViewer';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';
import { restartActiveFetches } from '@/shared/api/restartActiveFetches';
import type { Schemas } from '@/shared/api/types';

import { saveMealChange, type MealChange } from '../api/mealsApi';
import { applyMealChange } from './applyMealChange';
import type { MealSlot } from './mealSlots';

type Recap = Schemas['Recap'];

export type Meal = { slots: MealSlot[]; changeMeal: (change: MealChange) => void };

/** `slots` has the changes in flight applied to the cached ones, so a failure needs no rollback. */
export function useMeal({ pact, round, meal }: Recap): Meal {
  const { haptics } = useAdapters();
  const viewer = useViewer();
  const queryKey = getRecapQueryKey(pact.id, round.id);
  const mutationKey = ['meal', round.id];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (change: MealChange) => saveMealChange(round.id, change),
    // One scope sends the requests in order, so the last tap on a slot decides.
    scope: { id: `meal/${round.id}` },
    onSuccess: (savedMeal) => {
      queryClient.setQueryData<Recap>(queryKey, (recap) => recap && { ...recap, meal: savedMeal });
      restartActiveFetches(queryKey);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as MealChange,
  });

  function applyViewerChange(slots: MealSlot[], change: MealChange): MealSlot[] {
    if (!viewer) throw new Error('A meal change requires an onboarded user.');
    return applyMealChange(slots, change, viewer);
  }

  return {
    slots: pendingChanges.reduce(applyViewerChange, meal.slots),
    changeMeal(change) {
      haptics.playEffect(change.kind === 'confirm' ? 'success' : 'selection');
      mutate(change);
    },
  };
}
