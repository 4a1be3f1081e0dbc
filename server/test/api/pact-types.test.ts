import { describe, expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import {
  getOwnRound,
  keepDays,
  listStatuses,
  QUIT,
  sendCheckIn,
  startPact,
  WAKE,
  WEIGHT,
  WORKOUT,
} from '../support/pacts.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

const ONTIME = {
  type: 'ontime',
  time: '09:00',
  placeName: 'Gym',
  allowManualArrival: true,
} as const;

test.each([
  [WAKE, '03:59:59', 'check_in_too_early'],
  [WAKE, '04:00:00', 'ok'],
  [WAKE, '07:15:00', 'ok'],
  [WAKE, '07:15:01', 'check_in_too_late'],
  [ONTIME, '07:59:59', 'check_in_too_early'],
  [ONTIME, '08:00:00', 'ok'],
  [ONTIME, '09:05:00', 'ok'],
  [ONTIME, '09:05:01', 'check_in_too_late'],
  [QUIT, '17:59:59', 'check_in_too_early'],
  [QUIT, '18:00:00', 'ok'],
  [QUIT, '23:59:59.999', 'ok'],
])('%j at %s gives %s', async (habit, time, outcome) => {
  const { owner, round } = await startPact({ habit });
  setTime(`2027-01-12T${time}Z`);
  expect(await listOutcomes([sendCheckIn(owner, round)])).toEqual([outcome]);
});

describe('weight', () => {
  test('friends see the percentage', async () => {
    const { owner, friend, pact, round } = await startPact({ habit: WEIGHT });
    await sendCheckIn(owner, round, { weightPctChange: -2.5 }).expect(200);
    const { items } = await friend.get(`/pacts/${pact.id}/feed`);
    expect(items).toMatchObject([{ checkIn: { weightPctChange: -2.5 } }]);
  });

  test.each([undefined, 78])('refuses the percentage %s', async (weightPctChange) => {
    const { owner, round } = await startPact({ habit: WEIGHT });
    const response = await sendCheckIn(owner, round, { weightPctChange });
    expectError(response, 400, 'invalid_request', 'weightPctChange');
  });

  test('another pact type refuses a percentage', async () => {
    const { owner, round } = await startPact();
    const response = await sendCheckIn(owner, round, { weightPctChange: -1 });
    expectError(response, 400, 'invalid_request', 'weightPctChange');
  });
});

describe('workout', () => {
  test('a short session is refused with the minimum', async () => {
    const { owner, round } = await startPact({ habit: WORKOUT });
    const { body } = await sendCheckIn(owner, round, { minutes: 29 });
    expect(body).toMatchObject({
      code: 'workout_too_short',
      message: expect.stringContaining('30'),
    });
  });

  test('sessions on days 1, 2 and 6 fill a target of 3', async () => {
    const { owner, pact, round } = await startPact({ habit: WORKOUT });
    await keepDays(owner, round, [11, 12, 16], { minutes: 30 });
    setTime(round.endsAt);
    const { weeks } = await getOwnRound(owner, pact);
    expect(weeks).toMatchObject([{ requiredCount: 3, sessionCount: 3, missCount: 0 }]);
  });

  test('a closed day without a session is a rest day', async () => {
    const { owner, pact } = await startPact({ habit: WORKOUT, roundDays: 2 });
    setTime('2027-01-12T12:00:00Z');
    expect(await listStatuses(owner, pact)).toEqual(['rest', 'pending']);
  });

  test.each([
    ['2027-01-17T23:59:59Z', 0],
    ['2027-01-18T00:00:00Z', 2],
  ])('at %s, a shortfall of 2 counts as %i misses', async (instant, missCount) => {
    const { owner, pact, round } = await startPact({ habit: WORKOUT });
    await keepDays(owner, round, [11], { minutes: 45 });
    setTime(instant);
    expect((await getOwnRound(owner, pact)).weeks).toMatchObject([{ missCount }]);
  });

  test.each([
    [true, 'ok'],
    [false, 'check_in_source_not_allowed'],
  ])('with a Pro owner %s, health data gives %s', async (isPro, outcome) => {
    const owner = await createUser({ isPro });
    const { friend, round } = await startPact({ habit: WORKOUT }, { owner });
    const request = sendCheckIn(friend, round, { minutes: 30, source: 'health' });
    expect(await listOutcomes([request])).toEqual([outcome]);
  });
});

describe('punctuality', () => {
  test.each([
    [false, 'arrival', 'ok'],
    [false, 'manual', 'manual_arrival_not_allowed'],
    [false, undefined, 'manual_arrival_not_allowed'],
    [true, 'manual', 'ok'],
  ])('allowManualArrival %s and source %s give %s', async (allowManualArrival, source, outcome) => {
    const { owner, round } = await startPact({ habit: { ...ONTIME, allowManualArrival } });
    setTime('2027-01-11T08:55:00Z');
    expect(await listOutcomes([sendCheckIn(owner, round, { source })])).toEqual([outcome]);
  });

  test('another pact type refuses an arrival', async () => {
    const { owner, round } = await startPact();
    const response = await sendCheckIn(owner, round, { source: 'arrival' });
    expectError(response, 422, 'check_in_source_not_allowed');
  });

  test("everyone keeps the owner's zone, even after travelling", async () => {
    const owner = await createUser({ timeZone: 'Asia/Seoul' });
    const { friend, pact } = await startPact({ habit: ONTIME, roundDays: 1 }, { owner });
    await friend.patch('/me', { timeZone: 'America/Chicago' });
    const expected = [{ timeZone: 'Asia/Seoul', targetAt: '2027-01-12T00:00:00.000Z' }];
    expect((await getOwnRound(friend, pact)).days).toMatchObject(expected);
  });
});
