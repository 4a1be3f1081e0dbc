import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { savePet } from '@/features/pet/api/petApi';
import { updateCurrentUser } from '@/features/session/api/sessionApi';
import type { User } from '@/shared/api/types';

import type { OnboardingDraft } from './onboardingDraft';

/** Saves the name and the pet. Both requests are idempotent, so a retry repeats both. */
export function useSaveProfile(): UseMutationResult<User, Error, OnboardingDraft> {
  return useMutation({
    mutationFn: async ({ displayName, species, petName }: OnboardingDraft) => {
      await updateCurrentUser({ displayName });
      return savePet({ species, name: petName });
    },
    meta: { showsOwnError: true },
  });
}
