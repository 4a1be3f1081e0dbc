import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/dates.js';
import { LIMITS } from '../../src/domain/limits.js';
import {
  buildCheer,
  createPact,
  createRequester,
  createSharedPact,
  sendCheckIn,
  sendRoundStart,
  startPact,
} from '../support/pacts.js';
import { listInboxItems } from '../support/requests.js';
import { advanceTime, getTime, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

/** The friend has the approval, the round start and then `count` cheers, a second apart. */
async function startPactWithCheers(count: number) {
  const scenario = await startPact();
  const { owner, friend, round } = scenario;
  const { body: checkIn } = await sendCheckIn(friend, round);
  for (let index = 0; index < count; index++) {
    advanceTime(1000);
    await owner.post('/cheers', buildCheer(friend, round, { text: 'Well done' }));
  }
  return { ...scenario, checkIn };
}

test('the owner is told of a request', async () => {
  const { owner, friend, pact } = await createSharedPact();
  expect((await owner.get('/inbox')).items).toMatchObject([
    { type: 'join_requested', pact: { id: pact.id }, person: { id: friend.id }, isRead: false },
  ]);
});

test('an approved requester is told', async () => {
  const { friend, pact } = await createSharedPact();
  expect((await friend.get('/inbox')).items).toMatchObject([
    { type: 'join_approved', pact: { id: pact.id, title: 'Read daily' } },
  ]);
});

test('a denied requester is told', async () => {
  const { owner, pact } = await createSharedPact();
  const requester = await createRequester(pact);
  await owner.post(`/pacts/${pact.id}/requests/${requester.id}/deny`);
  expect((await requester.get('/inbox')).items).toMatchObject([{ type: 'join_denied' }]);
});

test('members, but not the owner, are told the length of a new round', async () => {
  const { owner, friend, pact } = await createSharedPact();
  const { body: round } = await sendRoundStart(owner, pact, 3);
  const expected = { roundId: round.id, roundIndex: 1, startDate: '2027-01-11', roundDays: 3 };
  expect(await listInboxItems(friend, 'round_started')).toMatchObject([expected]);
  expect(await listInboxItems(owner, 'round_started')).toEqual([]);
});

test('a cheer names its sender and its check-in', async () => {
  const { owner, friend, checkIn } = await startPactWithCheers(1);
  const expected = { person: { id: owner.id }, checkInId: checkIn.id, text: 'Well done' };
  expect(await listInboxItems(friend, 'cheer')).toMatchObject([expected]);
});

test('an item shows the current name', async () => {
  const { owner, friend } = await startPactWithCheers(1);
  await owner.patch('/me', { displayName: 'Min' });
  expect(await listInboxItems(friend, 'cheer')).toMatchObject([{ person: { displayName: 'Min' } }]);
});

test('concurrent jobs announce a recap once', async () => {
  const { owner, round } = await startPact();
  await Promise.all([settleAt(round.endsAt), settleAt(round.endsAt)]);
  expect(await listInboxItems(owner, 'recap_ready')).toMatchObject([{ roundId: round.id }]);
});

test('the live item equals the stored one', async () => {
  const { owner, friend, round } = await startPactWithCheers(0);
  const socket = await connectSocket(friend);
  await owner.post('/cheers', buildCheer(friend, round));
  const [item] = await listInboxItems(friend, 'cheer');
  await expect.poll(() => socket.listPayloads('inbox:new')).toContainEqual(item);
});

test('the pages hold every item once, newest first', async () => {
  const { friend } = await startPactWithCheers(LIMITS.inboxPageSize - 1);
  const firstPage = await friend.get('/inbox');
  const lastPage = await friend.get(`/inbox?cursor=${firstPage.nextCursor}`);
  const items = [...firstPage.items, ...lastPage.items];
  const instants = items.map((item) => item.createdAt);
  expect(new Set(items.map((item) => item.id)).size).toBe(LIMITS.inboxPageSize + 1);
  expect(instants).toEqual(instants.toSorted().reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test("reading one item lowers Home's count by one", async () => {
  const { friend } = await startPactWithCheers(1);
  const [item] = (await friend.get('/inbox')).items;
  await friend.post(`/inbox/${item.id}/read`);
  expect((await friend.get('/home')).unreadCount).toBe(2);
});

test('reading up to an instant leaves the later items unread', async () => {
  const { friend } = await startPactWithCheers(2);
  const { items } = await friend.get('/inbox');
  expect(await friend.post('/inbox/read', { upTo: items[1].createdAt })).toEqual({
    unreadCount: 1,
  });
});

test('another user cannot mark an item as read', async () => {
  const { owner, friend } = await createSharedPact();
  const [item] = (await friend.get('/inbox')).items;
  await owner.post(`/inbox/${item.id}/read`);
  expect((await friend.get('/inbox')).unreadCount).toBe(1);
});

test('the job deletes expired items', async () => {
  const { friend } = await createSharedPact();
  advanceTime(LIMITS.inboxRetentionDays * DAY_MS + 1);
  await settleAt(getTime());
  expect((await friend.get('/inbox')).items).toEqual([]);
});

test("cancelling a request removes only its own item from the owner's inbox", async () => {
  const owner = await createUser();
  const pact = await createPact(owner);
  const requester = await createRequester(pact);
  const otherRequester = await createRequester(pact);
  await requester.delete(`/pacts/${pact.id}/join`);
  expect((await owner.get('/inbox')).items).toMatchObject([{ person: { id: otherRequester.id } }]);
});
