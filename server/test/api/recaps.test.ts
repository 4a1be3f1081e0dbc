import { expect, test } from 'vitest';
import { HOUR_MS } from '../../src/domain/dates.js';
import { getRecap, getStreakCount, keepDays, sendCheckIn, startPact } from '../support/pacts.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';
import type { TestUser } from '../support/users.js';

setUpServer();

const ENDS_AT = Date.parse('2027-01-14T00:00:00Z');
const CLOSES_AT = ENDS_AT + 72 * HOUR_MS;

/** A round from 11 to 13 January in which the owner keeps every day. */
async function startRoundWithCheckIns(friendDays: number[]) {
  const scenario = await startPact({ roundDays: 3 });
  await keepDays(scenario.owner, scenario.round, [11, 12, 13]);
  await keepDays(scenario.friend, scenario.round, friendDays);
  return scenario;
}

async function finishRound(friendDays: number[]) {
  const scenario = await startRoundWithCheckIns(friendDays);
  await settleAt(new Date(ENDS_AT));
  return scenario;
}

const syncLastDay = (user: TestUser, round: { id: string }) =>
  sendCheckIn(user, round, { checkedInAt: '2027-01-13T23:50:00Z' }).expect(200);

test('a round stays active until its end', async () => {
  const { owner, round } = await startPact({ roundDays: 3 });
  await settleAt(new Date(ENDS_AT - 1));
  expect((await getRecap(owner, round)).round.state).toBe('active');
});

test('the member with the most misses treats', async () => {
  const { owner, friend, round } = await finishRound([11]);
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'recap' },
    outcome: 'treaters',
    standings: [
      { person: { id: owner.id }, rank: 1, keptCount: 3, missCount: 0, isTreater: false },
      { person: { id: friend.id }, rank: 2, keptCount: 1, missCount: 2, isTreater: true },
    ],
    keptCount: 4,
    dueCount: 6,
    revisedAt: null,
  });
});

test.each([
  [72 * HOUR_MS - 1, 'recap'],
  [72 * HOUR_MS, 'closed'],
])('%i ms after the recap began, the state is %s', async (elapsedMs, state) => {
  const { owner, round } = await finishRound([]);
  await settleAt(new Date(ENDS_AT + elapsedMs));
  expect((await getRecap(owner, round)).round.state).toBe(state);
});

test('concurrent settle runs do not mark the recap as revised', async () => {
  const { owner, round } = await startRoundWithCheckIns([11]);
  await Promise.all([1, 2, 3].map(() => settleAt(round.endsAt)));
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'recap' },
    revisedAt: null,
  });
});

test('a check-in that arrives during settling is counted', async () => {
  const { owner, friend, round } = await startRoundWithCheckIns([11, 12]);
  setTime(round.endsAt);
  await Promise.all([syncLastDay(friend, round), settleAt(round.endsAt)]);
  expect((await getRecap(owner, round)).outcome).toBe('nobody');
});

test('a late sync that changes the treaters marks the recap as revised', async () => {
  const { owner, friend, round } = await finishRound([11, 12]);
  setTime('2027-01-14T08:00:00Z');
  await syncLastDay(friend, round);
  const expected = { outcome: 'nobody', revisedAt: '2027-01-14T08:00:00.000Z' };
  expect(await getRecap(owner, round)).toMatchObject(expected);
});

test('a late sync that leaves the treaters updates only the counts', async () => {
  const { owner, friend, round } = await finishRound([11]);
  await syncLastDay(friend, round);
  expect(await getRecap(owner, round)).toMatchObject({ keptCount: 5, revisedAt: null });
});

test('after the close, a late sync leaves the standings', async () => {
  const { owner, friend, round } = await finishRound([11, 12]);
  await settleAt(new Date(CLOSES_AT));
  const recap = await getRecap(owner, round);
  await syncLastDay(friend, round);
  expect(await getRecap(owner, round)).toEqual(recap);
});

test('after the close, a late sync repairs the streak', async () => {
  const { friend, round } = await finishRound([11, 12]);
  await settleAt(new Date(CLOSES_AT));
  await syncLastDay(friend, round);
  expect(await getStreakCount(friend)).toBe(3);
});

test("a deleted user's score survives a recomputation", async () => {
  const { owner, friend, round } = await startPact({ roundDays: 3 });
  await keepDays(friend, round, [11, 12, 13]);
  await settleAt(round.endsAt);
  await friend.delete('/me');
  await syncLastDay(owner, round);
  const { standings } = await getRecap(owner, round);
  expect(standings[0]).toMatchObject({ person: null, keptCount: 3, missCount: 0 });
});

test('a late sync after the 72 hours revises nothing, even before the job has run', async () => {
  const { owner, friend, round } = await finishRound([11, 12]);
  setTime(new Date(CLOSES_AT));
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-13T12:00:00Z' }).expect(200);
  expect(await getRecap(owner, round)).toMatchObject({ outcome: 'treaters', revisedAt: null });
});

test("the standings list each member's misses", async () => {
  const { owner, round } = await finishRound([11, 13]);
  expect((await getRecap(owner, round)).standings).toMatchObject([
    { misses: [] },
    { misses: [{ date: '2027-01-12', kind: 'missed_day', missCount: 1 }] },
  ]);
});

test("a block hides a member's missed dates, but not their count", async () => {
  const { owner, friend, round } = await finishRound([11, 13]);
  await friend.put(`/blocks/${owner.id}`);
  expect((await getRecap(owner, round)).standings[1]).toMatchObject({ missCount: 1, misses: null });
});
