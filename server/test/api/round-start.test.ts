import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import {
  createPact,
  createRequester,
  createSharedPact,
  getOwnRound,
  sendApproval,
  sendRoundStart,
  startPact,
  WAKE,
  WEEKDAYS,
} from '../support/pacts.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

test('a round needs two members', async () => {
  const owner = await createUser();
  expectError(await sendRoundStart(owner, await createPact(owner)), 409, 'not_enough_members');
});

test('starting a round activates the pact with the chosen length', async () => {
  const { owner, friend, pact } = await createSharedPact({ roundDays: 7 });
  await sendRoundStart(owner, pact, 3).expect(200);
  const round = { index: 1, state: 'active', startDate: '2027-01-11', endDate: '2027-01-13' };
  const expected = [{ state: 'active', terms: { roundDays: 3 }, round }];
  expect((await friend.get('/home')).pacts).toMatchObject(expected);
});

test.each([
  ['2027-01-11T06:15:00Z', '2027-01-11'],
  ['2027-01-11T06:15:01Z', '2027-01-12'],
])('a 07:00 wake pact started at %s begins on %s', async (instant, startDate) => {
  setTime(instant);
  const { round } = await startPact({ habit: WAKE });
  expect(round.startDate).toBe(startDate);
});

test('a round waits for the member whose deadline has passed', async () => {
  setTime('2027-01-11T16:00:00Z');
  const { round } = await startPact({}, { friend: await createUser({ timeZone: 'Asia/Seoul' }) });
  expect(round.startDate).toBe('2027-01-12');
});

test('a round ends with the last date of the westernmost member', async () => {
  const friend = await createUser({ timeZone: 'America/Los_Angeles' });
  const { round } = await startPact({ roundDays: 1 }, { friend });
  expect(round.endsAt).toBe('2027-01-12T08:00:00.000Z');
});

test('the preview matches the round that starts', async () => {
  const { owner, pact } = await createSharedPact({ habit: { type: 'wake', time: '05:00' } });
  const { startDate, endDate } = await owner.get(`/pacts/${pact.id}/round-preview?roundDays=3`);
  expect((await sendRoundStart(owner, pact, 3)).body).toMatchObject({ startDate, endDate });
});

test('weekends and holidays are off', async () => {
  const { friend, pact } = await startPact({ days: WEEKDAYS, holidayRegion: 'US', roundDays: 9 });
  expect((await getOwnRound(friend, pact)).days.slice(5)).toMatchObject([
    { date: '2027-01-16', status: 'off', offReason: 'unscheduled' },
    { date: '2027-01-17', status: 'off', offReason: 'unscheduled' },
    { status: 'off', offReason: 'holiday', holidayName: 'Martin Luther King Jr. Day' },
    { date: '2027-01-19', status: 'pending', offReason: null },
  ]);
});

test('concurrent starts create one round', async () => {
  const { owner, pact } = await createSharedPact();
  const outcomes = await listOutcomes([1, 2, 3].map(() => sendRoundStart(owner, pact)));
  expect(outcomes).toEqual(['ok', 'round_in_progress', 'round_in_progress']);
});

test('a resend returns the first result', async () => {
  const { owner, pact } = await createSharedPact();
  const request = { id: randomUUID(), roundDays: 7 };
  const round = await owner.post(`/pacts/${pact.id}/rounds`, request);
  expect(await owner.post(`/pacts/${pact.id}/rounds`, request)).toEqual(round);
});

test("refuses the id of another pact's round", async () => {
  const { round } = await startPact();
  const { owner, pact } = await createSharedPact();
  const request = { id: round.id, roundDays: 7 };
  expectError(await owner.send('post', `/pacts/${pact.id}/rounds`, request), 409, 'id_conflict');
});

test("two owners can start each other's pacts concurrently", async () => {
  const { owner, friend, pact } = await createSharedPact();
  const other = await createSharedPact({}, { owner: friend, friend: owner });
  const starts = [sendRoundStart(owner, pact), sendRoundStart(friend, other.pact)];
  expect(await listOutcomes(starts)).toEqual(['ok', 'ok']);
});

test('a member approved during the start takes part in the round', async () => {
  const { owner, pact } = await createSharedPact();
  const newcomer = await createRequester(pact);
  await Promise.all([sendRoundStart(owner, pact), sendApproval(owner, pact, newcomer)]);
  expect((await owner.get(`/pacts/${pact.id}`)).grid).toHaveLength(3);
});

test('the next round can start before the settle job has run', async () => {
  const { owner, pact, round } = await startPact();
  setTime(round.endsAt);
  await sendRoundStart(owner, pact).expect(200);
  expect((await owner.get(`/pacts/${pact.id}`)).rounds).toMatchObject([
    { index: 2, state: 'active', startDate: '2027-01-18' },
    { index: 1, state: 'recap' },
  ]);
});

test('rounds do not overlap after the members travel west', async () => {
  const { owner, friend, pact, round } = await startPact();
  setTime(round.endsAt);
  for (const user of [owner, friend]) await user.patch('/me', { timeZone: 'Pacific/Honolulu' });
  expect((await sendRoundStart(owner, pact)).body.startDate).toBe('2027-01-18');
});
