import { expect, test } from 'vitest';
import { INITIAL_GENTLE_SCORE } from '../../src/domain/traits.js';
import {
  buildCheckIn,
  buildCheer,
  createPact,
  keepDays,
  QUIT,
  sendCheckIn,
  startGroupPact,
  startPact,
  WORKOUT,
} from '../support/pacts.js';
import { sendUndo } from '../support/requests.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

const getScores = async (user: TestUser) => (await user.get('/me/pet')).scores;
const getPersonality = async (user: TestUser) => (await user.get('/home')).pet.personality;

test('a new pet is gentle', async () => {
  expect(await getPersonality(await createUser())).toBe('gentle');
});

test('only the first pact of a type makes the pet more curious', async () => {
  const user = await createUser();
  await createPact(user);
  await createPact(user);
  await createPact(user, { habit: QUIT });
  expect((await getScores(user)).curious).toBe(30);
});

test('a first pact alone leaves a new pet gentle', async () => {
  const user = await createUser();
  await createPact(user);
  expect(await getPersonality(user)).toBe('gentle');
});

test('a second pact type makes the pet curious', async () => {
  const user = await createUser();
  await createPact(user);
  await createPact(user, { habit: QUIT });
  expect(await getPersonality(user)).toBe('curious');
});

test('an approved member earns the pact type too', async () => {
  const { friend } = await startPact();
  expect((await getScores(friend)).curious).toBe(15);
});

test.each([
  ['wake', '07:00:00', 2],
  ['wake', '07:00:01', 0],
  ['custom', '11:59:59', 2],
  ['custom', '12:00:00', 0],
] as const)('a %s check-in at %s earns %i disciplined points', async (type, time, points) => {
  const { owner, round } = await startPact({
    habit: type === 'wake' ? { type, time: '07:00' } : { type },
  });
  setTime(`2027-01-11T${time}Z`);
  await sendCheckIn(owner, round).expect(200);
  expect((await getScores(owner)).disciplined).toBe(points);
});

test('a resent check-in earns its points once', async () => {
  const { owner, round } = await startPact();
  const request = buildCheckIn(round);
  await Promise.all([owner.post('/checkins', request), owner.post('/checkins', request)]);
  expect((await getScores(owner)).disciplined).toBe(2);
});

test('a check-in that replaces an undone one earns no second point or adventure', async () => {
  const { owner, round } = await startPact({ habit: WORKOUT });
  const { body: checkIn } = await sendCheckIn(owner, round, { minutes: 30 }).expect(200);
  const expected = await owner.get('/me/pet');
  await sendUndo(owner, checkIn).expect(204);
  setTime('2027-01-11T06:00:00Z');
  await sendCheckIn(owner, round, { minutes: 30 }).expect(200);
  expect(await owner.get('/me/pet')).toEqual(expected);
});

test('cheers earn points once per friend and date', async () => {
  const { owner, friend, others, round } = await startGroupPact(1);
  for (const user of [friend, others[0]]) await sendCheckIn(user, round).expect(200);
  for (const user of [friend, friend, others[0]])
    await owner.post('/cheers', buildCheer(user, round));
  expect((await getScores(owner)).gentle).toBe(INITIAL_GENTLE_SCORE + 4);
});

test('a tie keeps the personality', async () => {
  const { owner, round } = await startPact({ habit: WORKOUT });
  await keepDays(owner, round, [11, 12, 13], { minutes: 30 });
  expect(await owner.get('/me/pet')).toMatchObject({
    scores: { energetic: 15, curious: 15 },
    summary: { personality: 'gentle' },
  });
});

test('a fourth workout makes the pet energetic', async () => {
  const { owner, round } = await startPact({ habit: WORKOUT });
  await keepDays(owner, round, [11, 12, 13, 14], { minutes: 30 });
  expect(await getPersonality(owner)).toBe('energetic');
});

test('eight early check-ins make the pet disciplined', async () => {
  const { owner, round } = await startPact({ roundDays: 14 });
  for (let day = 11; day <= 18; day++) {
    setTime(`2027-01-${day}T08:00:00Z`);
    await sendCheckIn(owner, round).expect(200);
  }
  expect(await getPersonality(owner)).toBe('disciplined');
});

test('eight cheers make a curious pet gentle', async () => {
  const { owner, friend, round } = await startPact({ roundDays: 14 });
  await createPact(friend, { habit: QUIT });
  expect(await getPersonality(friend)).toBe('curious');
  for (let day = 11; day <= 18; day++) {
    await keepDays(owner, round, [day]);
    await friend.post('/cheers', buildCheer(owner, round));
  }
  expect(await getPersonality(friend)).toBe('gentle');
});

test('the events say what raised each trait, newest first', async () => {
  const { owner, friend, pact, round } = await startPact();
  await sendCheckIn(friend, round).expect(200);
  await owner.post('/cheers', buildCheer(friend, round));
  expect((await owner.get('/me/pet')).events).toMatchObject([
    { cause: 'cheer', trait: 'gentle', points: 2, friend: { displayName: 'Joon' } },
    { cause: 'new_pact_type', trait: 'curious', points: 15, pact: { id: pact.id } },
  ]);
});

test('an event does not name a blocked friend', async () => {
  const { owner, friend, round } = await startPact();
  await sendCheckIn(friend, round).expect(200);
  await owner.post('/cheers', buildCheer(friend, round));
  await friend.put(`/blocks/${owner.id}`);
  expect((await owner.get('/me/pet')).events[0]).toMatchObject({ cause: 'cheer', friend: null });
});

test("changing the species keeps the pet's history", async () => {
  const { owner, round } = await startPact({}, { owner: await createUser({ isPro: true }) });
  await sendCheckIn(owner, round).expect(200);
  await owner.post('/me/pet/gift');
  const expected = await owner.get('/me/pet');
  await owner.put('/me/pet', { species: 'panda', name: 'Bao' });
  expect(await owner.get('/me/pet')).toEqual(expected);
});
