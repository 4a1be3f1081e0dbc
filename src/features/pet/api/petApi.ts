import { callApi } from '@/shared/api/callApi';
import type { Schemas, User } from '@/shared/api/types';

/** Creates the user's pet, or replaces its name and species. */
export function savePet({ species, name }: Schemas['Pet']): Promise<User> {
  return callApi('put', '/me/pet', { body: { species, name } });
}

export function fetchPetDetail(): Promise<Schemas['PetDetail']> {
  return callApi('get', '/me/pet', {});
}
