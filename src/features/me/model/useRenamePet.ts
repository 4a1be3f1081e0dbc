import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { savePet } from '@/features/pet/api/petApi';
import { cacheCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Schemas, User } from '@/shared/api/types';

export function useRenamePet(pet: Schemas['Pet']): UseMutationResult<User, Error, string> {
  return useMutation({
    mutationFn: (name: string) => savePet({ species: pet.species, name }),
    onSuccess: cacheCurrentUser,
  });
}
