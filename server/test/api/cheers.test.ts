import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { buildCheer, keepDays, sendCheckIn, startPact } from '../support/pacts.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

async function startPactWithCheckIn() {
  const scenario = await startPact();
  const { body: checkIn } = await sendCheckIn(scenario.friend, scenario.round);
  return { ...scenario, checkIn };
}

test('a cheer appears under its check-in in the feed', async () => {
  const { owner, friend, pact, round, checkIn } = await startPactWithCheckIn();
  await owner.post('/cheers', buildCheer(friend, round, { text: 'Well done' }));
  const cheers = [{ checkInId: checkIn.id, from: { id: owner.id }, text: 'Well done' }];
  expect((await friend.get(`/pacts/${pact.id}/feed`)).items).toMatchObject([{ checkIn, cheers }]);
});

test('accepts a cheer of 140 emoji', async () => {
  const { owner, friend, round } = await startPactWithCheckIn();
  const text = '👨‍👩‍👧‍👦'.repeat(140);
  expect((await owner.post('/cheers', buildCheer(friend, round, { text }))).text).toBe(text);
});

test('refuses a cheer of 141 emoji with the limit', async () => {
  const { owner, friend, round } = await startPactWithCheckIn();
  const cheer = buildCheer(friend, round, { text: '🎉'.repeat(141) });
  const { body } = await owner.send('post', '/cheers', cheer);
  expect(body).toMatchObject({ field: 'text', message: expect.stringContaining('140') });
});

test('a resend returns the first cheer', async () => {
  const { owner, friend, round } = await startPactWithCheckIn();
  const request = buildCheer(friend, round);
  const first = await owner.post('/cheers', request);
  setTime('2027-01-11T06:00:00Z');
  expect(await owner.post('/cheers', request)).toEqual(first);
});

test('a friend can leave a message on a missed day', async () => {
  const { owner, friend, round } = await startPact();
  setTime('2027-01-12T08:00:00Z');
  const cheer = await owner.post('/cheers', buildCheer(friend, round, { date: '2027-01-11' }));
  expect(cheer).toMatchObject({ targetUserId: friend.id, checkInId: null });
});

test('a message on a missed day follows a check-in that syncs later', async () => {
  const { owner, friend, pact, round } = await startPact();
  setTime('2027-01-12T08:00:00Z');
  const { id } = await owner.post('/cheers', buildCheer(friend, round, { date: '2027-01-11' }));
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-11T23:50:00Z' }).expect(200);
  expect((await owner.get(`/pacts/${pact.id}/feed`)).items).toMatchObject([{ cheers: [{ id }] }]);
});

test('refuses a cheer on a pending day', async () => {
  const { owner, friend, round } = await startPact();
  const response = await owner.send('post', '/cheers', buildCheer(friend, round));
  expectError(response, 422, 'cheer_not_allowed', 'date');
});

test("refuses a cheer on one's own check-in", async () => {
  const { friend, round } = await startPactWithCheckIn();
  const response = await friend.send('post', '/cheers', buildCheer(friend, round));
  expectError(response, 422, 'cheer_not_allowed', 'targetUserId');
});

test('refuses a cheer for a user outside the round', async () => {
  const { owner, round } = await startPact();
  const response = await owner.send('post', '/cheers', buildCheer(await createUser(), round));
  expectError(response, 422, 'cheer_not_allowed', 'targetUserId');
});

test('the feed pages through every check-in once, newest first', async () => {
  const { owner, friend, pact, round } = await startPact({ roundDays: 14 });
  const days = Array.from({ length: 11 }, (_, index) => 11 + index);
  // The first page ends between two check-ins with the same instant.
  await keepDays(owner, round, days.slice(0, -1));
  await keepDays(friend, round, days);

  const firstPage = await owner.get(`/pacts/${pact.id}/feed`);
  const lastPage = await owner.get(`/pacts/${pact.id}/feed?cursor=${firstPage.nextCursor}`);
  const checkIns = [...firstPage.items, ...lastPage.items].map((item) => item.checkIn);
  const dates = checkIns.map((checkIn) => checkIn.date);
  expect(new Set(checkIns.map((checkIn) => checkIn.id)).size).toBe(21);
  expect(dates).toEqual(dates.toSorted().reverse());
  expect(lastPage).toMatchObject({ items: { length: 1 }, nextCursor: null });
});
