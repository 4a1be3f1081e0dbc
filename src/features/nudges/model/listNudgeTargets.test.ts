import {
  buildDay,
  buildFriend,
  buildGridRow,
  buildPactDetail,
  buildPerson,
  NOW,
  TODAY,
} from '@test/builders';
import { buildNudge } from '@test/outcomeBuilders';

import type { Schemas } from '@/shared/api/types';

import { listNudgeTargets } from './listNudgeTargets';

type Row = Partial<Schemas['GridRow']>;

function listTargets(row: Row, sentNudges: Schemas['Nudge'][] = []) {
  const grid = [buildGridRow({ person: buildFriend(), ...row })];
  return listNudgeTargets(buildPactDetail({ grid, sentNudges }), 'user-1', new Date(NOW));
}

const metWeek = {
  startDate: TODAY,
  endDate: TODAY,
  requiredCount: 1,
  sessionCount: 1,
  missCount: 0,
};

test('lists a friend whose window is open', () => {
  expect(listTargets({})).toMatchObject([{ date: TODAY, isNudged: false }]);
});

test.each<[string, Row]>([
  ['the viewer', { person: buildPerson() }],
  ['a member who left', { hasLeft: true }],
  ['a kept day', { days: [buildDay({ status: 'kept' })] }],
  ['a hidden day', { days: [buildDay({ status: 'hidden' })] }],
  ['an excused day', { days: [buildDay({ status: 'off', offReason: 'excused' })] }],
  ['a window that has not opened', { days: [buildDay({ opensAt: `${TODAY}T18:00:00.000Z` })] }],
  ['a week whose target is met', { weeks: [metWeek] }],
])('omits %s', (_name, row) => {
  expect(listTargets(row)).toEqual([]);
});

test.each([
  [TODAY, true],
  ['2027-01-18', false],
])('a nudge dated %s sets isNudged to %s', (date, isNudged) => {
  expect(listTargets({}, [buildNudge({ date })])).toMatchObject([{ isNudged }]);
});
