import { buildPetSummary, NOW, TODAY } from '@test/builders';

import { getRunningAdventure, isGiftWaiting, isPostcardWaiting } from './petSummary';

const now = new Date(NOW);

test.each([
  [null, true],
  ['2027-01-18', true],
  [TODAY, false],
  ['2027-01-20', false],
])('with lastGiftDate %s, isGiftWaiting is %s', (lastGiftDate, expected) => {
  expect(isGiftWaiting(buildPetSummary({ lastGiftDate }), now)).toBe(expected);
});

test('an adventure has ended at returnsAt', () => {
  const summary = buildPetSummary({ adventure: { destination: 'beach', returnsAt: NOW } });
  expect(getRunningAdventure(summary, now)).toBeNull();
});

test('a postcard does not wait before it arrives', () => {
  const summary = buildPetSummary({ unseenPostcardAt: `${TODAY}T12:00:01.000Z` });
  expect(isPostcardWaiting(summary, now)).toBe(false);
});
