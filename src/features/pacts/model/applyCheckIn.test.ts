import fc from 'fast-check';

import {
  buildCheckIn,
  buildDay,
  buildGridRow,
  buildHome,
  buildPact,
  buildPactDetail,
  buildPactRound,
  TODAY,
} from '@test/builders';

import { applyCheckInToDetail, applyCheckInToHome } from './applyCheckIn';

const VIEWER_ID = 'user-1';
const home = buildHome({ pacts: [buildPact()], streak: { count: 5, lastKeptDate: '2027-01-18' } });

test('the viewer’s check-in marks their day as kept', () => {
  const { pacts } = applyCheckInToHome(home, buildCheckIn(), VIEWER_ID);
  expect(pacts[0].round.days[0].status).toBe('kept');
});

test('a friend’s check-in leaves the viewer’s days alone', () => {
  const { pacts } = applyCheckInToHome(home, buildCheckIn({ userId: 'user-2' }), VIEWER_ID);
  expect(pacts[0].round).toEqual(home.pacts[0].round);
});

test('a friend’s check-in updates their grid row', () => {
  const checkIn = buildCheckIn({ userId: 'user-2' });
  const { grid } = applyCheckInToDetail(buildPactDetail(), checkIn, VIEWER_ID);
  expect(grid.map((row) => row.keptCount)).toEqual([0, 1]);
});

test('the first check-in of a date extends the streak', () => {
  expect(applyCheckInToHome(home, buildCheckIn(), VIEWER_ID).streak.count).toBe(6);
});

test('a miss on the same date keeps the streak from growing', () => {
  const round = buildPactRound({ id: 'round-2', days: [buildDay({ status: 'missed' })] });
  const homeWithMiss = buildHome({ pacts: [buildPact(), buildPact({ id: 'pact-2', round })] });
  expect(applyCheckInToHome(homeWithMiss, buildCheckIn(), VIEWER_ID).streak.count).toBe(0);
});

test('applying check-ins a second time changes nothing', () => {
  const week = {
    startDate: TODAY,
    endDate: '2027-01-21',
    requiredCount: 3,
    sessionCount: 0,
    missCount: 0,
  };
  const pact = buildPact({ round: buildPactRound({ weeks: [week] }) });
  const checkInArbitrary = fc
    .record({
      userId: fc.constantFrom('user-1', 'user-2'),
      date: fc.constantFrom(TODAY, '2027-01-20', '2027-01-21'),
    })
    .map(buildCheckIn);

  fc.assert(
    fc.property(fc.array(checkInArbitrary), (checkIns) => {
      const applyAllCheckIns = (data) =>
        checkIns.reduce(
          (result, checkIn) => ({
            home: applyCheckInToHome(result.home, checkIn, VIEWER_ID),
            detail: applyCheckInToDetail(result.detail, checkIn, VIEWER_ID),
          }),
          data,
        );
      const once = applyAllCheckIns({
        home: { ...home, pacts: [pact] },
        detail: buildPactDetail({ pact }),
      });
      expect(applyAllCheckIns(once)).toEqual(once);
    }),
    { seed: 1 },
  );
});

test('a late check-in of an earlier week moves one miss to the kept days', () => {
  const row = buildGridRow({ days: [], statuses: ['missed'], missCount: 1 });
  const { grid } = applyCheckInToDetail(
    buildPactDetail({ grid: [row] }),
    buildCheckIn(),
    VIEWER_ID,
  );
  expect(grid[0]).toMatchObject({ statuses: ['kept'], keptCount: 1, missCount: 0 });
});

test('a weigh-in extends the member’s trend', () => {
  const detail = buildPactDetail({ grid: [buildGridRow({ weightPctChanges: [null, null] })] });
  const { grid } = applyCheckInToDetail(detail, buildCheckIn({ weightPctChange: -1 }), VIEWER_ID);
  expect(grid[0].weightPctChanges).toEqual([-1, null]);
});
