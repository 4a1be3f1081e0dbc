import { buildDay, buildGridRow, buildPact, NOW } from '@test/builders';

import { explainMisses } from './explainMisses';

function explainRow(overrides: Parameters<typeof buildGridRow>[0]) {
  return explainMisses({
    pact: buildPact(),
    row: buildGridRow(overrides),
    now: new Date(NOW),
    deviceTimeZone: 'UTC',
  });
}

test('lists only the missed days', () => {
  const days = [buildDay({ date: '2027-01-18', status: 'missed' }), buildDay({ status: 'kept' })];
  expect(explainRow({ days })).toEqual([
    { title: 'Monday 18 January', reason: expect.stringContaining('No check-in came') },
  ]);
});

test('lists a workout week that fell short', () => {
  const week = {
    startDate: '2027-01-11',
    endDate: '2027-01-17',
    requiredCount: 3,
    sessionCount: 1,
    missCount: 2,
  };
  expect(explainRow({ weeks: [week] })[0]?.reason).toContain('1 of the 3 workouts');
});
