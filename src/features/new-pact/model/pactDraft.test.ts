import fc from 'fast-check';

import { buildDraft, extractTerms } from './pactDraft';

test('combines answers about different fields of the habit', () => {
  const answers = [{ habit: { time: '08:30' } }, { habit: { placeName: 'Campus' } }];
  expect(buildDraft('ontime', answers).habit).toMatchObject({ time: '08:30', placeName: 'Campus' });
});

test('keeps the weekly target within the number of days', () => {
  const dayLists = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  fc.assert(
    fc.property(dayLists, fc.integer({ min: 1, max: 7 }), (days, weeklyTarget) => {
      const { habit } = buildDraft('workout', [{ days }, { habit: { weeklyTarget } }]);
      expect(habit).toMatchObject({ weeklyTarget: Math.min(weeklyTarget, days.length) });
    }),
    { seed: 1 },
  );
});

test('leaves the pin out of the terms', () => {
  const draft = buildDraft('ontime', [{ placePin: { latitude: 37.5665, longitude: 126.978 } }]);
  expect(JSON.stringify(extractTerms(draft))).not.toContain('37.5665');
});
