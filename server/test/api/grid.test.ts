import { describe, expect, test } from 'vitest';
import {
  getGridRow,
  keepDays,
  sendCheckIn,
  sendRoundStart,
  startPact,
  WEIGHT,
  WORKOUT,
} from '../support/pacts.js';
import { openChallenge, rejectCheckIn } from '../support/requests.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

/** The round runs from Monday 11 to Sunday 24 January. */
const startTwoWeekPact = (terms = {}, members = {}) =>
  startPact({ roundDays: 14, ...terms }, members);

const listDates = (row: { days: { date: string }[] }) => row.days.map(({ date }) => date);

async function getWeekRow(viewer: TestUser, round: { id: string }, user: TestUser, date: string) {
  const { rows } = await viewer.get(`/rounds/${round.id}/grid?startDate=${date}`);
  return rows.find(({ userId }: { userId: string }) => userId === user.id);
}

describe('the grid of Pact Detail', () => {
  test('holds the days of the current week only', async () => {
    const { owner, friend, pact } = await startTwoWeekPact();
    setTime('2027-01-20T12:00:00Z');
    const dates = listDates(await getGridRow(owner, pact, friend));
    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-18', '2027-01-24']);
  });

  test('holds the Sunday that is still open for a friend in another zone', async () => {
    const friend = await createUser({ timeZone: 'America/Los_Angeles' });
    const { owner, pact } = await startTwoWeekPact({}, { friend });
    setTime('2027-01-18T03:00:00Z');
    const { days } = await getGridRow(owner, pact, friend);
    expect(days[0]).toMatchObject({ date: '2027-01-17', status: 'pending' });
  });

  test('starts at the last week once the round is over', async () => {
    const { owner, pact } = await startTwoWeekPact();
    setTime('2027-02-03T12:00:00Z');
    expect((await owner.get(`/pacts/${pact.id}`)).gridWeekStartDate).toBe('2027-01-18');
  });

  test('has a status for every date of the round', async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact();
    await keepDays(friend, round, [12]);
    setTime('2027-01-24T12:00:00Z');
    const { statuses } = await getGridRow(owner, pact, friend);
    expect(statuses).toEqual(['missed', 'kept', ...Array(11).fill('missed'), 'pending']);
  });

  test('counts the sessions of an earlier workout week', async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact({ habit: WORKOUT });
    await keepDays(friend, round, [11, 12, 20], { minutes: 30 });
    expect(await getGridRow(owner, pact, friend)).toMatchObject({ keptCount: 3, missCount: 1 });
  });

  test('has the weigh-ins of earlier weeks', async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact({ habit: WEIGHT });
    await keepDays(friend, round, [12], { weightPctChange: -2.5 });
    setTime('2027-01-20T12:00:00Z');
    const { weightPctChanges } = await getGridRow(owner, pact, friend);
    expect(weightPctChanges).toEqual([null, -2.5, ...Array(12).fill(null)]);
  });

  test('leaves out a rejected weigh-in', async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact({ habit: WEIGHT });
    const { body: checkIn } = await sendCheckIn(friend, round, { weightPctChange: -9 });
    await rejectCheckIn(owner, checkIn);
    expect((await getGridRow(owner, pact, friend)).weightPctChanges[0]).toBeNull();
  });

  test("hides a blocked member's statuses and weigh-ins", async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact({ habit: WEIGHT });
    await keepDays(friend, round, [12], { weightPctChange: -2.5 });
    await friend.put(`/blocks/${owner.id}`);
    const expected = { statuses: Array(14).fill('hidden'), weightPctChanges: [] };
    expect(await getGridRow(owner, pact, friend)).toMatchObject(expected);
  });
});

describe('a week of the grid', () => {
  test('has its check-ins', async () => {
    const { owner, friend, round } = await startTwoWeekPact();
    await keepDays(friend, round, [12, 20]);
    const { days } = await getWeekRow(owner, round, friend, '2027-01-11');
    expect(days[1]).toMatchObject({ date: '2027-01-12', status: 'kept', checkIn: { seal: '🐾' } });
  });

  test.each([
    ['2027-01-11', 7],
    ['2027-01-22', 3],
    ['9999-12-31', 0],
  ])('from %s has %i days of the round', async (startDate, expectedCount) => {
    const { owner, friend, round } = await startTwoWeekPact();
    expect((await getWeekRow(owner, round, friend, startDate)).days).toHaveLength(expectedCount);
  });

  test("hides a blocked member's days", async () => {
    const { owner, friend, round } = await startTwoWeekPact();
    await keepDays(friend, round, [12]);
    await owner.put(`/blocks/${friend.id}`);
    const { days } = await getWeekRow(owner, round, friend, '2027-01-11');
    expect(days).toMatchObject(Array(7).fill({ status: 'hidden', checkIn: null }));
  });
});

describe('the recent misses', () => {
  test('include those of the previous round', async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact();
    await keepDays(owner, round, [18, 19, 20, 21, 22, 23, 24]);
    await keepDays(friend, round, [18, 19, 20, 21, 22, 24]);
    setTime('2027-01-25T09:00:00Z');
    await sendRoundStart(owner, pact).expect(200);
    const expected = { roundId: round.id, person: { id: friend.id }, date: '2027-01-23' };
    expect((await owner.get(`/pacts/${pact.id}`)).recentMisses).toMatchObject([expected]);
  });

  test("omit a blocked member's", async () => {
    const { owner, friend, pact } = await startTwoWeekPact();
    await owner.put(`/blocks/${friend.id}`);
    setTime('2027-01-12T12:00:00Z');
    const { recentMisses } = await owner.get(`/pacts/${pact.id}`);
    expect(recentMisses).toMatchObject([{ person: { id: owner.id } }]);
  });
});

describe('earlierKeptCount', () => {
  test('counts the kept days of a finished round', async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact();
    await keepDays(friend, round, [12, 24]);
    await settleAt('2027-01-25T09:00:00Z');
    await sendRoundStart(owner, pact).expect(200);
    expect((await friend.get(`/pacts/${pact.id}`)).earlierKeptCount).toBe(2);
  });

  test('counts the kept days of a round that is still in its vote', async () => {
    const { owner, friend, pact, round } = await startTwoWeekPact();
    setTime('2027-01-24T20:00:00Z');
    await openChallenge(owner, (await sendCheckIn(friend, round)).body);
    await settleAt('2027-01-25T09:00:00Z');
    await sendRoundStart(owner, pact).expect(200);
    expect((await friend.get(`/pacts/${pact.id}`)).earlierKeptCount).toBe(1);
  });
});
