import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import { buildCheckIn, listStatuses, sendCheckIn, startPact, WEEKDAYS } from '../support/pacts.js';
import { querySql, setTime, setUpServer } from '../support/server.js';

setUpServer();

test("a check-in keeps the day in a friend's grid", async () => {
  const { owner, friend, pact, round } = await startPact({ roundDays: 1 });
  await sendCheckIn(owner, round).expect(200);
  const { grid } = await friend.get(`/pacts/${pact.id}`);
  const days = [{ status: 'kept', checkIn: { seal: '🐾', isSyncedLater: false } }];
  const expectedRow = { person: { id: owner.id }, keptCount: 1, missCount: 0, days };
  expect(grid.filter((row: { keptCount: number }) => row.keptCount)).toMatchObject([expectedRow]);
});

test("Home shows each member's last kept date", async () => {
  const { owner, friend, round } = await startPact();
  await sendCheckIn(owner, round).expect(200);
  const { members } = (await friend.get('/home')).pacts[0];
  const owners = members.filter((member: { id: string }) => member.id === owner.id);
  expect(owners).toMatchObject([{ lastKeptDate: '2027-01-11' }]);
});

test.each(['🇯🇵', '👩🏽‍💻', '☀️', '1️⃣'])('the seal %s is stored intact', async (seal) => {
  const { owner, round } = await startPact();
  expect((await sendCheckIn(owner, round, { seal })).body.seal).toBe(seal);
});

test('a day without a check-in is missed once its window has closed', async () => {
  const { owner, pact } = await startPact({ roundDays: 2 });
  setTime('2027-01-12T00:00:00Z');
  expect(await listStatuses(owner, pact)).toEqual(['missed', 'pending']);
});

test('a resend returns the first result', async () => {
  const { owner, round } = await startPact();
  const request = buildCheckIn(round);
  const first = await owner.post('/checkins', request);
  setTime('2027-01-12T08:00:00Z');
  expect(await owner.post('/checkins', request)).toEqual(first);
});

test('concurrent resends succeed and store one row', async () => {
  const { owner, round } = await startPact();
  const request = buildCheckIn(round);
  const outcomes = await listOutcomes(
    [1, 2, 3].map(() => owner.send('post', '/checkins', request)),
  );
  expect(outcomes).toEqual(['ok', 'ok', 'ok']);
  expect(await querySql('SELECT id FROM check_ins')).toEqual([{ id: request.id }]);
});

test('concurrent check-ins from two devices accept one', async () => {
  const { owner, round } = await startPact();
  const outcomes = await listOutcomes([sendCheckIn(owner, round), sendCheckIn(owner, round)]);
  expect(outcomes).toEqual(['already_checked_in', 'ok']);
});

test("refuses the id of another user's check-in", async () => {
  const { owner, friend, round } = await startPact();
  const { body } = await sendCheckIn(owner, round);
  expectError(await sendCheckIn(friend, round, { id: body.id }), 409, 'id_conflict');
});

test('a check-in queued at 23:50 and synced at 08:00 keeps the earlier date', async () => {
  const { owner, pact, round } = await startPact({ roundDays: 2 });
  setTime('2027-01-12T08:00:00Z');
  const { body } = await sendCheckIn(owner, round, { checkedInAt: '2027-01-11T23:50:00Z' });
  expect(body).toMatchObject({ date: '2027-01-11', isSyncedLater: true });
  expect(await listStatuses(owner, pact)).toEqual(['kept', 'pending']);
});

test.each([
  ['2027-01-11T05:05:00Z', 'ok'],
  ['2027-01-11T05:05:01Z', 'check_in_in_future'],
])('at 05:00, the device time %s gives %s', async (checkedInAt, outcome) => {
  const { owner, round } = await startPact();
  expect(await listOutcomes([sendCheckIn(owner, round, { checkedInAt })])).toEqual([outcome]);
});

test.each([
  ['an unscheduled date', '2027-01-16T12:00:00Z'],
  ['a date after the round', '2027-01-18T12:00:00Z'],
])('refuses %s', async (_description, instant) => {
  const { owner, round } = await startPact({ days: WEEKDAYS });
  setTime(instant);
  expectError(await sendCheckIn(owner, round), 422, 'check_in_not_due');
});
