import fc from 'fast-check';

import { buildFriend, buildPactSummary, TODAY } from '@test/builders';
import { buildPetChatState } from '@test/petBuilders';

import { chooseScript } from './chooseScript';
import { SCRIPT_IDS_BY_TOPIC } from './scripts';

const EVENT_TYPES = ['kept_day', 'miss', 'cheer', 'new_pact', 'recap'];

const buildEvent = (type, friend = null) => ({
  type,
  date: TODAY,
  pact: buildPactSummary(),
  friend,
});
const chooseTestScript = (overrides) =>
  chooseScript(buildPetChatState({ recentScriptIds: ['hello'], ...overrides }));

const dayArbitrary = fc.record({
  personality: fc.constantFrom('energetic', 'gentle', 'curious', 'disciplined'),
  streakCount: fc.constantFrom(0, 1, 3, 7, 8, 50),
  events: fc.subarray(EVENT_TYPES.map((type) => buildEvent(type))),
});

/** The script of each day, newest first. */
function chooseDailyScripts(days) {
  return days.reduce(
    (ids, day) => [
      chooseTestScript({ ...day, recentScriptIds: ids.slice(0, 30) }).scriptId,
      ...ids,
    ],
    [],
  );
}

test.each([
  ['changing days', fc.array(dayArbitrary, { minLength: 60, maxLength: 60 })],
  ['identical days', dayArbitrary.map((day) => Array(60).fill(day))],
])('no 14 consecutive chats repeat a script, with %s', (_name, daysArbitrary) => {
  fc.assert(
    fc.property(daysArbitrary, (days) => {
      const ids = chooseDailyScripts(days);
      const windows = ids.slice(13).map((_id, index) => new Set(ids.slice(index, index + 14)));
      expect(windows.filter(({ size }) => size < 14)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('the first chat is the introduction', () => {
  expect(chooseTestScript({ recentScriptIds: [], events: [buildEvent('miss')] }).scriptId).toBe(
    'hello',
  );
});

test('a miss comes before every other event', () => {
  const { scriptId } = chooseTestScript({
    events: EVENT_TYPES.map((type) => buildEvent(type)),
    streakCount: 7,
  });
  expect(SCRIPT_IDS_BY_TOPIC.miss).toContain(scriptId);
});

test('an event is not talked about twice', () => {
  const { scriptId } = chooseTestScript({
    events: [buildEvent('miss')],
    recentScriptIds: ['moon', 'miss-puddle'],
  });
  expect(SCRIPT_IDS_BY_TOPIC.miss).not.toContain(scriptId);
});

test('a cheer carries its friend', () => {
  const friend = buildFriend();
  expect(chooseTestScript({ events: [buildEvent('cheer', friend)] }).friendId).toBe(friend.id);
});

test.each([
  [7, 7],
  [100, 100],
  [8, undefined],
  [0, undefined],
])('a streak of %i gives the count %s', (streakCount, expectedCount) => {
  expect(chooseTestScript({ streakCount }).count).toBe(expectedCount);
});

test('small talk starts with the personality’s favourites', () => {
  const { scriptId } = chooseTestScript({ personality: 'curious', recentScriptIds: ['mood-jar'] });
  expect(SCRIPT_IDS_BY_TOPIC.curious).toContain(scriptId);
});
