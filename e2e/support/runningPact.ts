import type { Schemas } from '@/shared/api/types';

import { createPact, createUser, joinPact, startRound } from './scenarios';
import type { TestServer } from './testServer';

/** Mina owns a pact with Joon, and its first round has started. */
export async function createRunningPact(server: TestServer, terms: Partial<Schemas['Terms']> = {}) {
  const mina = await createUser(server, 'Mina');
  const joon = await createUser(server, 'Joon', { pet: { species: 'cat', name: 'Nabi' } });
  const pact = await createPact(mina, terms);
  await joinPact(joon, pact, mina);
  const round = await startRound(mina, pact);
  return { mina, joon, pact, round };
}
