import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { savePet } from '@/features/pet/api/petApi';
import { cacheCurrentUser } from '@/features/session/model/useCurrentUser';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas, User } from '@/shared/api/types';
import type { Species } from '@/shared/art/pet/types';

export function useChangeSpecies(pet: Schemas['Pet']): UseMutationResult<User, Error, Species> {
  return useMutation({
    mutationFn: (species: Species) => savePet({ species, name: pet.name }),
    onSuccess: (user) => {
      cacheCurrentUser(user);
      // The species is also the user's avatar in member lists and feeds.
      void queryClient.invalidateQueries();
    },
  });
}
