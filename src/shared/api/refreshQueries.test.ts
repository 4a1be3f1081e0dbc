import { queryClient } from './queryClient';
import { refreshQueries } from './refreshQueries';

afterEach(() => queryClient.clear());

test('refetches a query that no screen shows', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('old').mockResolvedValue('new');
  await queryClient.prefetchQuery({ queryKey: ['feed'], queryFn });
  await refreshQueries(['feed']);
  expect(queryClient.getQueryData(['feed'])).toBe('new');
});

test('drops a query that cannot be refetched', async () => {
  queryClient.setQueryData(['feed'], 'restored');
  await refreshQueries(['feed']);
  expect(queryClient.getQueryData(['feed'])).toBeUndefined();
});

test('keeps the queries under other keys', async () => {
  queryClient.setQueryData(['inbox'], 'restored');
  await refreshQueries(['feed']);
  expect(queryClient.getQueryData(['inbox'])).toBe('restored');
});
