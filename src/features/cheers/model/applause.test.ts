import { buildCheer, buildPerson } from '@test/builders';

import { summarizeApplause } from './applause';

test('counts each person once and lists each seal once', () => {
  const cheers = [{ seal: '👏' }, { seal: '🔥' }, { seal: '👏', from: buildPerson() }];
  expect(summarizeApplause(cheers.map((cheer) => buildCheer({ ...cheer, text: '' }))).text).toBe(
    '👏🔥 2',
  );
});

test('does not count a cheer with words', () => {
  expect(summarizeApplause([buildCheer({ text: 'Well done' })]).applauders).toEqual([]);
});
