import {
  buildCheckIn,
  buildDay,
  buildHome,
  buildPact,
  buildPactDetail,
  buildPactRound,
  TODAY,
} from '@test/builders';

import { applyCheckInToDetail, applyCheckInToHome } from './applyCheckIn';
import { applyUndoToDetail, applyUndoToHome } from './applyUndo';

const VIEWER_ID = 'user-1';
const checkIn = buildCheckIn();
const streak = { count: 5, lastKeptDate: '2027-01-18' };

function buildKeptHome(pacts) {
  return applyCheckInToHome(buildHome({ pacts, streak }), checkIn, VIEWER_ID);
}

test.each(['user-1', 'user-2'])('an undo by %s restores the detail', (userId) => {
  const detail = buildPactDetail();
  const memberCheckIn = buildCheckIn({ userId });
  const keptDetail = applyCheckInToDetail(detail, memberCheckIn, VIEWER_ID);
  expect(applyUndoToDetail(keptDetail, memberCheckIn, VIEWER_ID)).toEqual(detail);
});

test('takes the session out of the workout week', () => {
  const week = {
    startDate: TODAY,
    endDate: TODAY,
    requiredCount: 1,
    sessionCount: 0,
    missCount: 0,
  };
  const home = buildKeptHome([buildPact({ round: buildPactRound({ weeks: [week] }) })]);
  expect(applyUndoToHome(home, checkIn, VIEWER_ID).pacts[0].round.weeks).toEqual([week]);
});

test('shortens the streak once, however often it is applied', () => {
  const home = applyUndoToHome(buildKeptHome([buildPact()]), checkIn, VIEWER_ID);
  expect(applyUndoToHome(home, checkIn, VIEWER_ID).streak.count).toBe(5);
});

test('keeps the streak when another pact keeps the date', () => {
  const days = [buildDay({ status: 'kept', checkIn: buildCheckIn({ id: 'other' }) })];
  const otherPact = buildPact({ id: 'pact-2', round: buildPactRound({ id: 'round-2', days }) });
  const home = buildKeptHome([buildPact(), otherPact]);
  expect(applyUndoToHome(home, checkIn, VIEWER_ID).streak.count).toBe(6);
});

test('a late undo leaves the redo in place', () => {
  const home = buildKeptHome([buildPact()]);
  expect(applyUndoToHome(home, buildCheckIn({ id: 'earlier' }), VIEWER_ID)).toEqual(home);
});

test('an undone check-in leaves an excused day off', () => {
  const days = [buildDay({ status: 'kept', offReason: 'excused', checkIn })];
  const home = buildHome({ pacts: [buildPact({ round: buildPactRound({ days }) })] });
  expect(applyUndoToHome(home, checkIn, VIEWER_ID).pacts[0].round.days[0].status).toBe('off');
});
