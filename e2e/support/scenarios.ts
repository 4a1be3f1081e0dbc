import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/shared/api/types';
import { buildTerms } from '@test/builders';

import { createApiClient, type ApiClient } from './apiClient';
import { DEFAULT_TIME_ZONE, type ClockState, type TestServer } from './testServer';

type Pact = Schemas['Pact'];

export type TestUser = {
  id: string;
  email: string;
  session: Schemas['Session'];
  /** A client that sends this user's token. */
  api: ApiClient;
  server: TestServer;
};

type UserOptions = { email?: string; timeZone?: string; pet?: Partial<Schemas['Pet']> };

/** Signs in as a demo account, or as a new account that has no name or pet yet. */
export async function signInUser(
  server: TestServer,
  email: string,
  timeZone = DEFAULT_TIME_ZONE,
): Promise<TestUser> {
  const session = await server.api.post<Schemas['Session']>('/dev/sign-in', { email, timeZone });
  const api = createApiClient(server.url, session.token);
  return { id: session.user.id, email, session, api, server };
}

/** Creates an account that has finished onboarding. */
export async function createUser(
  server: TestServer,
  displayName: string,
  { email = `${randomUUID()}@example.com`, timeZone, pet }: UserOptions = {},
): Promise<TestUser> {
  const account = await signInUser(server, email, timeZone);
  await account.api.patch('/me', { displayName });
  const user = await account.api.put<Schemas['User']>('/me/pet', {
    species: 'shiba',
    name: 'Mochi',
    ...pet,
  });
  return { ...account, session: { ...account.session, user } };
}

export function createPact(owner: TestUser, terms: Partial<Schemas['Terms']> = {}): Promise<Pact> {
  return owner.api.post('/pacts', { id: randomUUID(), terms: buildTerms(terms) });
}

/** Leaves the request pending. `pact` is the owner's view, which holds the invite code. */
export async function requestToJoin(member: TestUser, pact: Pact): Promise<void> {
  await member.api.post(`/pacts/${pact.id}/join`, { code: pact.invite?.code });
}

/** Sends the member's request and approves it as the owner. */
export async function joinPact(member: TestUser, pact: Pact, owner: TestUser): Promise<void> {
  await requestToJoin(member, pact);
  await owner.api.post(`/pacts/${pact.id}/requests/${member.id}/approve`);
}

export function startRound(
  owner: TestUser,
  pact: Pact,
  roundDays = pact.terms.roundDays,
): Promise<Schemas['Round']> {
  return owner.api.post(`/pacts/${pact.id}/rounds`, { roundDays });
}

/** Checks in at the server's current time, for the member's day whose window is open. */
export async function checkIn(
  member: TestUser,
  pact: Pact,
  overrides: Partial<Schemas['CheckInRequest']> = {},
): Promise<Schemas['CheckIn']> {
  const { now } = await member.server.api.get<ClockState>('/dev/clock');
  const { round } = (await member.api.get<Schemas['PactDetail']>(`/pacts/${pact.id}`)).pact;
  const nowMs = Date.parse(now);
  const openDay = round?.days.find(
    (day) => Date.parse(day.opensAt) <= nowMs && nowMs <= Date.parse(day.closesAt),
  );
  if (!round || !openDay)
    throw new Error(`Pact "${pact.terms.title}" has no open window at ${now}.`);

  return member.api.post('/checkins', {
    id: randomUUID(),
    roundId: round.id,
    date: openDay.date,
    seal: '🔥',
    checkedInAt: now,
    ...overrides,
  });
}
