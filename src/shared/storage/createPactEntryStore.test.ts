import { createPactEntryStore } from './createPactEntryStore';

const store = createPactEntryStore('notes');

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-19T12:00:00Z') });
  await store.loadUser('user-1');
  await store.saveEntry('pact-1', { text: 'first' });
});

test('lists an entry with its pact and the time of its save', () => {
  expect(store.listEntries()).toEqual([
    { pactId: 'pact-1', text: 'first', updatedAt: '2027-01-19T12:00:00.000Z' },
  ]);
});

test('replaces only the entry of the saved pact', async () => {
  await store.saveEntry('pact-2', { text: 'other' });
  await store.saveEntry('pact-1', { text: 'second' });
  expect(store.listEntries().map((entry) => entry.text)).toEqual(['second', 'other']);
});

test('replaces the entries on the disk', async () => {
  await store.replaceEntries([]);
  await store.loadUser('user-1');
  expect(store.listEntries()).toEqual([]);
});

test('keeps the entries of another user when replacing', async () => {
  await store.loadUser('user-2');
  await store.replaceEntries([]);
  await store.loadUser('user-1');
  expect(store.listEntries()).toHaveLength(1);
});
