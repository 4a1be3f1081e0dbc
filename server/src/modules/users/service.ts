import { runTransaction } from '../../db/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { getPlan } from '../../domain/plans.js';
import { countMoneyPacts } from '../pacts/queries.js';
import { moveUnopenedWindows } from '../rounds/participation.js';
import { getAccount, lockAccount, updateProfile, upsertPet, type Account } from './queries.js';
import type { Pet, UpdateUserRequest, User } from './schemas.js';

export async function getUser({ pool, clock }: Dependencies, userId: string): Promise<User> {
  const account = await getAccount(pool, userId);
  const { maxMembers, roundDays, maxMoneyPacts } = getPlan(account.proUntil, clock.now());
  const moneyPactCount = await countMoneyPacts(pool, userId, ['recruiting', 'active']);
  const canCreateMoneyPact = moneyPactCount < maxMoneyPacts;
  return { ...account, plan: { maxMembers, roundDays, canCreateMoneyPact } };
}

export async function updateUser(
  dependencies: Dependencies,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  const { pool, clock, publisher } = dependencies;
  const changedPactIds = await runTransaction(pool, async (transaction) => {
    const account = await lockAccount(transaction, userId);
    const { displayName = account.displayName, timeZone = account.timeZone } = changes;
    const usageStats = changes.usageStats ?? account.usageStats;
    await updateProfile(transaction, { id: userId, displayName, timeZone, usageStats });
    if (timeZone === account.timeZone) return [];
    return moveUnopenedWindows(transaction, userId, timeZone, clock.now());
  });
  for (const pactId of changedPactIds) publisher.publishPactUpdate(pactId);
  return getUser(dependencies, userId);
}

export async function savePet(
  dependencies: Dependencies,
  account: Account,
  pet: Pet,
): Promise<User> {
  const now = dependencies.clock.now();
  // A pet stays when Pro lapses, and can still be renamed.
  const isCurrentSpecies = pet.species === account.pet?.species;
  if (!isCurrentSpecies && !getPlan(account.proUntil, now).species.includes(pet.species)) {
    const message = `species: ${pet.species} requires Pro`;
    throw new ApiError('pro_required_species', message, { field: 'species' });
  }
  await upsertPet(dependencies.pool, account.id, pet, now);
  return getUser(dependencies, account.id);
}
