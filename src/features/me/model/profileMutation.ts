import { mutationOptions } from '@tanstack/react-query';

import { savePet } from '@/features/pet/api/petApi';
import { updateCurrentUser } from '@/features/session/api/sessionApi';
import {
  cacheCurrentUser,
  currentUserQuery,
  PROFILE_MUTATION_ID,
  type ProfileChange,
} from '@/features/session/model/useCurrentUser';
import { queryClient } from '@/shared/api/queryClient';

async function saveProfileChange(change: ProfileChange): Promise<void> {
  const user = await ('pet' in change ? savePet(change.pet) : updateCurrentUser(change));
  // A response in flight can predate the change.
  await queryClient.cancelQueries(currentUserQuery);
  cacheCurrentUser(user);
  // The name and the species also appear in member lists and feeds.
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[0] !== currentUserQuery.queryKey[0],
  });
}

/** `useCurrentUser` shows these changes while they are in flight. */
export const profileMutation = mutationOptions({
  mutationKey: [PROFILE_MUTATION_ID],
  // One scope sends the requests in order, so the server ends on the last change.
  scope: { id: PROFILE_MUTATION_ID },
  mutationFn: saveProfileChange,
});
