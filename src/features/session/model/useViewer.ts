import type { Person } from '@/shared/api/types';

import { useCurrentUser } from './useCurrentUser';

/** The signed-in user as friends see them, or undefined until the profile has loaded. */
export function useViewer(): Person | undefined {
  const user = useCurrentUser().data;
  if (!user?.displayName || !user.pet) return undefined;
  return { id: user.id, displayName: user.displayName, species: user.pet.species };
}
