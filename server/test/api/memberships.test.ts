import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import {
  addMember,
  createPact,
  createRequester,
  createSharedPact,
  getOwnRound,
  listStatuses,
  requestToJoin,
  sendApproval,
  startPact,
} from '../support/pacts.js';
import { querySql, setTime, settleAt, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

async function createPendingRequest() {
  const members = await createSharedPact();
  const requester = await createRequester(members.pact);
  return { ...members, requester };
}

test("a request appears on the owner's Home", async () => {
  const { owner, pact } = await createPendingRequest();
  const expected = [{ pactId: pact.id, person: { displayName: 'Sora' } }];
  expect((await owner.get('/home')).joinRequests).toMatchObject(expected);
});

test('other members do not see a request', async () => {
  const { friend, pact } = await createPendingRequest();
  expect((await friend.get('/home')).joinRequests).toEqual([]);
  expect((await friend.get(`/pacts/${pact.id}`)).joinRequests).toEqual([]);
});

test('a requester sees no members, code, round or grid', async () => {
  const { pact } = await startPact();
  const requester = await createRequester(pact);
  const expected = { pact: { members: [], invite: null, round: null }, grid: [], rounds: [] };
  expect(await requester.get(`/pacts/${pact.id}`)).toMatchObject(expected);
});

test('a requested pact is listed, but is not on Home', async () => {
  const { requester } = await createPendingRequest();
  expect((await requester.get('/pacts')).pacts).toMatchObject([{ membership: 'requested' }]);
  expect((await requester.get('/home')).pacts).toEqual([]);
});

test("joining needs the pact's own code", async () => {
  const user = await createUser();
  const ownPact = await createPact(user);
  const { pact } = await createSharedPact();
  const response = await user.send('post', `/pacts/${pact.id}/join`, { code: ownPact.invite.code });
  expectError(response, 404, 'invite_not_found');
});

test('a member who uses the code again stays a member', async () => {
  const { friend, pact } = await createSharedPact();
  expect((await requestToJoin(friend, pact)).membership).toBe('active');
});

test('an ended pact takes no request', async () => {
  const { owner, pact } = await createSharedPact();
  await owner.post(`/pacts/${pact.id}/end`);
  const user = await createUser();
  const response = await user.send('post', `/pacts/${pact.id}/join`, { code: pact.invite.code });
  expectError(response, 409, 'pact_ended');
});

test("a cancelled request disappears from the owner's Home", async () => {
  const { owner, requester, pact } = await createPendingRequest();
  await requester.delete(`/pacts/${pact.id}/join`);
  expect((await owner.get('/home')).joinRequests).toEqual([]);
});

test('a cancelled request has the status cancelled', async () => {
  const { requester, pact } = await createPendingRequest();
  await requester.delete(`/pacts/${pact.id}/join`);
  const rows = await querySql('SELECT status FROM memberships WHERE user_id = $1', [requester.id]);
  expect(rows).toEqual([{ status: 'cancelled' }]);
});

test('a cancelled request cannot be approved', async () => {
  const { owner, requester, pact } = await createPendingRequest();
  await requester.delete(`/pacts/${pact.id}/join`);
  expectError(await sendApproval(owner, pact, requester), 404, 'request_not_found');
});

test('cancelling does not end an active membership', async () => {
  const { friend, pact } = await createSharedPact();
  expectError(await friend.send('delete', `/pacts/${pact.id}/join`), 404, 'request_not_found');
});

test("a denied request leaves the requester's list", async () => {
  const { owner, requester, pact } = await createPendingRequest();
  await owner.post(`/pacts/${pact.id}/requests/${requester.id}/deny`);
  expect((await requester.get('/pacts')).pacts).toEqual([]);
});

test('a denied user can ask again', async () => {
  const { owner, requester, pact } = await createPendingRequest();
  await owner.post(`/pacts/${pact.id}/requests/${requester.id}/deny`);
  expect((await requestToJoin(requester, pact)).membership).toBe('requested');
});

test('a repeated approval succeeds, even once it has filled the pact', async () => {
  const { owner, friend, pact } = await createSharedPact({ maxMembers: 2 });
  expect((await sendApproval(owner, pact, friend)).status).toBe(204);
});

test('concurrent approvals with one vacancy admit one member', async () => {
  const { owner, pact } = await createSharedPact({ maxMembers: 3 });
  const users = await Promise.all([createUser(), createUser(), createUser()]);
  for (const user of users) await requestToJoin(user, pact);
  const outcomes = await listOutcomes(users.map((user) => sendApproval(owner, pact, user)));
  expect(outcomes).toEqual(['ok', 'pact_full', 'pact_full']);
});

test.each([
  ['2027-01-12T22:00:00Z', ['off', 'pending', 'pending']],
  ['2027-01-12T23:30:00Z', ['off', 'off', 'pending']],
])('a member approved mid-round at %s has the days %j', async (instant, statuses) => {
  const { owner, pact } = await startPact({ roundDays: 3 });
  const newcomer = await createUser();
  setTime(instant);
  await addMember(owner, pact, newcomer);
  expect(await listStatuses(newcomer, pact)).toEqual(statuses);
});

test('a member approved after the round sees its dates as off', async () => {
  const { owner, pact, round } = await startPact({ roundDays: 2 });
  const newcomer = await createUser({ timeZone: 'America/Los_Angeles' });
  await settleAt(round.endsAt);
  await addMember(owner, pact, newcomer);
  const offDay = { status: 'off', offReason: 'not_member' };
  expect((await getOwnRound(newcomer, pact)).days).toMatchObject([offDay, offDay]);
});
