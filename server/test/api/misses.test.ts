import { expect, test } from 'vitest';
import { buildCheer, keepDays, sendCheckIn, startPact, WORKOUT } from '../support/pacts.js';
import { rejectCheckIn } from '../support/requests.js';
import { setTime, setUpServer } from '../support/server.js';
import type { TestUser } from '../support/users.js';

setUpServer();

/** The friend missed 11 January, and the owner has left a message. */
async function startPactWithMiss() {
  const scenario = await startPact();
  const { owner, friend, round } = scenario;
  await sendCheckIn(owner, round).expect(200);
  setTime('2027-01-12T08:00:00Z');
  const cheer = buildCheer(friend, round, { date: '2027-01-11', text: 'Fresh start' });
  return { ...scenario, message: await owner.post('/cheers', cheer) };
}

/** Also asserts that Home agrees with the list. */
async function listUnseenMisses(user: TestUser) {
  const { misses } = await user.get('/me/misses');
  expect((await user.get('/home')).hasUnseenMiss).toBe(misses.length > 0);
  return misses;
}

test("a miss comes with its pact and friends' messages", async () => {
  const { friend, pact, message } = await startPactWithMiss();
  expect(await listUnseenMisses(friend)).toMatchObject([
    { pact: { id: pact.id }, date: '2027-01-11', kind: 'missed_day', messages: [message] },
  ]);
});

test("a friend's miss is not the caller's", async () => {
  expect(await listUnseenMisses((await startPactWithMiss()).owner)).toEqual([]);
});

test('only the misses marked as seen leave the list', async () => {
  const { friend, round } = await startPactWithMiss();
  setTime('2027-01-13T08:00:00Z');
  await friend.post('/me/misses/seen', { misses: [{ roundId: round.id, date: '2027-01-11' }] });
  expect(await listUnseenMisses(friend)).toMatchObject([{ date: '2027-01-12' }]);
});

test("marking a date as seen leaves a friend's miss on it", async () => {
  const { owner, friend, round } = await startPactWithMiss();
  await owner.post('/me/misses/seen', { misses: [{ roundId: round.id, date: '2027-01-11' }] });
  expect(await listUnseenMisses(friend)).toHaveLength(1);
});

test('a check-in queued at 23:50 and synced at 08:00 leaves no miss', async () => {
  const { friend, round } = await startPactWithMiss();
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-11T23:50:00Z' }).expect(200);
  expect(await listUnseenMisses(friend)).toEqual([]);
});

test('the list omits misses older than seven days, and starts with the newest', async () => {
  const { friend } = await startPactWithMiss();
  setTime('2027-01-23T08:00:00Z');
  expect(await listUnseenMisses(friend)).toMatchObject([
    { date: '2027-01-17' },
    { date: '2027-01-16' },
  ]);
});

test('a rejected check-in is a miss on the same day', async () => {
  const { owner, friend, round } = await startPact();
  const { body: checkIn } = await sendCheckIn(friend, round);
  await rejectCheckIn(owner, checkIn);
  expect(await listUnseenMisses(friend)).toMatchObject([{ kind: 'rejected_check_in' }]);
});

test.each([
  ['2027-01-17T23:00:00Z', []],
  ['2027-01-24T08:00:00Z', [{ date: '2027-01-17', kind: 'weekly_shortfall', missCount: 2 }]],
])('at %s, one workout of three gives %j', async (instant, expected) => {
  const { friend, round } = await startPact({ habit: WORKOUT, roundDays: 14 });
  await keepDays(friend, round, [11], { minutes: 30 });
  setTime(instant);
  expect(await listUnseenMisses(friend)).toMatchObject(expected);
});

test('a pact that the caller has left adds no miss', async () => {
  const { friend, pact } = await startPactWithMiss();
  await friend.post(`/pacts/${pact.id}/leave`);
  expect(await listUnseenMisses(friend)).toEqual([]);
});

test("the pact lists a friend's miss, even one that the friend has seen", async () => {
  const { owner, friend, pact, round, message } = await startPactWithMiss();
  await friend.post('/me/misses/seen', { misses: [{ roundId: round.id, date: '2027-01-11' }] });
  const { recentMisses } = await owner.get(`/pacts/${pact.id}`);
  expect(recentMisses).toMatchObject([{ person: { id: friend.id }, messages: [message] }]);
});
