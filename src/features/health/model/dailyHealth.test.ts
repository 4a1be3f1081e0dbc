import { TODAY } from '@test/builders';
import { buildInterval, createFakeHealth } from '@test/fakeHealth';

import { readDailyHealth } from './dailyHealth';

const YESTERDAY = '2027-01-18';

test('a night belongs to the date on which it ended', async () => {
  const sleep = [buildInterval('23:00', '23:50', YESTERDAY), buildInterval('00:00', '06:00')];
  expect(await readDailyHealth(createFakeHealth({ sleep }), TODAY, TODAY)).toEqual({
    [TODAY]: { stepCount: null, sleepMinutes: 410 },
  });
});

test('a date without samples has null values', async () => {
  const steps = [{ ...buildInterval('08:00', '09:00'), count: 900, sourceId: 'phone' }];
  expect(await readDailyHealth(createFakeHealth({ steps }), YESTERDAY, TODAY)).toEqual({
    [YESTERDAY]: { stepCount: null, sleepMinutes: null },
    [TODAY]: { stepCount: 900, sleepMinutes: null },
  });
});
