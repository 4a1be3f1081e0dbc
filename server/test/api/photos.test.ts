import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits.js';
import { expectError } from '../support/client.js';
import { sendCheckIn, startPact, WEIGHT } from '../support/pacts.js';
import { createImage, sendPhoto, uploadPhoto } from '../support/requests.js';
import { querySql, setTime, settleAt, setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

async function getMetadata(user: TestUser, photoId: string) {
  return sharp(await user.get(`/photos/${photoId}`)).metadata();
}

async function startPactWithPhoto() {
  const scenario = await startPact();
  const photoId = await uploadPhoto(scenario.friend);
  await sendCheckIn(scenario.friend, scenario.round, { photoId }).expect(200);
  return { ...scenario, photoId };
}

test("a check-in's photo appears in the feed", async () => {
  const { owner, pact, photoId } = await startPactWithPhoto();
  expect((await owner.get(`/pacts/${pact.id}/feed`)).items).toMatchObject([
    { checkIn: { photoId } },
  ]);
});

test('a member gets the photo as a JPEG for private caching', async () => {
  const { owner, photoId } = await startPactWithPhoto();
  expect((await owner.send('get', `/photos/${photoId}`)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': expect.stringMatching(/^private, /),
  });
});

test('a non-member cannot get the photo', async () => {
  const { photoId } = await startPactWithPhoto();
  expectError(await (await createUser()).send('get', `/photos/${photoId}`), 404, 'not_found');
});

test('a friend cannot get a photo before its check-in', async () => {
  const { owner, friend } = await startPact();
  expectError(await owner.send('get', `/photos/${await uploadPhoto(friend)}`), 404, 'not_found');
});

test('a photo loses its metadata', async () => {
  const user = await createUser();
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } };
  const photoId = await uploadPhoto(user, await createImage().withExif(exif).jpeg().toBuffer());
  expect((await getMetadata(user, photoId)).exif).toBeUndefined();
});

test('a photo is rotated by its orientation tag', async () => {
  const user = await createUser();
  const file = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const photoId = await uploadPhoto(user, file);
  expect(await getMetadata(user, photoId)).toMatchObject({ width: 30, height: 40 });
});

test.each(['jpeg', 'png', 'webp'] as const)('a wide %s is scaled down', async (format) => {
  const user = await createUser();
  const photoId = await uploadPhoto(user, await createImage(3200, 20).toFormat(format).toBuffer());
  expect(await getMetadata(user, photoId)).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 10,
  });
});

test('a resend keeps the first image', async () => {
  const user = await createUser();
  const photoId = await uploadPhoto(user);
  await sendPhoto(user, photoId, await createImage(8, 8).jpeg().toBuffer()).expect(204);
  expect((await getMetadata(user, photoId)).width).toBe(40);
});

test("refuses the id of another user's photo", async () => {
  const photoId = await uploadPhoto(await createUser());
  const file = await createImage().jpeg().toBuffer();
  expectError(await sendPhoto(await createUser(), photoId, file), 409, 'id_conflict');
});

test.each([
  ['text', async () => Buffer.from('not an image')],
  ['an empty file', async () => Buffer.alloc(0)],
  [
    'SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated JPEG',
    async () => (await createImage(400, 300).jpeg().toBuffer()).subarray(0, 500),
  ],
  ['56 megapixels', () => createImage(8000, 7000).jpeg({ optimiseCoding: false }).toBuffer()],
])('refuses %s', async (_description, createFile) => {
  const response = await sendPhoto(await createUser(), randomUUID(), await createFile());
  expectError(response, 422, 'photo_invalid', 'photo');
});

test('refuses a file over the size limit', async () => {
  const file = Buffer.alloc(LIMITS.photoBytes + 1);
  expectError(await sendPhoto(await createUser(), randomUUID(), file), 413, 'photo_too_large');
});

test('refuses a body that is not a multipart form', async () => {
  const response = await (await createUser()).send('put', `/photos/${randomUUID()}`, {});
  expectError(response, 400, 'invalid_request', 'photo');
});

test("a check-in with another user's photo is refused and not stored", async () => {
  const { owner, friend, round } = await startPact();
  const response = await sendCheckIn(owner, round, { photoId: await uploadPhoto(friend) });
  expectError(response, 422, 'photo_not_uploaded', 'photoId');
  await sendCheckIn(owner, round).expect(200);
});

test('a photo serves one check-in', async () => {
  const { friend, round, photoId } = await startPactWithPhoto();
  setTime('2027-01-12T08:00:00Z');
  expectError(await sendCheckIn(friend, round, { photoId }), 422, 'photo_not_uploaded');
});

test('a weight pact takes no photo', async () => {
  const { owner, round } = await startPact({ habit: WEIGHT });
  const fields = { weightPctChange: -1, photoId: await uploadPhoto(owner) };
  expectError(await sendCheckIn(owner, round, fields), 422, 'photo_not_allowed', 'photoId');
});

test('the job deletes only the photos that have waited a day for a check-in', async () => {
  const { friend, photoId } = await startPactWithPhoto();
  await uploadPhoto(friend);
  setTime('2027-01-12T04:00:00Z');
  const recentId = await uploadPhoto(friend);
  await settleAt('2027-01-12T06:00:00Z');
  const rows = await querySql('SELECT id FROM photos ORDER BY created_at');
  expect(rows).toEqual([{ id: photoId }, { id: recentId }]);
});
