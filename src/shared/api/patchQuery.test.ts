import { patchQuery } from './patchQuery';
import { queryClient } from './queryClient';

const queryKey = ['names'];
const addTheo = (names) => [...new Set([...names, 'Theo'])];

afterEach(() => queryClient.clear());

test('changes the cached data', () => {
  queryClient.setQueryData(queryKey, ['Mina']);
  patchQuery(queryKey, addTheo);
  expect(queryClient.getQueryData(queryKey)).toEqual(['Mina', 'Theo']);
});

test('creates no query', () => {
  patchQuery(queryKey, addTheo);
  expect(queryClient.getQueryState(queryKey)).toBeUndefined();
});

test('keeps the age of the data', () => {
  queryClient.setQueryData(queryKey, ['Mina'], { updatedAt: 1 });
  patchQuery(queryKey, addTheo);
  expect(queryClient.getQueryState(queryKey)?.dataUpdatedAt).toBe(1);
});

test('keeps invalidated data invalidated', async () => {
  queryClient.setQueryData(queryKey, ['Mina']);
  await queryClient.invalidateQueries({ queryKey });
  patchQuery(queryKey, addTheo);
  expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
});

test('also changes a response that was in flight', async () => {
  const fetched = queryClient.prefetchQuery({ queryKey, queryFn: async () => ['Sora'] });
  patchQuery(queryKey, addTheo);
  await fetched;
  await new Promise(setImmediate);
  expect(queryClient.getQueryData(queryKey)).toEqual(['Sora', 'Theo']);
});

test('discards data for which the patch throws', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  queryClient.setQueryData(queryKey, 42);
  patchQuery(queryKey, addTheo);
  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
