import { expect, test } from 'vitest';
import type { CalendarDay } from '../../src/modules/calendar/schemas.js';
import { expectError } from '../support/client.js';
import {
  buildCheer,
  keepDays,
  sendCheckIn,
  startPact,
  WEEKDAYS,
  WORKOUT,
} from '../support/pacts.js';
import { rejectCheckIn } from '../support/requests.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

/** The days are those of January 2027, from the 10th. */
async function listDays(
  user: TestUser,
  firstDay: number,
  lastDay = firstDay,
): Promise<CalendarDay[]> {
  return (await user.get(`/calendar?from=2027-01-${firstDay}&to=2027-01-${lastDay}`)).days;
}

test('a check-in dated 11 January is on the 11th when viewed in Los Angeles', async () => {
  const { owner, round } = await startPact();
  await sendCheckIn(owner, round, { seal: '🔥' }).expect(200);
  await owner.patch('/me', { timeZone: 'America/Los_Angeles' });
  expect(await listDays(owner, 10, 11)).toMatchObject([
    { date: '2027-01-10', entries: [] },
    { date: '2027-01-11', entries: [{ checkIn: { seal: '🔥' } }] },
  ]);
});

test("a date's outcome combines all pacts", async () => {
  const { owner, round } = await startPact();
  const second = await startPact({}, { owner });
  await keepDays(owner, second.round, [11]);
  await keepDays(owner, round, [11, 12]);
  setTime('2027-01-14T12:00:00Z');
  const outcomes = (await listDays(owner, 10, 14)).map((day) => day.outcome);
  expect(outcomes).toEqual(['none', 'kept', 'partial', 'missed', 'pending']);
});

test('a holiday is listed as off, and an unscheduled date is not listed', async () => {
  const { owner } = await startPact({ days: WEEKDAYS, holidayRegion: 'US', roundDays: 14 });
  expect(await listDays(owner, 17, 18)).toMatchObject([
    { entries: [] },
    { outcome: 'none', entries: [{ status: 'off', offReason: 'holiday' }] },
  ]);
});

test("a workout week's shortfall counts the sessions outside the range", async () => {
  const { owner, round } = await startPact({ habit: WORKOUT });
  await keepDays(owner, round, [11], { minutes: 30 });
  setTime(round.endsAt);
  expect(await listDays(owner, 16, 17)).toMatchObject([
    { outcome: 'none', entries: [{ status: 'rest', missCount: 0 }] },
    { outcome: 'missed', entries: [{ status: 'rest', missCount: 2 }] },
  ]);
});

test('a rejected check-in is a miss', async () => {
  const { owner, friend, round } = await startPact();
  await rejectCheckIn(friend, (await sendCheckIn(owner, round)).body);
  expect(await listDays(owner, 11)).toMatchObject([{ outcome: 'missed' }]);
});

async function createCheeredDay() {
  const scenario = await startPact();
  const { owner, friend, round } = scenario;
  await sendCheckIn(friend, round).expect(200);
  await owner.post('/cheers', buildCheer(friend, round, { text: 'Well done' }));
  return scenario;
}

test("a pact that the user has left stays, with friends' words", async () => {
  const { friend, pact } = await createCheeredDay();
  await friend.post(`/pacts/${pact.id}/leave`);
  const entry = { pact: { id: pact.id }, isMember: false, cheers: [{ text: 'Well done' }] };
  expect(await listDays(friend, 11, 12)).toMatchObject([{ entries: [entry] }, { entries: [] }]);
});

test("a block hides the friend's words", async () => {
  const { owner, friend } = await createCheeredDay();
  await owner.put(`/blocks/${friend.id}`);
  expect(await listDays(friend, 11)).toMatchObject([{ entries: [{ status: 'kept', cheers: [] }] }]);
});

test('a range can have 62 dates', async () => {
  const user = await createUser();
  expect((await user.get('/calendar?from=2026-12-01&to=2027-01-31')).days).toHaveLength(62);
});

test.each([
  ['from=2026-12-01&to=2027-02-01', 'to'],
  ['from=2027-01-02&to=2027-01-01', 'to'],
  ['from=2027-02-30&to=2027-03-01', 'from'],
])('refuses the range %s', async (query, field) => {
  const user = await createUser();
  expectError(await user.send('get', `/calendar?${query}`), 400, 'invalid_request', field);
});

test('a free user gets the year so far', async () => {
  const { owner, round } = await startPact();
  await keepDays(owner, round, [11, 12, 13, 15]);
  const totals = { keptDayCount: 4, missedDayCount: 1, keptCount: 4, dueCount: 5, bestStreak: 3 };
  expect(await owner.get('/calendar/years/2027')).toMatchObject({
    firstYear: 2027,
    totals,
    days: { length: 5 },
    months: expect.arrayContaining([{ month: '2027-01', totals }]),
  });
});

test('a user without a round has an empty year', async () => {
  const user = await createUser();
  expect(await user.get('/calendar/years/2027')).toMatchObject({
    firstYear: null,
    days: [],
    months: { length: 12 },
  });
});

test('refuses a past year to a free user', async () => {
  const user = await createUser();
  expectError(await user.send('get', '/calendar/years/2026'), 402, 'pro_required_reports');
});

test('a Pro user gets a past year', async () => {
  const user = await createUser({ isPro: true });
  expect(await user.get('/calendar/years/2026')).toMatchObject({ year: 2026 });
});

test("a year stays free until it ends in the user's zone", async () => {
  setTime('2028-01-01T05:00:00Z');
  const user = await createUser({ timeZone: 'America/Los_Angeles' });
  expect(await user.get('/calendar/years/2027')).toMatchObject({ year: 2027 });
});
