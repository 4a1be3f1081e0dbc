import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { addMember, getOwnRound, sendCheckIn, startPact, WAKE } from '../support/pacts.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser, signIn, type TestUser } from '../support/users.js';

setUpServer();

async function startPactIn(timeZone: string, terms = {}) {
  const [owner, friend] = await Promise.all([createUser({ timeZone }), createUser({ timeZone })]);
  return startPact(terms, { owner, friend });
}

async function listZones(user: TestUser, pact: { id: string }) {
  return (await getOwnRound(user, pact)).days.map((day: { timeZone: string }) => day.timeZone);
}

test('19:30 on 11 January in Chicago counts for 11 January', async () => {
  const { owner, round } = await startPactIn('America/Chicago');
  setTime('2027-01-11T19:30:00-06:00');
  expectError(await sendCheckIn(owner, round, { date: '2027-01-12' }), 422, 'check_in_too_early');
  expect((await sendCheckIn(owner, round, { date: '2027-01-11' })).body.date).toBe('2027-01-11');
});

test('23:30 on the 25-hour 7 November in New York counts for 7 November', async () => {
  setTime('2027-11-06T12:00:00Z');
  const { owner, round } = await startPactIn('America/New_York');
  setTime('2027-11-07T23:30:00-05:00');
  const { body } = await sendCheckIn(owner, round, { checkedInAt: '2027-11-07T23:30:00-05:00' });
  expect(body).toMatchObject({ date: '2027-11-07', isSyncedLater: false });
});

test('a 02:30 wake pact closes at 03:45 on 14 March in New York', async () => {
  setTime('2027-03-13T17:00:00Z');
  const habit = { type: 'wake', time: '02:30' };
  const { owner, pact } = await startPactIn('America/New_York', { habit, roundDays: 1 });
  const day = { date: '2027-03-14', closesLabel: '03:45', closesAt: '2027-03-14T07:45:00.000Z' };
  expect((await getOwnRound(owner, pact)).days).toMatchObject([day]);
});

test('a check-in dated 11 January stays on that date when viewed in Los Angeles', async () => {
  const { owner, pact, round } = await startPactIn('Asia/Seoul', { roundDays: 1 });
  await sendCheckIn(owner, round).expect(200);
  await owner.patch('/me', { timeZone: 'America/Los_Angeles' });
  const expected = [{ date: '2027-01-11', status: 'kept' }];
  expect((await getOwnRound(owner, pact)).days).toMatchObject(expected);
});

test("deadlines use each member's own zone", async () => {
  const friend = await createUser({ timeZone: 'America/New_York' });
  const terms = { habit: WAKE, roundDays: 1 };
  const { owner, pact } = await startPact(terms, { friend });
  expect((await getOwnRound(owner, pact)).days[0].closesAt).toBe('2027-01-11T07:15:00.000Z');
  expect((await getOwnRound(friend, pact)).days[0].closesAt).toBe('2027-01-11T12:15:00.000Z');
});

test('a zone change rewrites only the windows that have not opened', async () => {
  const { owner, pact } = await startPact({ roundDays: 3 });
  await owner.patch('/me', { timeZone: 'Asia/Seoul' });
  expect(await listZones(owner, pact)).toEqual(['UTC', 'Asia/Seoul', 'Asia/Seoul']);
});

test('a window that would already be closed in the new zone keeps its times', async () => {
  const { owner, pact } = await startPact({ habit: { type: 'wake', time: '09:00' }, roundDays: 2 });
  await owner.patch('/me', { timeZone: 'Asia/Seoul' });
  expect(await listZones(owner, pact)).toEqual(['UTC', 'Asia/Seoul']);
});

test("a zone change leaves the other members' windows", async () => {
  const { owner, friend, pact } = await startPact({ roundDays: 2 });
  await owner.patch('/me', { timeZone: 'Asia/Seoul' });
  expect(await listZones(friend, pact)).toEqual(['UTC', 'UTC']);
});

test('signing in from another zone moves the windows', async () => {
  const { owner, pact } = await startPact({ roundDays: 2 });
  await signIn(owner.email, 'Europe/Paris');
  expect(await listZones(owner, pact)).toEqual(['UTC', 'Europe/Paris']);
});

test("travelling west extends the round's end", async () => {
  const { owner, friend, pact } = await startPact({ roundDays: 2 });
  await friend.patch('/me', { timeZone: 'America/Los_Angeles' });
  expect((await getOwnRound(owner, pact)).endsAt).toBe('2027-01-13T08:00:00.000Z');
});

test("a new member further west extends the round's end", async () => {
  const { owner, pact } = await startPact({ roundDays: 2 });
  await addMember(owner, pact, await createUser({ timeZone: 'America/Los_Angeles' }));
  expect((await getOwnRound(owner, pact)).endsAt).toBe('2027-01-13T08:00:00.000Z');
});
