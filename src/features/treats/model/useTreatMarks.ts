import { useMutation, useMutationState } from '@tanstack/react-query';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';

import { saveTreatMark, type Treat, type TreatMark } from '../api/treatsApi';
import { cacheTreat, treatsQuery } from './treatsQuery';

const MUTATION_KEY = ['treat-mark'];

type TreatMarks = { markedTreats: Treat[]; toggleDone: (treat: Treat) => void };

function applyMark(treats: Treat[], { treatId, doneAt }: TreatMark): Treat[] {
  return treats.map((treat) => (treat.id === treatId ? { ...treat, doneAt, doneBy: null } : treat));
}

/** `markedTreats` has the marks in flight drawn over `treats`, so a failure needs no undo. */
export function useTreatMarks(treats: Treat[]): TreatMarks {
  const { clock, haptics } = useAdapters();
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: saveTreatMark,
    // One scope sends the requests in order, so the last tap decides.
    scope: { id: 'treat-mark' },
    onSuccess: cacheTreat,
    onError: () => void queryClient.invalidateQueries({ queryKey: treatsQuery.queryKey }),
  });
  const pendingMarks = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as TreatMark,
  });

  return {
    markedTreats: pendingMarks.reduce(applyMark, treats),
    toggleDone({ id, doneAt }) {
      haptics.playEffect(doneAt ? 'selection' : 'success');
      mutate({ treatId: id, doneAt: doneAt ? null : clock.getNow().toISOString() });
    },
  };
}
