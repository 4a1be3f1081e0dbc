import { expect, test } from 'vitest';
import { createSharedPact } from '../support/pacts.js';
import { setUpServer } from '../support/server.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

function listVersions(users: TestUser[]) {
  return Promise.all(users.map(async (user) => (await user.get('/me')).contentVersion));
}

test('a block changes the version of both users', async () => {
  const { owner, friend } = await createSharedPact();
  await owner.put(`/blocks/${friend.id}`);
  expect(await listVersions([owner, friend])).toEqual([1, 1]);
});

test('an unblock changes the version of both users', async () => {
  const { owner, friend } = await createSharedPact();
  await owner.put(`/blocks/${friend.id}`);
  await owner.delete(`/blocks/${friend.id}`);
  expect(await listVersions([owner, friend])).toEqual([2, 2]);
});

test('an account deletion changes the version only of those who shared a pact', async () => {
  const { owner, friend } = await createSharedPact();
  const stranger = await createUser();
  await friend.delete('/me');
  expect(await listVersions([owner, stranger])).toEqual([1, 0]);
});
