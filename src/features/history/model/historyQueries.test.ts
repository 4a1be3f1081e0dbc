import { queryClient } from '@/shared/api/queryClient';
import { apiMock } from '@test/apiMock';
import { buildCheer } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';

import { getMonthQuery, refreshHistory, REPORTS_KEY } from './historyQueries';

const { queryKey: MONTH_KEY } = getMonthQuery('2027-01');
const PLAIN_DAYS = [buildCalendarDay()];
const CHEERED_DAYS = [
  buildCalendarDay({ entries: [buildCalendarEntry({ cheers: [buildCheer()] })] }),
];

afterEach(() => queryClient.clear());

// Like a query that was restored from disk, one made by `setQueryData` has no `queryFn`.
describe('refreshHistory', () => {
  test('refetches a restored month that has a cheer', async () => {
    queryClient.setQueryData(MONTH_KEY, CHEERED_DAYS);
    apiMock.onGet('/calendar').reply(200, { days: PLAIN_DAYS });
    await refreshHistory();
    expect(queryClient.getQueryData(MONTH_KEY)).toEqual(PLAIN_DAYS);
  });

  test('keeps a restored month whose refetch fails', async () => {
    queryClient.setQueryData(MONTH_KEY, CHEERED_DAYS);
    apiMock.onGet('/calendar').reply(400, { code: 'invalid_request', message: 'Refused.' });
    await refreshHistory();
    expect(queryClient.getQueryData(MONTH_KEY)).toEqual(CHEERED_DAYS);
  });

  test('keeps a restored month without cheers, and sends no request', async () => {
    queryClient.setQueryData(MONTH_KEY, PLAIN_DAYS);
    await refreshHistory();
    expect(queryClient.getQueryData(MONTH_KEY)).toEqual(PLAIN_DAYS);
    expect(apiMock.history.get).toEqual([]);
  });

  test('drops a restored report, which names supporters', async () => {
    queryClient.setQueryData(REPORTS_KEY, { supporters: [] });
    await refreshHistory();
    expect(queryClient.getQueryData(REPORTS_KEY)).toBeUndefined();
  });
});
