import { ApiError } from '../../domain/errors.js';
import type { Account } from './queries.js';
import type { Person } from './schemas.js';

/** A signed-in user who has a display name and a pet, and so can be shown to others. */
export interface Caller extends Account {
  person: Person;
}

export function requireOnboarding(account: Account): Caller {
  const { id, displayName, pet } = account;
  if (displayName === null || pet === null) {
    throw new ApiError('onboarding_required', 'The account needs a displayName and a pet');
  }
  return { person: { id, displayName, species: pet.species }, ...account };
}
