import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { cacheOpenedPoll } from '@/features/polls/model/pollQuery';
import type { CheckIn, Schemas } from '@/shared/api/types';
import { clearDraft } from '@/shared/storage/drafts';

import { createChallenge } from '../api/challengesApi';

export function getChallengeDraftKey(checkIn: CheckIn): string {
  return `challenge/${checkIn.id}`;
}

/** Every attempt sends one id, so a retry after a lost response returns the same challenge. */
export function useOpenChallenge(
  checkIn: CheckIn,
): UseMutationResult<Schemas['Challenge'], Error, string> {
  const [id] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (reason: string) => createChallenge({ id, checkInId: checkIn.id, reason }),
    onSuccess: (challenge) => {
      clearDraft(getChallengeDraftKey(checkIn));
      cacheOpenedPoll(challenge);
    },
    onSettled: () => void invalidatePact(checkIn.pactId),
  });
}
