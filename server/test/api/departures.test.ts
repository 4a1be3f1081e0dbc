import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import {
  addMember,
  createSharedPact,
  getGridRow,
  getRecap,
  keepDays,
  listStatuses,
  sendCheckIn,
  startPact,
  WORKOUT,
} from '../support/pacts.js';
import { addInstance, server, setTime, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

/** The friend keeps 11 January, misses the 12th and leaves on the 13th. */
async function leaveMidRound() {
  const scenario = await startPact();
  await keepDays(scenario.friend, scenario.round, [11]);
  setTime('2027-01-13T12:00:00Z');
  await scenario.friend.post(`/pacts/${scenario.pact.id}/leave`);
  return scenario;
}

test('a member who leaves stays in the standings with the misses so far', async () => {
  const { owner, friend, round } = await leaveMidRound();
  await settleAt(round.endsAt);
  const { standings } = await getRecap(owner, round);
  const expected = { person: { id: friend.id }, hasLeft: true, keptCount: 1, missCount: 1 };
  expect(standings).toMatchObject([expected, {}]);
});

test.each([13, 17])('leaving a workout week on day %i adds no shortfall', async (day) => {
  const { owner, friend, pact, round } = await startPact({ habit: WORKOUT });
  await keepDays(friend, round, [day], { minutes: 30 });
  await friend.post(`/pacts/${pact.id}/leave`);
  await settleAt(round.endsAt);
  expect(await getGridRow(owner, pact, friend)).toMatchObject({ keptCount: 1, missCount: 0 });
});

test('a member who has left cannot read the pact', async () => {
  const { friend, pact } = await leaveMidRound();
  expectError(await friend.send('get', `/pacts/${pact.id}`), 404, 'not_found');
});

test('leaving again succeeds', async () => {
  const { friend, pact } = await leaveMidRound();
  expect((await friend.send('post', `/pacts/${pact.id}/leave`)).status).toBe(204);
});

test('a member who rejoins keeps the past, and is due again from then', async () => {
  const { owner, friend, pact, round } = await leaveMidRound();
  setTime('2027-01-15T12:00:00Z');
  await addMember(owner, pact, friend);
  await sendCheckIn(friend, round).expect(200);
  const expected = ['kept', 'missed', 'off', 'off', 'kept', 'pending', 'pending'];
  expect(await listStatuses(friend, pact)).toEqual(expected);
});

test('a member who rejoins is no longer shown as having left', async () => {
  const { owner, friend, pact } = await leaveMidRound();
  await addMember(owner, pact, friend);
  expect((await getGridRow(owner, pact, friend)).hasLeft).toBe(false);
});

test('rejoining a workout week requires no more sessions than the dates that remain', async () => {
  const { owner, friend, pact, round } = await startPact({ habit: WORKOUT });
  setTime('2027-01-13T12:00:00Z');
  await friend.post(`/pacts/${pact.id}/leave`);
  setTime('2027-01-17T09:00:00Z');
  await addMember(owner, pact, friend);
  await keepDays(friend, round, [17], { minutes: 30 });
  await settleAt(round.endsAt);
  expect(await getGridRow(owner, pact, friend)).toMatchObject({ keptCount: 1, missCount: 0 });
});

test.each(['the same', 'another'])(
  "a removed member's open socket on %s instance receives nothing more",
  async (instance) => {
    const { owner, friend, pact, round } = await startPact();
    const otherPact = await startPact({}, { owner, friend });
    const url = instance === 'another' ? await addInstance() : server.url;
    const socket = await connectSocket(friend, url);
    await owner.delete(`/pacts/${pact.id}/members/${friend.id}`);
    await socket.waitForEvent('inbox:new', { type: 'member_removed' });
    await sendCheckIn(owner, round).expect(200);

    const { body: checkIn } = await sendCheckIn(owner, otherPact.round);
    await socket.waitForEvent('checkin:new', { checkIn });
    expect(socket.listPayloads('checkin:new')).toMatchObject([{ checkIn }]);
  },
);

test("a removal leaves only its own item about the pact in the member's inbox", async () => {
  const { owner, friend, pact } = await startPact();
  await owner.delete(`/pacts/${pact.id}/members/${friend.id}`);
  expect((await friend.get('/inbox')).items).toMatchObject([{ type: 'member_removed' }]);
});

test('the owner cannot leave', async () => {
  const { owner, pact } = await createSharedPact();
  expectError(await owner.send('post', `/pacts/${pact.id}/leave`), 409, 'owner_cannot_leave');
});

test('the owner cannot be removed', async () => {
  const { owner, pact } = await createSharedPact();
  const response = await owner.send('delete', `/pacts/${pact.id}/members/${owner.id}`);
  expectError(response, 409, 'owner_cannot_leave');
});

test('refuses to remove a non-member', async () => {
  const { owner, pact } = await createSharedPact();
  const response = await owner.send(
    'delete',
    `/pacts/${pact.id}/members/${(await createUser()).id}`,
  );
  expectError(response, 404, 'member_not_found');
});
