import { buildPactSummary } from '@test/builders';
import { buildPetChat } from '@test/petBuilders';

import { buildConversation } from './buildConversation';
import { SCRIPT_IDS_BY_TOPIC } from './scripts';

const SCRIPT_IDS = Object.values(SCRIPT_IDS_BY_TOPIC).flat();

const buildTestConversation = (overrides, mood = null) =>
  buildConversation(buildPetChat(overrides), { name: 'Mina', pet: 'Mochi' }, mood);
const getText = (overrides) =>
  buildTestConversation(overrides)
    .messages.map(({ text }) => text)
    .join('\n');

test('every script ends within three replies', () => {
  const isOpen = (scriptId) =>
    buildTestConversation({ scriptId, replyIndexes: [1, 1, 1] }).openTurn !== null;
  expect(SCRIPT_IDS.filter(isOpen)).toEqual([]);
});

test('every script opens differently for each personality', () => {
  const openings = SCRIPT_IDS.flatMap((scriptId) =>
    ['energetic', 'gentle', 'curious', 'disciplined'].map(
      (personality) => buildTestConversation({ scriptId, personality }).messages[0].text,
    ),
  );
  expect(new Set(openings).size).toBe(SCRIPT_IDS.length * 4);
});

test.each([0, 1])(
  'no placeholder remains without a friend or a pact, on reply %i',
  (replyIndex) => {
    const replyIndexes = Array(3).fill(replyIndex);
    const texts = SCRIPT_IDS.map((scriptId) => getText({ scriptId, replyIndexes, count: 7 }));
    expect(texts.filter((text) => text.includes('{{'))).toEqual([]);
  },
);

test('stops at the first unanswered turn', () => {
  expect(buildTestConversation({ replyIndexes: [0] }).openTurn.choices[0].reply).toBe(
    'A cheerleader',
  );
});

test('the mood does not change the next turn', () => {
  const chat = { scriptId: 'mood-weather', replyIndexes: [0] };
  expect(buildTestConversation(chat, 1).openTurn).toEqual(buildTestConversation(chat, 5).openTurn);
});

test('shows a pact title as typed', () => {
  const title = '<b>"Run"</b> & $t(common.you)';
  expect(getText({ scriptId: 'kept-seal', pact: buildPactSummary({ title }) })).toContain(title);
});

test('a script of a later release asks for an update', () => {
  expect(getText({ scriptId: 'unreleased' })).toContain('Update the app');
});
