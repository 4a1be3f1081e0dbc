import { queuePactUpdate, runChange } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { getProSource } from '../../domain/entitlements.js';
import { ApiError } from '../../domain/errors.js';
import { getPlan, PRO_PLAN, type Plan } from '../../domain/plans.js';
import { countOpenMoneyPacts } from '../pacts/queries.js';
import { findSubscription } from '../purchases/queries.js';
import { moveUnopenedWindows } from '../rounds/participation.js';
import { getAccount, lockAccount, updateProfile, upsertPet, type Account } from './queries.js';
import type { Pet, UpdateUserRequest, User } from './schemas.js';

function toPlanLimits({ maxMembers, roundDays, species }: Plan): User['plan']['proLimits'] {
  return { maxMembers, roundDays, species };
}

export async function getUser({ pool, clock }: Dependencies, userId: string): Promise<User> {
  const [{ hasCheckedIn, ...account }, subscription, moneyPactCount] = await Promise.all([
    getAccount(pool, userId),
    findSubscription(pool, userId),
    countOpenMoneyPacts(pool, userId),
  ]);
  const now = clock.now();
  const plan = getPlan(account.proUntil, now);
  const source = getProSource(account.proUntil, subscription, now);
  return {
    ...account,
    pro: { isActive: source !== null, source, subscription },
    plan: {
      ...toPlanLimits(plan),
      canCreateMoneyPact: moneyPactCount < plan.maxMoneyPacts,
      proLimits: toPlanLimits(PRO_PLAN),
    },
  };
}

export async function updateUser(
  dependencies: Dependencies,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  await runChange(dependencies, async (change) => {
    const { transaction, now } = change;
    const account = await lockAccount(transaction, userId);
    const { displayName = account.displayName, timeZone = account.timeZone } = changes;
    const usageStats = changes.usageStats ?? account.usageStats;
    await updateProfile(transaction, { id: userId, displayName, timeZone, usageStats });
    if (timeZone === account.timeZone) return;
    const pactIds = await moveUnopenedWindows(transaction, userId, timeZone, now);
    for (const pactId of pactIds) queuePactUpdate(change, pactId);
  });
  return getUser(dependencies, userId);
}

export async function savePet(
  dependencies: Dependencies,
  account: Pick<Account, 'id' | 'pet' | 'proUntil'>,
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
