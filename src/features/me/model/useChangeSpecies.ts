import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api/types';
import type { Species } from '@/shared/art/pet/types';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { profileMutation } from './profileMutation';

/** Returns the function that shows the new species at once, and the old one again on a failure. */
export function useChangeSpecies({ name }: Schemas['Pet']): (species: Species) => void {
  const { mutate } = useMutation({
    ...profileMutation,
    onSuccess: () => showToast(t('me.species.saved', { name })),
  });
  return (species) => mutate({ pet: { species, name } });
}
