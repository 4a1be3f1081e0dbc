import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createContent, findSubstrings, startPactWithActivity } from '../support/activity.js';
import { anonymous, expectError, listOutcomes } from '../support/client.js';
import {
  createPact,
  createSharedPact,
  getRecap,
  getStreakCount,
  keepDays,
  requestToJoin,
  sendCheckIn,
  startGroupPact,
  startPact,
} from '../support/pacts.js';
import {
  buildReport,
  openChallenge,
  proposeSlot,
  requestDayOff,
  sendDayOffVote,
  sendNudge,
  sendUndo,
  sendVote,
  uploadPhoto,
} from '../support/requests.js';
import { querySql, setTime, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser, grantPro, requestCode, signIn } from '../support/users.js';

setUpServer();

/** Every value of every table in every schema. */
async function dumpDatabase() {
  const tables = await querySql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const rows = await Promise.all(tables.map(({ name }) => querySql(`SELECT * FROM ${name}`)));
  return rows
    .flat()
    .flatMap(Object.values)
    .map((value) => (Buffer.isBuffer(value) ? value.toString() : value));
}

test("after the deletion, no table holds the user's id, address or content", async () => {
  const scenario = await startPactWithActivity();
  const { owner, friend: user, bystander, pact, round } = scenario;
  await user.patch('/me', { displayName: 'Leaving User', usageStats: true });
  await user.put('/me/pet', { name: 'Leaving Pet', species: 'cat' });
  await sendNudge(owner, user, round).expect(200);
  const { markers, checkIn, ownChallenge } = await createContent(scenario, user);
  await sendVote(user, ownChallenge, 'no').expect(200);
  const dayOff = await requestDayOff(user, round, ['2027-01-13'], 'Day-off reason');
  await sendDayOffVote(user, await requestDayOff(owner, round, ['2027-01-13']), 'yes').expect(200);
  await sendNudge(user, owner, round).expect(200);
  const undoneId = randomUUID();
  await sendUndo(user, { id: undoneId }).expect(204);
  await user.post('/reports', buildReport('member', owner, 'Report details'));
  await owner.post('/reports', buildReport('member', user));
  await owner.post('/reports', buildReport('check_in', checkIn));
  await grantPro(user);
  await user.post('/me/pet/gift');
  await user.post('/me/pet/chat', { scriptId: 'leaving-script', friendId: owner.id });
  await owner.post('/me/pet/chat', { scriptId: 'cheer', friendId: user.id });
  const { code } = await user.get('/me/referrals');
  await (await createUser()).post('/referrals', { code });
  await user.put(`/blocks/${owner.id}`);
  await bystander.put(`/blocks/${user.id}`);
  await requestToJoin(user, await createPact(await createUser()));
  await user.post(`/pacts/${(await createPact(user, { title: 'Solo pact' })).id}/end`);
  await owner.post(`/pacts/${pact.id}/end`);
  const slot = await proposeSlot(owner, round);
  await user.put(`/meal-slots/${slot.id}/pick`);
  await requestCode(user.email);
  const texts = [
    'Leaving User',
    'Leaving Pet',
    'Report details',
    'Solo pact',
    'leaving-script',
    'Day-off reason',
    code,
    dayOff.id,
    undoneId,
  ];
  const allMarkers = [user.id, user.email, await uploadPhoto(user), ...texts, ...markers];
  expect(findSubstrings(await dumpDatabase(), allMarkers)).toEqual(allMarkers);

  await user.delete('/me');
  expect(findSubstrings(await dumpDatabase(), allMarkers)).toEqual([]);
});

test.each([
  ['a recruiting', createSharedPact],
  ['an active', startPact],
])('the owner of %s pact is refused', async (_description, createScenario) => {
  const { owner } = await createScenario();
  expectError(await owner.send('delete', '/me'), 409, 'owned_pacts_open');
});

test('the owner can delete the account after a transfer', async () => {
  const { owner, friend, pact } = await startPact();
  await owner.post(`/pacts/${pact.id}/transfer`, { userId: friend.id });
  expect((await owner.send('delete', '/me')).status).toBe(204);
});

test('of a deletion and a concurrent transfer to that user, one succeeds', async () => {
  const { owner, friend, pact } = await startPact();
  const transfer = owner.send('post', `/pacts/${pact.id}/transfer`, { userId: friend.id });
  const outcomes = await listOutcomes([transfer, friend.send('delete', '/me')]);
  expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
});

test('an ended pact passes to another member, who can still read it', async () => {
  const { owner, friend, pact } = await startPact();
  await owner.post(`/pacts/${pact.id}/end`);
  await owner.delete('/me');
  expect((await friend.get(`/pacts/${pact.id}`)).pact).toMatchObject({
    state: 'ended',
    isOwner: true,
  });
});

test('a former member keeps the streak from an ended pact of a deleted owner', async () => {
  const { owner, friend, pact, round } = await startPact();
  await keepDays(friend, round, [11, 12]);
  await friend.post(`/pacts/${pact.id}/leave`);
  await owner.post(`/pacts/${pact.id}/end`);
  await owner.delete('/me');
  expect(await getStreakCount(friend)).toBe(2);
});

test('a finished recap is unchanged but for the former member', async () => {
  const { owner, friend, round } = await startPact({ roundDays: 3 });
  await keepDays(owner, round, [11, 12, 13]);
  await keepDays(friend, round, [13]);
  await settleAt(round.endsAt);
  const recap = await getRecap(owner, round);
  await friend.delete('/me');
  const [ownStanding, friendStanding] = recap.standings;
  expect(await getRecap(owner, round)).toEqual({
    ...recap,
    standings: [ownStanding, { ...friendStanding, person: null, hasLeft: true, misses: null }],
  });
});

test("the grid no longer holds a former member's time zone", async () => {
  const { owner, friend, pact } = await startPact();
  await friend.patch('/me', { timeZone: 'America/Chicago' });
  await friend.delete('/me');
  expect(JSON.stringify(await owner.get(`/pacts/${pact.id}`))).not.toContain('America/Chicago');
});

test('a deletion mid-round adds no miss to anyone', async () => {
  const { owner, friend, round } = await startPact({ roundDays: 3 });
  await keepDays(friend, round, [11]);
  setTime('2027-01-12T08:00:00Z');
  await friend.delete('/me');
  await keepDays(owner, round, [11, 12, 13]);
  await settleAt(round.endsAt);
  expect(await getRecap(owner, round)).toMatchObject({
    outcome: 'nobody',
    standings: [{ keptCount: 3 }, { person: null, keptCount: 1, missCount: 0 }],
  });
});

test('a challenge outlives its opener, with the vote and without the reason', async () => {
  const { owner, friend, round } = await startGroupPact(2);
  const challenge = await openChallenge(friend, (await sendCheckIn(owner, round)).body);
  await sendVote(friend, challenge, 'no').expect(200);
  await friend.delete('/me');
  const expected = { openedBy: null, reason: null, tally: { noCount: 1, remainingCount: 2 } };
  expect(await owner.get(`/challenges/${challenge.id}`)).toMatchObject(expected);
});

test("the user's sockets are disconnected", async () => {
  const user = await createUser();
  const { socket } = await connectSocket(user);
  await user.delete('/me');
  await expect.poll(() => socket.connected).toBe(false);
});

test("the user's token is refused", async () => {
  const user = await createUser();
  await user.delete('/me');
  expectError(await user.send('get', '/me'), 401, 'unauthorized');
});

test('the same address signs in to a new account', async () => {
  const user = await createUser();
  await user.delete('/me');
  expect((await signIn(user.email)).user).toMatchObject({ displayName: null, pet: null });
});

test('the status of a deleted account says so, without a session', async () => {
  const user = await createUser();
  await user.delete('/me');
  expect(await anonymous.get(`/accounts/${user.id}/status`)).toEqual({ isDeleted: true });
});

test('an account whose sessions have expired is not reported as deleted', async () => {
  const user = await createUser();
  await settleAt('2028-01-01T00:00:00Z');
  expectError(await user.send('get', '/me'), 401, 'unauthorized');
  expect(await anonymous.get(`/accounts/${user.id}/status`)).toEqual({ isDeleted: false });
});
