import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/dates.js';
import type { PetThreadPage } from '../../src/modules/pet-chats/schemas.js';
import { expectError } from '../support/client.js';
import {
  buildCheer,
  createPact,
  keepDays,
  sendCheckIn,
  startGroupPact,
  startPact,
} from '../support/pacts.js';
import { advanceTime, setTime, settleAt, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

const getState = (user: TestUser) => user.get('/me/pet/chat');
const startChat = (user: TestUser, scriptId = 'hello', values = {}) =>
  user.post('/me/pet/chat', { scriptId, ...values });
const sendReplies = (user: TestUser, chat: { id: string }, replyIndexes: number[]) =>
  user.send('put', `/me/pet/chats/${chat.id}/replies`, { replyIndexes });

async function startAnsweredChat() {
  const user = await createUser();
  const chat = await startChat(user);
  await sendReplies(user, chat, [1, 0]).expect(200);
  return { user, chat };
}

test('a started chat appears on Home', async () => {
  const user = await createUser();
  await startChat(user);
  expect((await user.get('/home')).pet.lastChatDate).toBe('2027-01-11');
});

test('concurrent starts on one date return one chat', async () => {
  const user = await createUser();
  const [first, second] = await Promise.all([startChat(user, 'first'), startChat(user, 'second')]);
  expect(second).toEqual(first);
});

test('on the next date the state has no chat, and lists the earlier script', async () => {
  const user = await createUser();
  await startChat(user);
  advanceTime(DAY_MS);
  expect(await getState(user)).toMatchObject({
    date: '2027-01-12',
    chat: null,
    recentScriptIds: ['hello'],
  });
});

test('moving west gives no second chat', async () => {
  const user = await createUser({ timeZone: 'Asia/Seoul' });
  const chat = await startChat(user);
  await user.patch('/me', { timeZone: 'America/Los_Angeles' });
  expect([(await getState(user)).chat, await startChat(user, 'second')]).toEqual([chat, chat]);
});

test.each([
  ['a longer list is stored', [1, 0, 2], [1, 0, 2]],
  ['a delayed shorter list changes nothing', [1], [1, 0]],
])('%s', async (_description, replyIndexes, expected) => {
  const { user, chat } = await startAnsweredChat();
  await sendReplies(user, chat, replyIndexes).expect(200);
  expect((await getState(user)).chat.replyIndexes).toEqual(expected);
});

test('a chosen reply cannot be changed', async () => {
  const { user, chat } = await startAnsweredChat();
  expectError(await sendReplies(user, chat, [1, 1]), 409, 'chat_already_answered');
});

test("another user's chat cannot be answered", async () => {
  const { chat } = await startAnsweredChat();
  expectError(await sendReplies(await createUser(), chat, [1, 0, 0]), 404, 'not_found');
});

test('a mood is refused', async () => {
  const user = await createUser();
  const response = await user.send('post', '/me/pet/chat', { scriptId: 'mood', mood: 4 });
  expectError(response, 400, 'invalid_request', 'mood');
});

test("a chat reveals neither a stranger nor a stranger's pact", async () => {
  const stranger = await createUser();
  const values = { friendId: stranger.id, pactId: (await createPact(stranger)).id };
  expect(await startChat(await createUser(), 'cheer', values)).toMatchObject({
    friend: null,
    pact: null,
  });
});

test.each([
  ['a block', (friend: TestUser, owner: TestUser) => friend.put(`/blocks/${owner.id}`)],
  ['a deletion', (friend: TestUser) => friend.delete('/me')],
])("after %s, the thread no longer holds the friend's name", async (_description, hideFriend) => {
  const { owner, friend } = await startPact();
  await startChat(owner, 'cheer', { friendId: friend.id });
  const hasName = async () => JSON.stringify(await getState(owner)).includes('Joon');
  const hadName = await hasName();
  await hideFriend(friend, owner);
  expect([hadName, await hasName()]).toEqual([true, false]);
});

test('the events are the latest of each type', async () => {
  const { owner, friend, round } = await startPact({ roundDays: 2 });
  await keepDays(owner, round, [12]);
  await friend.post('/cheers', buildCheer(owner, round));
  await settleAt(round.endsAt);
  expect(await getState(owner)).toMatchObject({
    streakCount: 1,
    events: [
      { type: 'recap', date: '2027-01-13' },
      { type: 'cheer', date: '2027-01-12', friend: { displayName: 'Joon' } },
      { type: 'kept_day', date: '2027-01-12' },
      { type: 'miss', date: '2027-01-11' },
      { type: 'new_pact', date: '2027-01-11' },
    ],
  });
});

test('an event older than three dates is not listed', async () => {
  const user = await createUser();
  await createPact(user);
  advanceTime(3 * DAY_MS);
  expect((await getState(user)).events).toEqual([]);
});

test('the thread pages through chats and postcards, newest first', async () => {
  const { owner, round } = await startPact({ roundDays: 14 });
  const expectedTypes = ['postcard'];
  for (let day = 11; day <= 22; day++) {
    setTime(`2027-01-${day}T08:00:00Z`);
    await startChat(owner);
    await sendCheckIn(owner, round).expect(200);
    expectedTypes.unshift('postcard', 'chat');
  }
  advanceTime(DAY_MS);
  const first: PetThreadPage = (await getState(owner)).thread;
  const second: PetThreadPage = await owner.get(`/me/pet/thread?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((item) => item.type)).toEqual(expectedTypes);
});

test('of two cheers for one date, the event names the later sender', async () => {
  const { owner, friend, others, round } = await startGroupPact(1);
  await sendCheckIn(owner, round).expect(200);
  await friend.post('/cheers', buildCheer(owner, round));
  setTime('2027-01-11T06:00:00Z');
  await others[0].post('/cheers', buildCheer(owner, round));
  const { events } = await getState(owner);
  const event = events.find(({ type }: { type: string }) => type === 'cheer');
  expect(event.friend.id).toBe(others[0].id);
});
