import { createFakeSecureStorage } from '@test/fakeAdapters';

import { createBaselineStorage } from './baselineStorage';

let storage;
let otherUserStorage;

beforeEach(async () => {
  const secureStorage = createFakeSecureStorage();
  storage = createBaselineStorage(secureStorage, 'user-1');
  otherUserStorage = createBaselineStorage(secureStorage, 'user-2');
  await storage.saveBaseline('pact-1', 80);
});

test('has no baseline for another pact', async () => {
  expect(await storage.readBaseline('pact-2')).toBeNull();
});

test('has no baseline for another user', async () => {
  expect(await otherUserStorage.readBaseline('pact-1')).toBeNull();
});

test('lists the latest baseline of each pact', async () => {
  await storage.saveBaseline('pact-2', 75);
  await storage.saveBaseline('pact-1', 81);
  expect(await storage.listBaselines()).toEqual([
    { pactId: 'pact-1', weightKg: 81, updatedAt: expect.any(String) },
    { pactId: 'pact-2', weightKg: 75, updatedAt: expect.any(String) },
  ]);
});

test('erases the stored values', async () => {
  await storage.eraseBaselines();
  expect(await storage.readBaseline('pact-1')).toBeNull();
});

test('keeps the baselines of another user when erasing', async () => {
  await otherUserStorage.eraseBaselines();
  expect(await storage.listBaselines()).toHaveLength(1);
});
