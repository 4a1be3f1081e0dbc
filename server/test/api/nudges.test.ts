import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import { sendCheckIn, startGroupPact, startPact, WAKE } from '../support/pacts.js';
import { listInboxItems, sendNudge } from '../support/requests.js';
import { setTime, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

test('a nudge arrives live, only for its target', async () => {
  const { owner, friend, others, round } = await startGroupPact(1);
  const [friendSocket, otherSocket] = [await connectSocket(friend), await connectSocket(others[0])];
  const { body: nudge } = await sendNudge(owner, friend, round).expect(200);
  await sendCheckIn(owner, round).expect(200);
  await friendSocket.waitForEvent('nudge:new', nudge);
  await otherSocket.waitForEvent('checkin:new');
  expect(otherSocket.listPayloads('nudge:new')).toEqual([]);
});

test('concurrent repeats make one inbox item', async () => {
  const { owner, friend, round } = await startPact();
  await Promise.all([1, 2, 3, 4].map(() => sendNudge(owner, friend, round).expect(200)));
  expect(await listInboxItems(friend, 'nudge')).toMatchObject([
    { person: { id: owner.id }, date: '2027-01-11' },
  ]);
});

test('each sender has a nudge per date', async () => {
  const { owner, friend, others, round } = await startGroupPact(1);
  for (const sender of [owner, others[0]]) await sendNudge(sender, friend, round).expect(200);
  setTime('2027-01-12T05:00:00Z');
  await sendNudge(owner, friend, round).expect(200);
  expect(await listInboxItems(friend, 'nudge')).toHaveLength(3);
});

test("the pact's detail lists only the viewer's nudges of today", async () => {
  const { owner, friend, others, pact, round } = await startGroupPact(1);
  await sendNudge(owner, others[0], round).expect(200);
  setTime('2027-01-12T05:00:00Z');
  await sendNudge(owner, friend, round).expect(200);
  await sendNudge(friend, others[0], round).expect(200);
  expect((await owner.get(`/pacts/${pact.id}`)).sentNudges).toMatchObject([
    { targetUserId: friend.id, date: '2027-01-12' },
  ]);
});

test.each([
  ['03:59:59', 'nudge_not_due'],
  ['04:00:00', 'ok'],
  ['07:15:00', 'ok'],
  ['07:15:01', 'nudge_not_due'],
])('in a wake-up pact set to 07:00, a nudge at %s gives %s', async (time, expected) => {
  const { owner, friend, round } = await startPact({ habit: WAKE });
  setTime(`2027-01-12T${time}Z`);
  expect(await listOutcomes([sendNudge(owner, friend, round)])).toEqual([expected]);
});

test("the date is that of the friend's zone", async () => {
  const friend = await createUser({ timeZone: 'Asia/Seoul' });
  const { owner, round } = await startPact({}, { friend });
  setTime('2027-01-11T16:00:00Z');
  expect((await sendNudge(owner, friend, round, '2027-01-12')).status).toBe(200);
});

test('refuses a kept day', async () => {
  const { owner, friend, round } = await startPact();
  await sendCheckIn(friend, round).expect(200);
  expectError(await sendNudge(owner, friend, round), 422, 'nudge_not_due');
});

test('refuses an unscheduled day', async () => {
  const { owner, friend, round } = await startPact({ days: [2] });
  expectError(await sendNudge(owner, friend, round), 422, 'nudge_not_due');
});

test('refuses a friend who has left', async () => {
  const { owner, friend, pact, round } = await startPact();
  await friend.post(`/pacts/${pact.id}/leave`);
  expectError(await sendNudge(owner, friend, round), 422, 'nudge_not_due');
});

test('refuses the caller as the target', async () => {
  const { owner, round } = await startPact();
  expectError(await sendNudge(owner, owner, round), 422, 'nudge_not_allowed');
});

test('a block is refused like a stranger, in both directions', async () => {
  const { owner, friend, round } = await startPact();
  const { body: expected } = await sendNudge(owner, await createUser(), round).expect(422);
  await friend.put(`/blocks/${owner.id}`);
  expect((await sendNudge(owner, friend, round)).body).toEqual(expected);
  expect((await sendNudge(friend, owner, round)).body).toEqual(expected);
});
