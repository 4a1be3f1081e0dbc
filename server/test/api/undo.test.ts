import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import {
  buildCheckIn,
  buildCheer,
  getRecap,
  keepDays,
  listStatuses,
  sendCheckIn,
  startGroupPact,
  startPact,
} from '../support/pacts.js';
import {
  listInboxItems,
  openChallenge,
  rejectCheckIn,
  sendChallenge,
  sendUndo,
  sendVote,
  uploadPhoto,
} from '../support/requests.js';
import { querySql, setTime, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

setUpServer();

const DEADLINE = '2027-01-11T23:59:59.999Z';
const RACE_OPTIONS = { repeats: 4 };

/** The friend has kept the round's only day. */
async function startPactWithCheckIn() {
  const scenario = await startPact({ roundDays: 1 });
  const request = buildCheckIn(scenario.round, { photoId: await uploadPhoto(scenario.friend) });
  return { ...scenario, request, checkIn: await scenario.friend.post('/checkins', request) };
}

test('an undo makes the day pending again', async () => {
  const { friend, pact, checkIn } = await startPactWithCheckIn();
  await sendUndo(friend, checkIn).expect(204);
  expect(await listStatuses(friend, pact)).toEqual(['pending']);
});

test('a repeated undo leaves the redone check-in', async () => {
  const { friend, pact, round, checkIn } = await startPactWithCheckIn();
  await sendUndo(friend, checkIn).expect(204);
  await sendCheckIn(friend, round).expect(200);
  await sendUndo(friend, checkIn).expect(204);
  expect(await listStatuses(friend, pact)).toEqual(['kept']);
});

test('refuses a delayed resend of the undone id', async () => {
  const { friend, request } = await startPactWithCheckIn();
  await sendUndo(friend, request).expect(204);
  expectError(await friend.send('post', '/checkins', request), 409, 'check_in_undone');
});

test('refuses a check-in that arrives after its undo', async () => {
  const { friend, round } = await startPact();
  const request = buildCheckIn(round);
  await sendUndo(friend, request).expect(204);
  expectError(await friend.send('post', '/checkins', request), 409, 'check_in_undone');
});

test("an undo does not reserve the id of another member's check-in", async () => {
  const { owner, friend, round } = await startPact();
  const request = buildCheckIn(round);
  await sendUndo(owner, request).expect(204);
  expect((await friend.send('post', '/checkins', request)).status).toBe(200);
});

test('a check-in that is concurrent with its undo is not stored', RACE_OPTIONS, async () => {
  const { friend, pact, round } = await startPact({ roundDays: 1 });
  const request = buildCheckIn(round);
  await Promise.all([
    friend.send('post', '/checkins', request),
    sendUndo(friend, request).expect(204),
  ]);
  expect(await listStatuses(friend, pact)).toEqual(['pending']);
});

test("refuses another member's check-in", async () => {
  const { owner, checkIn } = await startPactWithCheckIn();
  expectError(await sendUndo(owner, checkIn), 404, 'not_found');
});

test('refuses a challenged check-in', async () => {
  const { owner, friend, checkIn } = await startPactWithCheckIn();
  await openChallenge(owner, checkIn);
  expectError(await sendUndo(friend, checkIn), 409, 'undo_challenged');
});

test('refuses a rejected check-in', async () => {
  const { owner, friend, checkIn } = await startPactWithCheckIn();
  await rejectCheckIn(owner, checkIn);
  expectError(await sendUndo(friend, checkIn), 409, 'undo_challenged');
});

test('a day says that its upheld check-in was challenged', async () => {
  const { owner, friend, checkIn } = await startPactWithCheckIn();
  await sendVote(owner, await openChallenge(owner, checkIn), 'yes').expect(200);
  const home = await friend.get('/home');
  expect(home.pacts[0].round.days[0].checkIn).toMatchObject({
    status: 'valid',
    wasChallenged: true,
  });
});

test('of an undo and a concurrent challenge, one succeeds', RACE_OPTIONS, async () => {
  const { owner, friend, checkIn } = await startPactWithCheckIn();
  const outcomes = await listOutcomes([sendUndo(friend, checkIn), sendChallenge(owner, checkIn)]);
  expect([
    ['not_found', 'ok'],
    ['ok', 'undo_challenged'],
  ]).toContainEqual(outcomes);
});

test.each([
  [DEADLINE, undefined, 'ok'],
  ['2027-01-12T00:00:00Z', undefined, 'undo_too_late'],
  ['2027-01-12T08:00:00Z', DEADLINE, 'ok'],
  ['2027-01-12T08:00:00Z', '2027-01-12T00:00:00Z', 'undo_too_late'],
  [DEADLINE, '2027-01-12T00:03:00Z', 'ok'],
])('an undo received at %s with the device time %s gives %s', async (now, undoneAt, expected) => {
  const { friend, checkIn } = await startPactWithCheckIn();
  setTime(now);
  expect(await listOutcomes([sendUndo(friend, checkIn, undoneAt)])).toEqual([expected]);
});

test('a refused undo leaves a resend its first result', async () => {
  const { friend, request, checkIn } = await startPactWithCheckIn();
  setTime('2027-01-12T08:00:00Z');
  await sendUndo(friend, checkIn).expect(422);
  expect(await friend.post('/checkins', request)).toEqual(checkIn);
});

test('an undo that syncs during the recap revises the treaters', async () => {
  const { owner, friend, round, checkIn } = await startPactWithCheckIn();
  await keepDays(owner, round, [11]);
  await settleAt(round.endsAt);
  await sendUndo(friend, checkIn, DEADLINE).expect(204);
  expect(await getRecap(owner, round)).toMatchObject({
    outcome: 'treaters',
    revisedAt: round.endsAt,
  });
});

test('an undo deletes the photo', async () => {
  const { friend, checkIn } = await startPactWithCheckIn();
  await sendUndo(friend, checkIn).expect(204);
  expectError(await friend.send('get', `/photos/${checkIn.photoId}`), 404, 'not_found');
});

test(
  'an undo deletes the cheers and their inbox items, even a concurrent one',
  RACE_OPTIONS,
  async () => {
    const { owner, friend, round, checkIn } = await startPactWithCheckIn();
    await owner.post('/cheers', buildCheer(friend, round));
    const cheer = owner.send('post', '/cheers', buildCheer(friend, round));
    await Promise.all([cheer, sendUndo(friend, checkIn).expect(204)]);
    expect(await querySql('SELECT FROM cheers')).toEqual([]);
    expect(await listInboxItems(friend, 'cheer')).toEqual([]);
  },
);

test('an undo keeps a message from before the late sync', async () => {
  const { owner, friend, round } = await startPact();
  setTime('2027-01-12T07:00:00Z');
  await owner.post('/cheers', buildCheer(friend, round, { date: '2027-01-11' }));
  setTime('2027-01-12T08:00:00Z');
  const { body: checkIn } = await sendCheckIn(friend, round, { checkedInAt: DEADLINE });
  await sendUndo(friend, checkIn, DEADLINE).expect(204);
  expect((await friend.get('/me/misses')).misses).toMatchObject([{ messages: { length: 1 } }]);
});

test('checkin:undone reaches the members, except a blocked one', async () => {
  const { owner, friend, others, round } = await startGroupPact(1);
  const { body: checkIn } = await sendCheckIn(friend, round);
  await friend.put(`/blocks/${others[0].id}`);
  const [ownerSocket, blockedSocket] = [await connectSocket(owner), await connectSocket(others[0])];
  await sendUndo(friend, checkIn).expect(204);
  await ownerSocket.waitForEvent('checkin:undone', { id: checkIn.id, date: checkIn.date });
  await blockedSocket.waitForEvent('pact:update');
  expect(blockedSocket.listPayloads('checkin:undone')).toEqual([]);
});

test('a redo earns no second referral credit', async () => {
  const { owner, friend, round, checkIn } = await startPactWithCheckIn();
  await sendUndo(friend, checkIn).expect(204);
  await sendCheckIn(friend, round).expect(200);
  expect((await owner.get('/me/referrals')).checkedInCount).toBe(1);
});
