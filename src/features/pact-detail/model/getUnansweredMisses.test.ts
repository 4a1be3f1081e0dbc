import { buildCheer, buildFriend, buildPactDetail, buildPerson } from '@test/builders';
import { buildMiss } from '@test/outcomeBuilders';

import { getUnansweredMisses } from './getUnansweredMisses';

const latestMiss = buildMiss({ person: buildFriend() });
const earlierMiss = buildMiss({ person: buildFriend(), date: '2027-01-17' });
const filterMisses = (...recentMisses: (typeof latestMiss)[]) =>
  getUnansweredMisses(buildPactDetail({ recentMisses }), 'user-1');

test('lists only a friend’s latest miss', () => {
  expect(filterMisses(latestMiss, earlierMiss)).toEqual([latestMiss]);
});

test('omits the viewer’s own miss', () => {
  expect(filterMisses(buildMiss())).toEqual([]);
});

test('omits a friend once the viewer has written', () => {
  const messages = [buildCheer({ from: buildPerson() })];
  expect(filterMisses({ ...latestMiss, messages }, earlierMiss)).toEqual([]);
});
