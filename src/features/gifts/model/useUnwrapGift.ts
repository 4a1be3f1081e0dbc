import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { petDetailQuery, updateCachedPetSummary } from '@/features/pet/model/petQueries';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';

import { openDailyGift } from '../api/giftsApi';

type Unwrapping = {
  status: 'idle' | 'pending' | 'error' | 'success';
  error: Error | null;
  /** Set once both the animation and the request have finished. */
  revealedGift: Schemas['DailyGift'] | undefined;
  unwrapGift: () => void;
  finishAnimation: () => void;
};

/** The animation and the request run concurrently, so the tap does not wait for the network. */
export function useUnwrapGift(): Unwrapping {
  const { haptics } = useAdapters();
  const [isAnimationFinished, setIsAnimationFinished] = useState(false);
  const { status, error, data, mutate } = useMutation({
    mutationFn: openDailyGift,
    meta: { showsOwnError: true },
    onSuccess: ({ pet }) => {
      updateCachedPetSummary(() => pet);
      void queryClient.invalidateQueries({ queryKey: petDetailQuery.queryKey });
    },
  });
  const revealedGift = isAnimationFinished ? data : undefined;

  useEffect(() => {
    if (revealedGift) haptics.playEffect('success');
  }, [haptics, revealedGift]);

  function unwrapGift(): void {
    haptics.playEffect('stamp');
    setIsAnimationFinished(false);
    mutate();
  }

  return {
    status,
    error,
    revealedGift,
    unwrapGift,
    finishAnimation: () => setIsAnimationFinished(true),
  };
}
