import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { invalidatePact } from '@/features/pacts/model/pactQueries';
import type { CheckIn, Schemas } from '@/shared/api/types';

import { createChallenge } from '../api/challengesApi';

/** Every attempt sends one id, so a retry after a lost response returns the same challenge. */
export function useOpenChallenge(
  checkIn: CheckIn,
): UseMutationResult<Schemas['Challenge'], Error, string> {
  const [id] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (reason: string) => createChallenge({ id, checkInId: checkIn.id, reason }),
    onSettled: () => void invalidatePact(checkIn.pactId),
  });
}
