import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { getPactRoom } from '../../src/realtime/rooms.js';
import {
  addMember,
  buildCheckIn,
  buildCheer,
  createPact,
  createRequester,
  createSharedPact,
  requestToJoin,
  sendCheckIn,
  startPact,
} from '../support/pacts.js';
import { server, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

test('a friend receives a check-in as a feed item', async () => {
  const { owner, friend, pact, round } = await startPact();
  const connection = await connectSocket(friend);
  await sendCheckIn(owner, round).expect(200);
  const { items } = await friend.get(`/pacts/${pact.id}/feed`);
  await expect.poll(() => connection.listPayloads('checkin:new')).toEqual(items);
});

test('a friend receives a cheer', async () => {
  const { owner, friend, round } = await startPact();
  await sendCheckIn(friend, round).expect(200);
  const connection = await connectSocket(friend);
  await connection.waitForEvent(
    'cheer:new',
    await owner.post('/cheers', buildCheer(friend, round)),
  );
});

test('a resent check-in emits no second event', async () => {
  const { owner, friend, round } = await startPact();
  const connection = await connectSocket(friend);
  const request = buildCheckIn(round);
  await owner.post('/checkins', request);
  await owner.post('/checkins', request);
  await friend.post('/cheers', buildCheer(owner, round));
  await connection.waitForEvent('checkin:new');
  await connection.waitForEvent('cheer:new');
  expect(connection.listPayloads('checkin:new')).toHaveLength(1);
});

test('a pending requester receives no check-in', async () => {
  const { owner, pact, round } = await startPact();
  const requester = await createRequester(pact);
  const connection = await connectSocket(requester);
  await sendCheckIn(owner, round).expect(200);
  const ownPact = await createPact(requester);
  await connection.waitForEvent('pact:update', { pactId: ownPact.id });
  expect(connection.listPayloads('checkin:new')).toEqual([]);
});

test('an owner who connected before creating the pact receives pact:update for a request', async () => {
  const owner = await createUser();
  const connection = await connectSocket(owner);
  await requestToJoin(await createUser(), await createPact(owner));
  await expect.poll(() => connection.listPayloads('pact:update')).toHaveLength(2);
});

test('a requester receives pact:update for a denial', async () => {
  const { owner, pact } = await createSharedPact();
  const requester = await createRequester(pact);
  const connection = await connectSocket(requester);
  await owner.post(`/pacts/${pact.id}/requests/${requester.id}/deny`);
  await connection.waitForEvent('pact:update', { pactId: pact.id });
});

test('an approved member receives check-ins without reconnecting', async () => {
  const { owner, pact, round } = await startPact();
  const newcomer = await createUser();
  const connection = await connectSocket(newcomer);
  await addMember(owner, pact, newcomer);
  await sendCheckIn(owner, round).expect(200);
  await connection.waitForEvent('checkin:new');
});

test('a subscription applies to the sockets of this instance before any later event', async () => {
  const user = await createUser();
  const pactId = randomUUID();
  await connectSocket(user);
  const { publisher, socketServer } = server.dependencies;
  publisher.subscribeToPact(user.id, pactId);
  expect(await socketServer.local.in(getPactRoom(pactId)).fetchSockets()).toHaveLength(1);
});

test('members receive pact:update when a round ends', async () => {
  const { friend, pact, round } = await startPact();
  const connection = await connectSocket(friend);
  await settleAt(round.endsAt);
  await connection.waitForEvent('pact:update', { pactId: pact.id });
});

test("sign-out disconnects the session's socket", async () => {
  const user = await createUser();
  const { socket } = await connectSocket(user);
  await user.post('/auth/sign-out');
  await expect.poll(() => socket.connected).toBe(false);
});

test("expiry disconnects the session's socket", async () => {
  const { socket } = await connectSocket(await createUser());
  await settleAt('2028-01-01T00:00:00Z');
  await expect.poll(() => socket.connected).toBe(false);
});
