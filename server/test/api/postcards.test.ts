import { expect, test } from 'vitest';
import { TRIP_DESTINATIONS } from '../../src/domain/postcards.js';
import type { Album } from '../../src/modules/postcards/schemas.js';
import { expectError } from '../support/client.js';
import { keepDays, sendCheckIn, startPact } from '../support/pacts.js';
import { querySql, setTime, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

const RETURNS_AT = '2027-01-11T09:00:00.000Z';

const getAlbum = (user: TestUser): Promise<Album> => user.get('/me/pet/postcards');
const sendPostcardSeen = (user: TestUser, { id }: { id: string }) =>
  user.send('post', `/me/pet/postcards/${id}/seen`);

/** The owner has seen the friendship postcard, and the pet has just left. */
async function startAdventure() {
  const scenario = await startPact();
  const { owner, round } = scenario;
  for (const postcard of (await getAlbum(owner)).unseenPostcards)
    await sendPostcardSeen(owner, postcard);
  await sendCheckIn(owner, round).expect(200);
  const [postcard] = await querySql('SELECT id FROM postcards WHERE adventure_date IS NOT NULL');
  return { ...scenario, postcard };
}

/** Returns the album's trip entries after one check-in a day. */
async function listEntriesAfterTrips(tripCount: number) {
  const { owner, round } = await startPact(
    { roundDays: 90 },
    { owner: await createUser({ isPro: true }) },
  );
  await keepDays(
    owner,
    round,
    Array.from({ length: tripCount }, (_, index) => 11 + index),
  );
  setTime('2027-03-01T00:00:00Z');
  return (await getAlbum(owner)).entries.slice(0, TRIP_DESTINATIONS.length);
}

test("a date's first check-in starts an adventure of 4 hours", async () => {
  const { owner } = await startAdventure();
  expect((await owner.get('/home')).pet).toMatchObject({
    adventure: { destination: 'beach', returnsAt: RETURNS_AT },
    unseenPostcardAt: RETURNS_AT,
  });
});

test('a second check-in on the date starts no adventure', async () => {
  const { owner } = await startAdventure();
  const { round } = await startPact({}, { owner });
  setTime('2027-01-11T10:00:00Z');
  await sendCheckIn(owner, round).expect(200);
  expect((await owner.get('/home')).pet.adventure).toBeNull();
});

test.each([
  ['2027-01-11T08:59:59.999Z', []],
  [RETURNS_AT, [{ destination: 'beach', messageIndex: 0, arrivedAt: RETURNS_AT }]],
])('at %s the unseen postcards are %j', async (now, expected) => {
  const { owner } = await startAdventure();
  setTime(now);
  expect((await getAlbum(owner)).unseenPostcards).toMatchObject(expected);
});

test('marking the postcard as seen clears unseenPostcardAt', async () => {
  const { owner, postcard } = await startAdventure();
  setTime(RETURNS_AT);
  expect((await sendPostcardSeen(owner, postcard)).body).toMatchObject({ unseenPostcardAt: null });
});

test('a postcard cannot be marked seen before it arrives', async () => {
  const { owner, postcard } = await startAdventure();
  expectError(await sendPostcardSeen(owner, postcard), 404, 'not_found');
});

test("another user's postcard cannot be marked seen", async () => {
  const { friend, postcard } = await startAdventure();
  setTime(RETURNS_AT);
  expectError(await sendPostcardSeen(friend, postcard), 404, 'not_found');
});

test('every destination is visited before one repeats', async () => {
  const entries = await listEntriesAfterTrips(12);
  expect(entries.map((entry) => entry.visitCount)).toEqual(TRIP_DESTINATIONS.map(() => 1));
});

test('a destination shows each message before one repeats', async () => {
  const [beach] = await listEntriesAfterTrips(37);
  const postcards = [0, 2, 1].map((messageIndex) => ({ messageIndex }));
  expect(beach).toMatchObject({ visitCount: 4, postcards });
});
