import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { lockTable } from '../support/locks.js';
import {
  buildCheckIn,
  getGridRow,
  getRecap,
  keepDays,
  sendCheckIn,
  startGroupPact,
  startPact,
  WEEKDAYS,
} from '../support/pacts.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';

setUpServer();

const REMOVAL_TIME = '2027-01-12T12:00:00Z';

async function startPactWithRemoval() {
  const scenario = await startPact();
  setTime(REMOVAL_TIME);
  await scenario.owner.delete(`/pacts/${scenario.pact.id}/members/${scenario.friend.id}`);
  setTime('2027-01-12T15:00:00Z');
  return scenario;
}

test('a check-in queued before a removal repairs its missed day', async () => {
  const { owner, friend, pact, round } = await startPactWithRemoval();
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-11T20:00:00Z' }).expect(200);
  expect(await getGridRow(owner, pact, friend)).toMatchObject({ keptCount: 1, missCount: 0 });
});

test('refuses a check-in made after a removal', async () => {
  const { friend, round } = await startPactWithRemoval();
  expectError(await sendCheckIn(friend, round), 422, 'check_in_not_due');
});

test('a resend after leaving returns the first result', async () => {
  const { friend, pact, round } = await startPact();
  const request = buildCheckIn(round);
  const checkIn = await friend.post('/checkins', request);
  await friend.post(`/pacts/${pact.id}/leave`);
  expect(await friend.post('/checkins', request)).toEqual(checkIn);
});

test('a check-in queued on the day that the pact ended counts in the recap', async () => {
  const { owner, friend, pact, round } = await startPact();
  setTime('2027-01-11T12:00:00Z');
  await owner.post(`/pacts/${pact.id}/end`);
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-11T08:00:00Z' }).expect(200);
  expect((await getRecap(owner, round)).keptCount).toBe(1);
});

test('the end of the pact does not make an unscheduled day due', async () => {
  setTime('2027-01-16T12:00:00Z');
  const { owner, friend, pact, round } = await startPact({ days: WEEKDAYS });
  await owner.post(`/pacts/${pact.id}/end`);
  expectError(await sendCheckIn(friend, round), 422, 'check_in_not_due');
});

test('concurrent late check-ins during the recap all revise the standings', async () => {
  const { owner, friend, others, round } = await startGroupPact(1, { roundDays: 2 });
  const members = [owner, friend, ...others];
  for (const user of members) await keepDays(user, round, [12]);
  await settleAt(round.endsAt);
  const lock = await lockTable('rounds');
  const checkedInAt = '2027-01-11T20:00:00Z';
  const responses = Promise.all(members.map((user) => sendCheckIn(user, round, { checkedInAt })));
  await lock.waitForWaiters(3);
  await lock.release();

  expect((await responses).map(({ status }) => status)).toEqual([200, 200, 200]);
  const { standings } = await getRecap(owner, round);
  expect(standings).toMatchObject(Array(3).fill({ missCount: 0 }));
});
