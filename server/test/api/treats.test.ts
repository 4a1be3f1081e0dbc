import { expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits.js';
import type { Terms } from '../../src/modules/pacts/terms-schemas.js';
import { expectError } from '../support/client.js';
import {
  sendCheckIn,
  sendRoundStart,
  STAKES,
  startGroupPact,
  startPact,
} from '../support/pacts.js';
import { proposeSlot, requestDayOff } from '../support/requests.js';
import { settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import type { TestUser } from '../support/users.js';

setUpServer();

const listTreats = async (user: TestUser, query = '') =>
  (await user.get(`/me/treats${query}`)).items;

/** A round in its recap: `friend` and `coTreater` treat `owner` and `guest`. */
async function finishRound(terms: Partial<Terms> = {}) {
  const { others, ...scenario } = await startGroupPact(2, {
    roundDays: 1,
    stakes: STAKES,
    ...terms,
  });
  const [coTreater, guest] = others;
  for (const user of [scenario.owner, guest]) await sendCheckIn(user, scenario.round).expect(200);
  await settleAt(scenario.round.endsAt);
  const [treat] = await listTreats(scenario.friend);
  return { ...scenario, coTreater, guest, treat, donePath: `/treats/${treat?.id}/done` };
}

test('a treater owes one treat to the members who do not treat', async () => {
  const { owner, friend, guest } = await finishRound();
  const page = await friend.get('/me/treats');
  expect(page).toMatchObject({
    items: [{ direction: 'owing', stakes: STAKES, treater: { id: friend.id }, isFinal: false }],
  });
  const recipientIds = page.items[0].recipients.map(({ id }: { id: string }) => id);
  expect(recipientIds.sort()).toEqual([owner.id, guest.id].sort());
});

test('a recipient is owed one treat per treater', async () => {
  const { owner } = await finishRound();
  const items = [{ direction: 'owed' }, { direction: 'owed' }];
  expect(await owner.get('/me/treats')).toMatchObject({ items });
});

test('a pact without stakes has no treat', async () => {
  const { owner } = await finishRound({ stakes: null });
  expect(await listTreats(owner)).toEqual([]);
});

test('a round in which everyone ties has no treat', async () => {
  const { owner, round } = await startPact({ roundDays: 1, stakes: STAKES });
  await settleAt(round.endsAt);
  expect(await listTreats(owner)).toEqual([]);
});

test('a round that returns to voting has no treat meanwhile', async () => {
  const { friend, round } = await finishRound();
  await requestDayOff(friend, round, ['2027-01-11']);
  expect(await listTreats(friend)).toEqual([]);
});

test('a treat shows the confirmed meal time', async () => {
  const { owner, friend, round } = await finishRound();
  const slot = await proposeSlot(owner, round);
  await owner.post(`/meal-slots/${slot.id}/confirm`);
  expect(await listTreats(friend)).toMatchObject([{ mealTime: slot.startsAt }]);
});

test('a treat is final once its round has closed', async () => {
  const { friend } = await finishRound();
  await settleAt('2027-01-15T00:00:00Z');
  expect(await listTreats(friend)).toMatchObject([{ isFinal: true }]);
});

test('a late sync turns a treater into a recipient', async () => {
  const { friend, coTreater, round } = await finishRound();
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-11T12:00:00Z' }).expect(200);
  expect(await listTreats(friend)).toMatchObject([
    { direction: 'owed', treater: { id: coTreater.id } },
  ]);
});

test('the first mark makes the treat done for everyone', async () => {
  const { owner, friend, guest, donePath } = await finishRound();
  await guest.put(donePath);
  await owner.put(donePath);
  expect(await friend.get('/me/treats?status=open')).toMatchObject({ items: [] });
  expect(await listTreats(friend, '?status=done')).toMatchObject([{ doneBy: { id: guest.id } }]);
});

test('a mark arrives live', async () => {
  const { friend, guest, round, donePath } = await finishRound();
  const { waitForEvent } = await connectSocket(friend);
  await guest.put(donePath);
  await waitForEvent('treat:update', { roundId: round.id });
});

test('a recipient can take the mark back', async () => {
  const { guest, donePath } = await finishRound();
  await guest.put(donePath);
  expect(await guest.delete(donePath)).toMatchObject({ doneAt: null, doneBy: null });
});

test.each(['put', 'delete'] as const)('refuses a %s by the treater', async (method) => {
  const { friend, donePath } = await finishRound();
  expectError(await friend.send(method, donePath), 422, 'treat_not_allowed');
});

test('refuses a mark by another treater', async () => {
  const { coTreater, donePath } = await finishRound();
  expectError(await coTreater.send('put', donePath), 404, 'not_found');
});

test('a treater who has left still owes, without the meal time', async () => {
  const { owner, friend, pact, round } = await finishRound();
  await friend.post(`/pacts/${pact.id}/leave`);
  const slot = await proposeSlot(owner, round);
  await owner.post(`/meal-slots/${slot.id}/confirm`);
  expect(await listTreats(friend)).toMatchObject([{ isMember: false, mealTime: null }]);
});

test('a recipient who has left is owed nothing', async () => {
  const { owner, friend, guest, pact } = await finishRound();
  await guest.post(`/pacts/${pact.id}/leave`);
  expect(await listTreats(guest)).toEqual([]);
  expect(await listTreats(friend)).toMatchObject([{ recipients: [{ id: owner.id }] }]);
});

test('a block hides the treater and the recipient from each other', async () => {
  const { owner, friend, coTreater, guest } = await finishRound();
  await guest.put(`/blocks/${friend.id}`);
  expect(await listTreats(guest)).toMatchObject([{ treater: { id: coTreater.id } }]);
  expect(await listTreats(friend)).toMatchObject([{ recipients: [{ id: owner.id }] }]);
});

test("a deleted treater's treat is gone", async () => {
  const { owner, friend, coTreater } = await finishRound();
  await friend.delete('/me');
  expect(await listTreats(owner)).toMatchObject([{ treater: { id: coTreater.id } }]);
});

test("a mark outlives its author's account", async () => {
  const { friend, guest, round, donePath } = await finishRound();
  await guest.put(donePath);
  await guest.delete('/me');
  expect(await listTreats(friend)).toMatchObject([{ doneAt: round.endsAt, doneBy: null }]);
});

test('the pages hold every treat once, newest first', async () => {
  const { owner, guest, pact } = await finishRound();
  const roundCount = LIMITS.treatPageSize / 2 + 1;
  for (let index = 2; index <= roundCount; index++) {
    const { body: round } = await sendRoundStart(owner, pact).expect(200);
    for (const user of [owner, guest]) await sendCheckIn(user, round).expect(200);
    await settleAt(round.endsAt);
  }
  const firstPage = await owner.get('/me/treats');
  const lastPage = await owner.get(`/me/treats?cursor=${firstPage.nextCursor}`);
  const treats = [...firstPage.items, ...lastPage.items];
  const roundIndexes = treats.map((treat) => treat.roundIndex);
  expect(new Set(treats.map((treat) => treat.id)).size).toBe(2 * roundCount);
  expect(roundIndexes).toEqual(roundIndexes.toSorted((first, second) => second - first));
  expect(lastPage).toMatchObject({ items: { length: 2 }, nextCursor: null });
});
