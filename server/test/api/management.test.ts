import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import {
  createPact,
  createRequester,
  createSharedPact,
  getRecap,
  keepDays,
  listStatuses,
  sendCheckIn,
  sendRoundStart,
  startPact,
  WORKOUT,
} from '../support/pacts.js';
import { listInboxItems, openChallenge } from '../support/requests.js';
import { setTime, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

test('after a rotation, only the new code works', async () => {
  const { owner, pact } = await createSharedPact();
  const { invite } = await owner.post(`/pacts/${pact.id}/invite-code`);
  const user = await createUser();
  expectError(await user.send('get', `/invites/${pact.invite.code}`), 404, 'invite_not_found');
  expect((await user.get(`/invites/${invite.code}`)).pactId).toBe(pact.id);
});

test('refuses to rotate the code of an ended pact', async () => {
  const { owner, pact } = await createSharedPact();
  await owner.post(`/pacts/${pact.id}/end`);
  expectError(await owner.send('post', `/pacts/${pact.id}/invite-code`), 409, 'pact_ended');
});

test('a transfer makes the member the owner', async () => {
  const { owner, friend, pact } = await createSharedPact();
  const result = await owner.post(`/pacts/${pact.id}/transfer`, { userId: friend.id });
  expect(result).toMatchObject({ isOwner: false, owner: { id: friend.id } });
});

test('a resent transfer tells the new owner once', async () => {
  const { owner, friend, pact } = await createSharedPact();
  await owner.post(`/pacts/${pact.id}/transfer`, { userId: friend.id });
  await owner.post(`/pacts/${pact.id}/transfer`, { userId: friend.id });
  expect(await listInboxItems(friend, 'ownership_received')).toHaveLength(1);
});

test("the new owner's plan applies at the next round start", async () => {
  const owner = await createUser({ isPro: true });
  const { friend, pact } = await createSharedPact({ maxMembers: 20 }, { owner });
  await owner.post(`/pacts/${pact.id}/transfer`, { userId: friend.id });
  expectError(await sendRoundStart(friend, pact), 402, 'pro_required_members');
});

test('a transfer cancels the request of someone whom the new owner has blocked', async () => {
  const { owner, friend, pact } = await createSharedPact();
  const requester = await createRequester(pact);
  await friend.put(`/blocks/${requester.id}`);
  await owner.post(`/pacts/${pact.id}/transfer`, { userId: friend.id });
  expect((await friend.get('/home')).joinRequests).toEqual([]);
});

test('refuses a transfer to a requester', async () => {
  const { owner, pact } = await createSharedPact();
  const requester = await createRequester(pact);
  const response = await owner.send('post', `/pacts/${pact.id}/transfer`, { userId: requester.id });
  expectError(response, 404, 'member_not_found', 'userId');
});

test('ending mid-round gives a recap of the days so far', async () => {
  const { owner, friend, pact, round } = await startPact();
  await keepDays(owner, round, [11, 12, 13]);
  await owner.post(`/pacts/${pact.id}/end`);
  expect(await getRecap(friend, round)).toMatchObject({
    pact: { state: 'ended' },
    round: { state: 'recap', endsAt: '2027-01-13T12:00:00.000Z' },
    standings: [{ keptCount: 3 }, { person: { id: friend.id }, missCount: 2, isTreater: true }],
  });
});

test('the days after the end are never missed', async () => {
  const { owner, friend, pact } = await startPact({ roundDays: 3 });
  setTime('2027-01-12T12:00:00Z');
  await owner.post(`/pacts/${pact.id}/end`);
  setTime('2027-01-20T12:00:00Z');
  expect(await listStatuses(friend, pact)).toEqual(['missed', 'off', 'off']);
});

test('a workout week that the end cuts short has no shortfall', async () => {
  const { owner, friend, pact } = await startPact({ habit: WORKOUT });
  setTime('2027-01-15T12:00:00Z');
  await owner.post(`/pacts/${pact.id}/end`);
  setTime('2027-01-19T12:00:00Z');
  expect((await friend.get('/me/misses')).misses).toEqual([]);
});

test('ending with an open challenge starts the voting', async () => {
  const { owner, friend, pact, round } = await startPact();
  await openChallenge(owner, (await sendCheckIn(friend, round)).body);
  expect((await owner.post(`/pacts/${pact.id}/end`)).round.state).toBe('voting');
});

test('ending cancels the pending requests', async () => {
  const { owner, pact } = await createSharedPact();
  const requester = await createRequester(pact);
  await owner.post(`/pacts/${pact.id}/end`);
  expect((await requester.get('/pacts')).pacts).toEqual([]);
});

test('ending sends pact:update to a pending requester', async () => {
  const { owner, pact } = await createSharedPact();
  const connection = await connectSocket(await createRequester(pact));
  await owner.post(`/pacts/${pact.id}/end`);
  await connection.waitForEvent('pact:update', { pactId: pact.id });
});

test('ending twice tells the members once', async () => {
  const { owner, friend, pact } = await createSharedPact();
  await owner.post(`/pacts/${pact.id}/end`);
  await owner.post(`/pacts/${pact.id}/end`);
  expect(await listInboxItems(friend, 'pact_ended')).toHaveLength(1);
});

test('an ended pact starts no round', async () => {
  const { owner, pact } = await createSharedPact();
  await owner.post(`/pacts/${pact.id}/end`);
  expectError(await sendRoundStart(owner, pact), 409, 'pact_ended');
});

test('members can still read an archived pact', async () => {
  const { owner, friend, pact } = await createSharedPact();
  await owner.post(`/pacts/${pact.id}/end`);
  await owner.post(`/pacts/${pact.id}/archive`);
  expect((await friend.get(`/pacts/${pact.id}`)).pact.state).toBe('archived');
});

test('refuses to archive a pact that has not ended', async () => {
  const owner = await createUser();
  const pact = await createPact(owner);
  expectError(await owner.send('post', `/pacts/${pact.id}/archive`), 409, 'pact_not_ended');
});

test('an ended pact lists no holidays of a coming round', async () => {
  const { owner, pact } = await createSharedPact({ holidayRegion: 'US', roundDays: 14 });
  await owner.post(`/pacts/${pact.id}/end`);
  expect((await owner.get(`/pacts/${pact.id}`)).holidays).toEqual([]);
});
