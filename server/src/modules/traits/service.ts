import type { Change } from '../../change.js';
import type { Transaction } from '../../db/transaction.js';
import { getPersonality, type TraitEvent } from '../../domain/traits.js';
import { insertTraitEvent, updatePersonality, type PetTraits } from './queries.js';

/** `traits` comes from the update that locked the pet, so no other points can intervene. */
export async function applyPersonality(
  transaction: Transaction,
  userId: string,
  traits: PetTraits,
): Promise<void> {
  const personality = getPersonality(traits.scores, traits.personality);
  if (personality !== traits.personality) await updatePersonality(transaction, userId, personality);
}

export async function recordTraitEvent(
  { transaction, now }: Pick<Change, 'transaction' | 'now'>,
  userId: string,
  event: TraitEvent,
): Promise<void> {
  const traits = await insertTraitEvent(transaction, userId, event, now);
  if (traits) await applyPersonality(transaction, userId, traits);
}
