import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Species } from '@/shared/art/pet/types';

type PetIdentity = { petName: string; species: Species; ownerName: string };

/** The defaults show only while a signed-out user's screens unmount: onboarding sets all three. */
export function usePetIdentity(): PetIdentity {
  const { data: user } = useCurrentUser();
  return {
    petName: user?.pet?.name ?? '',
    species: user?.pet?.species ?? 'shiba',
    ownerName: user?.displayName ?? '',
  };
}
