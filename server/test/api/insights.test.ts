import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { buildCheer, keepDays, startGroupPact } from '../support/pacts.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser, grantPro } from '../support/users.js';

setUpServer();

const FEBRUARY = '/insights/months/2027-02';

/** From Saturday 30 January, the owner keeps every date but Tuesday 2 February, up to the 3rd. */
async function createHistory() {
  setTime('2027-01-30T05:00:00Z');
  const { owner, friend, others, pact, round } = await startGroupPact(1);
  await grantPro(owner);
  await keepDays(owner, round, [30, 31, 32, 34]);
  for (const user of [others[0], friend, friend])
    await user.post('/cheers', buildCheer(owner, round));
  return { owner, friend, other: others[0], pact };
}

test.each([FEBRUARY, '/insights/years/2027'])('%s refuses a free user', async (path) => {
  expectError(await (await createUser()).send('get', path), 402, 'pro_required_reports');
});

test.each(['2027-13', '2027-1', '0000-01'])('refuses the month %s', async (month) => {
  const user = await createUser({ isPro: true });
  expectError(await user.send('get', `/insights/months/${month}`), 400, 'invalid_request', 'month');
});

test('a month is compared with the previous one', async () => {
  const { owner } = await createHistory();
  expect(await owner.get(FEBRUARY)).toMatchObject({
    totals: { keptCount: 2, dueCount: 3, bestStreak: 1 },
    previousTotals: { keptCount: 2, dueCount: 2, bestStreak: 2 },
    currentStreak: 1,
  });
});

test('a month has the kept rate of each pact', async () => {
  const { owner, pact } = await createHistory();
  expect((await owner.get(FEBRUARY)).pacts).toMatchObject([
    { pact: { id: pact.id }, totals: { keptCount: 2, dueCount: 3 } },
  ]);
});

test('a month has the kept rate of each weekday, from Monday', async () => {
  const { owner } = await createHistory();
  expect((await owner.get(FEBRUARY)).weekdays.slice(0, 4)).toEqual([
    { weekday: 1, keptCount: 1, dueCount: 1 },
    { weekday: 2, keptCount: 0, dueCount: 1 },
    { weekday: 3, keptCount: 1, dueCount: 1 },
    { weekday: 4, keptCount: 0, dueCount: 0 },
  ]);
});

test('the friend who cheered most comes first', async () => {
  const { owner, friend, other } = await createHistory();
  expect((await owner.get(FEBRUARY)).supporters).toMatchObject([
    { person: { id: friend.id }, cheerCount: 2 },
    { person: { id: other.id }, cheerCount: 1 },
  ]);
});

test('a blocked friend is not among the supporters', async () => {
  const { owner, friend, other } = await createHistory();
  await friend.put(`/blocks/${owner.id}`);
  expect((await owner.get(FEBRUARY)).supporters).toMatchObject([{ person: { id: other.id } }]);
});

test('the year has the totals of each pact by month', async () => {
  const { owner } = await createHistory();
  const [{ months }] = (await owner.get('/insights/years/2027')).pacts;
  expect(months.slice(0, 3)).toMatchObject([2, 3, 0].map((dueCount) => ({ totals: { dueCount } })));
});
