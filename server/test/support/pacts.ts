import { randomUUID } from 'node:crypto';
import type { GridRow } from '../../src/modules/pacts/grid-schemas.js';
import type { Pact } from '../../src/modules/pacts/schemas.js';
import type { Terms } from '../../src/modules/pacts/terms-schemas.js';
import { getTime, setTime } from './server.js';
import { createUser, type TestUser } from './users.js';

export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WAKE = { type: 'wake', time: '07:00' } as const;
export const QUIT = { type: 'quit' } as const;
export const WEIGHT = { type: 'weight' } as const;
export const WORKOUT = { type: 'workout', weeklyTarget: 3, targetMinutes: 30 } as const;
export const STAKES = { text: 'Dinner', amountNote: null };

/** By default, a daily custom pact of 7 days without stakes. */
export function buildPactRequest(terms: Partial<Terms> = {}) {
  const defaults = {
    title: 'Read daily',
    habit: { type: 'custom' },
    days: [0, ...WEEKDAYS, 6],
    holidayRegion: null,
    roundDays: 7,
    maxMembers: 6,
    stakes: null,
  };
  return { id: randomUUID(), terms: { ...defaults, ...terms } };
}

export function createPact(owner: TestUser, terms: Partial<Terms> = {}) {
  return owner.post('/pacts', buildPactRequest(terms));
}

export function requestToJoin(user: TestUser, pact: Pact) {
  return user.post(`/pacts/${pact.id}/join`, { code: pact.invite?.code });
}

/** Returns a new user who has a pending request to join `pact`. */
export async function createRequester(pact: Pact) {
  const requester = await createUser({ displayName: 'Sora' });
  await requestToJoin(requester, pact);
  return requester;
}

export function sendApproval(owner: TestUser, pact: Pact, user: TestUser) {
  return owner.send('post', `/pacts/${pact.id}/requests/${user.id}/approve`);
}

export async function addMember(owner: TestUser, pact: Pact, user: TestUser) {
  await requestToJoin(user, pact);
  await sendApproval(owner, pact, user).expect(204);
}

export function sendRoundStart(owner: TestUser, pact: Pact, roundDays = pact.terms.roundDays) {
  return owner.send('post', `/pacts/${pact.id}/rounds`, { roundDays });
}

interface Members {
  owner?: TestUser;
  friend?: TestUser;
}

/** A recruiting pact of two members. */
export async function createSharedPact(terms: Partial<Terms> = {}, members: Members = {}) {
  const owner = members.owner ?? (await createUser({ displayName: 'Mina' }));
  const friend = members.friend ?? (await createUser({ displayName: 'Joon' }));
  const pact = await createPact(owner, terms);
  await addMember(owner, pact, friend);
  return { owner, friend, pact };
}

/** A pact of two members whose first round has just started. */
export async function startPact(terms: Partial<Terms> = {}, members: Members = {}) {
  const { owner, friend, pact } = await createSharedPact(terms, members);
  const { body: round } = await sendRoundStart(owner, pact).expect(200);
  return { owner, friend, pact, round };
}

/** A pact whose first round has just started, with `otherCount` members besides owner and friend. */
export async function startGroupPact(otherCount: number, terms: Partial<Terms> = {}) {
  const { owner, friend, pact } = await createSharedPact(terms);
  const others = await Promise.all(Array.from({ length: otherCount }, () => createUser()));
  for (const user of others) await addMember(owner, pact, user);
  const { body: round } = await sendRoundStart(owner, pact).expect(200);
  return { owner, friend, others: others as [TestUser, TestUser, TestUser], pact, round };
}

export async function getGridRow(viewer: TestUser, pact: { id: string }, user: { id: string }) {
  const { grid } = await viewer.get(`/pacts/${pact.id}`);
  return grid.find((row: GridRow) => row.person?.id === user.id);
}

/** By default, a check-in at the current time for the current UTC date. */
export function buildCheckIn(round: { id: string }, fields: Record<string, unknown> = {}) {
  const checkedInAt = String(fields.checkedInAt ?? getTime().toISOString());
  const date = checkedInAt.slice(0, 10);
  return { id: randomUUID(), roundId: round.id, date, seal: '🐾', checkedInAt, ...fields };
}

export function sendCheckIn(user: TestUser, round: { id: string }, fields = {}) {
  return user.send('post', '/checkins', buildCheckIn(round, fields));
}

/** Checks in at noon UTC on each of these days of January 2027, and leaves the clock there. */
export async function keepDays(user: TestUser, round: { id: string }, days: number[], fields = {}) {
  for (const day of days) {
    setTime(new Date(Date.UTC(2027, 0, day, 12)));
    await sendCheckIn(user, round, fields).expect(200);
  }
}

export function buildCheer(target: TestUser, round: { id: string }, fields = {}) {
  const cheer = { date: getTime().toISOString().slice(0, 10), seal: '👏', text: '', ...fields };
  return { id: randomUUID(), roundId: round.id, targetUserId: target.id, ...cheer };
}

/** The latest round, with the user's own days and weeks. */
export async function getOwnRound(user: TestUser, pact: { id: string }) {
  return (await user.get(`/pacts/${pact.id}`)).pact.round;
}

export async function listStatuses(user: TestUser, pact: { id: string }) {
  return (await getOwnRound(user, pact)).days.map((day: { status: string }) => day.status);
}

export function getRecap(user: TestUser, round: { id: string }) {
  return user.get(`/rounds/${round.id}/recap`);
}

export async function getStreakCount(user: TestUser) {
  return (await user.get('/home')).streak.count;
}
