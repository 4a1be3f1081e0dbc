import { cacheCurrentUser, currentUserQuery } from '@/features/session/model/useCurrentUser';
import { isProRequiredError } from '@/shared/api/proRequiredError';
import { queryClient } from '@/shared/api/queryClient';

import { postReceipt } from '../api/billingApi';

/** Has the server grant Pro for `receipt`. Sending a receipt again changes nothing. */
export async function redeemReceipt(receipt: string): Promise<void> {
  const user = await postReceipt(receipt);
  // Closing the store's sheet starts a foreground refetch, whose response can predate the grant.
  await queryClient.cancelQueries(currentUserQuery);
  cacheCurrentUser(user);
  void queryClient.invalidateQueries({ predicate: ({ state }) => isProRequiredError(state.error) });
}
