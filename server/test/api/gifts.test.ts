import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/dates.js';
import { expectError } from '../support/client.js';
import { advanceTime, setTime, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

const openGift = (user: TestUser) => user.post('/me/pet/gift');
const sendBallVisibility = (user: TestUser, isShown: boolean) =>
  user.send('put', '/me/pet/decorations/ball', { isShown });

async function createUserWithAllGifts() {
  const user = await createUser();
  for (let index = 0; index < 20; index++) {
    await openGift(user);
    advanceTime(DAY_MS);
  }
  return user;
}

test('a gift appears on Home', async () => {
  const user = await createUser();
  await openGift(user);
  expect((await user.get('/home')).pet).toMatchObject({
    lastGiftDate: '2027-01-11',
    decorations: ['ball'],
  });
});

test('concurrent requests on one date return one gift', async () => {
  const user = await createUser();
  const gifts = await Promise.all([1, 2, 3].map(() => openGift(user)));
  expect(gifts).toMatchObject(Array(3).fill({ gift: { decoration: 'ball' }, ownedCount: 1 }));
});

test('the next gift comes at local midnight', async () => {
  const user = await createUser({ timeZone: 'Asia/Seoul' });
  setTime('2027-01-11T23:59:59+09:00');
  await openGift(user);
  advanceTime(1000);
  expect(await openGift(user)).toMatchObject({ date: '2027-01-12', gift: { type: 'seal' } });
});

test('moving west and back gives no second gift', async () => {
  const user = await createUser({ timeZone: 'Asia/Seoul' });
  const expected = await openGift(user);
  const gifts = [];
  for (const timeZone of ['America/Los_Angeles', 'Asia/Seoul']) {
    await user.patch('/me', { timeZone });
    gifts.push(await openGift(user));
  }
  expect(gifts).toEqual([expected, expected]);
});

test('twenty gifts are 12 seals and 8 decorations', async () => {
  const { seals, decorations } = (await (await createUserWithAllGifts()).get('/home')).pet;
  expect([new Set(seals).size, new Set(decorations).size]).toEqual([12, 8]);
});

test('with everything collected, the gift is a ticket whose postcard arrives at once', async () => {
  const user = await createUserWithAllGifts();
  const { gift } = await openGift(user);
  expect((await user.get('/me/pet/postcards')).unseenPostcards).toEqual([gift.postcard]);
});

test('a repeat returns the same ticket', async () => {
  const user = await createUserWithAllGifts();
  const expected = await openGift(user);
  expect(await openGift(user)).toEqual(expected);
});

test('a decoration can be switched off and on', async () => {
  const user = await createUser();
  await openGift(user);
  const lists = [];
  for (const isShown of [false, false, true])
    lists.push((await sendBallVisibility(user, isShown)).body.decorations);
  expect(lists).toEqual([[], [], ['ball']]);
});

test('a decoration that is not owned cannot be switched on', async () => {
  expectError(await sendBallVisibility(await createUser(), true), 422, 'decoration_not_owned');
});
