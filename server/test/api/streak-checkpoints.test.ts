import { expect, test } from 'vitest';
import { upsertCheckpoint } from '../../src/modules/streaks/queries.js';
import {
  getStreakCount,
  keepDays,
  sendCheckIn,
  startGroupPact,
  startPact,
} from '../support/pacts.js';
import {
  openChallenge,
  requestDayOff,
  sendDayOffVote,
  sendUndo,
  sendVote,
} from '../support/requests.js';
import { querySql, server, setTime, setUpServer } from '../support/server.js';

setUpServer();

const LATER_TIME = '2027-01-25T12:00:00Z';
const SECOND_DAY = { checkedInAt: '2027-01-12T12:00:00Z' };

/** The owner kept the first and the last of three days, and a checkpoint covers all three. */
async function storeCheckpointWithMiss() {
  const scenario = await startPact({ roundDays: 3 });
  await keepDays(scenario.owner, scenario.round, [11, 13]);
  setTime(LATER_TIME);
  expect(await getStreakCount(scenario.owner)).toBe(1);
  return scenario;
}

test('a read stores the streak through the latest closed date', async () => {
  await storeCheckpointWithMiss();
  expect(await querySql('SELECT through_date, count FROM streak_checkpoints')).toEqual([
    { through_date: '2027-01-23', count: 1 },
  ]);
});

test('later days continue the stored streak', async () => {
  const { owner } = await storeCheckpointWithMiss();
  const { round } = await startPact({}, { owner });
  await keepDays(owner, round, [25, 26]);
  expect(await getStreakCount(owner)).toBe(3);
});

test('a late sync repairs a stored streak', async () => {
  const { owner, round } = await storeCheckpointWithMiss();
  await sendCheckIn(owner, round, SECOND_DAY).expect(200);
  expect(await getStreakCount(owner)).toBe(3);
});

test('a rejected check-in breaks a stored streak', async () => {
  const { owner, friend, round } = await startPact({ roundDays: 14 });
  await keepDays(owner, round, [11]);
  await keepDays(owner, round, [13, 14, 15, 16, 17]);
  const { body: checkIn } = await sendCheckIn(owner, round, SECOND_DAY).expect(200);
  const challenge = await openChallenge(friend, checkIn);
  expect(await getStreakCount(owner)).toBe(7);
  await sendVote(friend, challenge, 'no').expect(200);
  expect(await getStreakCount(owner)).toBe(5);
});

test('a queued undo breaks a stored streak', async () => {
  const { owner, round } = await startPact();
  await keepDays(owner, round, [11]);
  setTime(SECOND_DAY.checkedInAt);
  const { body: checkIn } = await sendCheckIn(owner, round).expect(200);
  await keepDays(owner, round, [13, 14]);
  expect(await getStreakCount(owner)).toBe(4);
  await sendUndo(owner, checkIn, '2027-01-12T12:01:00Z').expect(204);
  expect(await getStreakCount(owner)).toBe(2);
});

test('an excused day repairs a stored streak', async () => {
  const { owner, friend, others, round } = await startGroupPact(1);
  await keepDays(owner, round, [11, 13]);
  const request = await requestDayOff(owner, round, ['2027-01-12']);
  await sendDayOffVote(friend, request, 'yes').expect(200);
  setTime('2027-01-14T11:00:00Z');
  expect(await getStreakCount(owner)).toBe(1);
  await sendDayOffVote(others[0], request, 'yes').expect(200);
  expect(await getStreakCount(owner)).toBe(2);
});

test('a checkpoint that was computed before a late sync is not stored after it', async () => {
  const { owner, round } = await storeCheckpointWithMiss();
  await sendCheckIn(owner, round, SECOND_DAY).expect(200);
  const staleCheckpoint = { throughDate: '2027-01-23', count: 1, lastKeptDate: '2027-01-13' };
  await upsertCheckpoint(server.dependencies.pool, owner.id, 0, staleCheckpoint);
  expect(await getStreakCount(owner)).toBe(3);
});

test('a checkpoint from the future is ignored', async () => {
  const { owner, round } = await startPact();
  await keepDays(owner, round, [11]);
  setTime(LATER_TIME);
  expect(await getStreakCount(owner)).toBe(0);
  setTime('2027-01-11T13:00:00Z');
  expect(await getStreakCount(owner)).toBe(1);
});
