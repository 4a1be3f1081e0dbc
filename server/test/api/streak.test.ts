import { expect, test } from 'vitest';
import {
  getStreakCount,
  keepDays,
  sendRoundStart,
  startPact,
  WAKE,
  WEEKDAYS,
  WORKOUT,
} from '../support/pacts.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

const TWICE_WEEKLY_WORKOUT = { ...WORKOUT, weeklyTarget: 2 };

test('a new user has no streak', async () => {
  const user = await createUser();
  expect((await user.get('/home')).streak).toEqual({ count: 0, lastKeptDate: null });
});

test('a weekend off neither adds nor breaks', async () => {
  setTime('2027-01-15T05:00:00Z');
  const { owner, round } = await startPact({ days: WEEKDAYS });
  await keepDays(owner, round, [15, 18]);
  expect((await owner.get('/home')).streak).toEqual({ count: 2, lastKeptDate: '2027-01-18' });
});

test('five kept days still count at 09:00 on the sixth', async () => {
  const { owner, round } = await startPact();
  await keepDays(owner, round, [11, 12, 13, 14, 15]);
  setTime('2027-01-16T09:00:00Z');
  expect(await getStreakCount(owner)).toBe(5);
});

test('a miss restarts the count', async () => {
  const { owner, round } = await startPact();
  await keepDays(owner, round, [11, 12, 14]);
  expect(await getStreakCount(owner)).toBe(1);
});

test('a date kept in two pacts counts once', async () => {
  const { owner, round } = await startPact();
  const other = await startPact({}, { owner });
  await keepDays(owner, round, [11]);
  await keepDays(owner, other.round, [11]);
  expect(await getStreakCount(owner)).toBe(1);
});

test("another pact's passed deadline breaks today", async () => {
  const { owner, round } = await startPact();
  await startPact({ habit: WAKE }, { owner });
  await keepDays(owner, round, [11]);
  expect(await getStreakCount(owner)).toBe(0);
});

test('workout rest days do not break the streak', async () => {
  const { owner, round } = await startPact({ habit: TWICE_WEEKLY_WORKOUT });
  await keepDays(owner, round, [11, 15], { minutes: 30 });
  setTime(round.endsAt);
  expect(await getStreakCount(owner)).toBe(2);
});

test("a workout week's shortfall breaks the streak on the week's last date", async () => {
  const { owner, round } = await startPact({ habit: TWICE_WEEKLY_WORKOUT, roundDays: 14 });
  await keepDays(owner, round, [11, 18], { minutes: 30 });
  expect(await getStreakCount(owner)).toBe(1);
});

test('the streak continues across months without a round', async () => {
  const { owner, pact, round } = await startPact({ roundDays: 2 });
  await keepDays(owner, round, [11, 12]);
  setTime('2027-06-01T05:00:00Z');
  await sendRoundStart(owner, pact).expect(200);
  expect(await getStreakCount(owner)).toBe(2);
});

test('workout weeks are scored whole wherever a checkpoint splits the history', async () => {
  const owner = await createUser({ isPro: true });
  const { round } = await startPact({ habit: TWICE_WEEKLY_WORKOUT, roundDays: 30 }, { owner });
  await keepDays(owner, round, [11, 17, 18, 24, 25, 31, 32, 38, 39], { minutes: 30 });
  const counts = [];
  for (let day = 10; day < 24; day++) {
    setTime(`2027-02-${day}T12:00:00Z`);
    counts.push(await getStreakCount(owner));
  }
  expect(counts).toEqual(Array(14).fill(9));
});
