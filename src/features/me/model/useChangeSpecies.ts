import { useMutation } from '@tanstack/react-query';

import { savePet } from '@/features/pet/api/petApi';
import { cacheCurrentUser, currentUserQuery } from '@/features/session/model/useCurrentUser';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';
import type { Species } from '@/shared/art/pet/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

function cacheSpecies(species: Species): void {
  queryClient.setQueryData(currentUserQuery.queryKey, (user) =>
    user?.pet ? { ...user, pet: { ...user.pet, species } } : user,
  );
}

/** Returns the function that shows the new species at once, and the old one again on a failure. */
export function useChangeSpecies(pet: Schemas['Pet']): (species: Species) => void {
  return useMutation({
    mutationFn: (species: Species) => savePet({ species, name: pet.name }),
    async onMutate(species) {
      await queryClient.cancelQueries(currentUserQuery);
      cacheSpecies(species);
      return pet.species;
    },
    onError: (_error, _species, previousSpecies) =>
      previousSpecies && cacheSpecies(previousSpecies),
    onSuccess: (user) => {
      cacheCurrentUser(user);
      // The species is also the user's avatar in member lists and feeds.
      void queryClient.invalidateQueries();
      showToast(t('me.species.saved', { name: pet.name }));
    },
  }).mutate;
}
