import { QueryObserver } from '@tanstack/react-query';

import { queryClient } from './queryClient';
import { REFRESH_DELAY_MS, refreshQueries } from './refreshQueries';

const query = { queryKey: ['feed'], queryFn: jest.fn(async () => 'data') };

const mountQuery = () => new QueryObserver(queryClient, query).subscribe(() => {});
const waitForRefresh = () => jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.setQueryData(query.queryKey, 'data');
});

afterEach(() => queryClient.clear());

test('refetches a mounted query once for a burst', async () => {
  mountQuery();
  for (let index = 0; index < 29; index++) refreshQueries(['feed']);
  await waitForRefresh();
  expect(query.queryFn).toHaveBeenCalledTimes(1);
});

test('refetches again for a later burst', async () => {
  mountQuery();
  refreshQueries(['feed']);
  await waitForRefresh();
  refreshQueries(['feed']);
  await waitForRefresh();
  expect(query.queryFn).toHaveBeenCalledTimes(2);
});

test('does not refetch a query that no screen shows', async () => {
  mountQuery()();
  refreshQueries(['feed']);
  await waitForRefresh();
  expect(query.queryFn).not.toHaveBeenCalled();
});

test('makes a closed screen refetch when it opens', () => {
  refreshQueries(['feed']);
  mountQuery();
  expect(query.queryFn).toHaveBeenCalledTimes(1);
});

test('leaves the queries under other keys alone', async () => {
  mountQuery();
  refreshQueries(['inbox']);
  await waitForRefresh();
  expect(query.queryFn).not.toHaveBeenCalled();
});

test('refetches after a first load that began before the event', async () => {
  queryClient.clear();
  query.queryFn.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(() => resolve('old'), 2 * REFRESH_DELAY_MS)),
  );
  mountQuery();
  refreshQueries(['feed']);
  await jest.advanceTimersByTimeAsync(3 * REFRESH_DELAY_MS);
  expect(queryClient.getQueryData(query.queryKey)).toBe('data');
});
