import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/shared/api/types';

import { createPact, createUser, joinPact, startRound, type TestUser } from './scenarios';
import type { TestServer } from './testServer';

/** Mina owns a pact of five members, and its first round has started. */
export async function createGroupPact(server: TestServer, terms: Partial<Schemas['Terms']> = {}) {
  const mina = await createUser(server, 'Mina');
  const pact = await createPact(mina, terms);
  async function addMember(name: string, species: Schemas['Species']) {
    const member = await createUser(server, name, { pet: { species } });
    await joinPact(member, pact, mina);
    return member;
  }
  const joon = await addMember('Joon', 'cat');
  const theo = await addMember('Theo', 'shiba');
  const ada = await addMember('Ada', 'cat');
  const sora = await addMember('Sora', 'shiba');
  const round = await startRound(mina, pact);
  return { mina, joon, theo, ada, sora, pact, round };
}

export function openChallenge(opener: TestUser, checkInId: string): Promise<Schemas['Challenge']> {
  const reason = 'You told us you fell asleep on page three!';
  return opener.api.post('/challenges', { id: randomUUID(), checkInId, reason });
}

export function sendVote(
  voter: TestUser,
  challengeId: string,
  choice: Schemas['VoteChoice'],
): Promise<void> {
  return voter.api.post(`/challenges/${challengeId}/vote`, { choice });
}
