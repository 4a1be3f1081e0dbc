import { buildFriend, NOW } from '@test/builders';
import { buildMealSlot } from '@test/outcomeBuilders';

import { findLeadingSlot, getSuggestedTime } from './mealSlots';

const now = new Date(NOW);
const slots = [buildMealSlot({ pickCount: 1, pickedBy: [buildFriend()] })];

test('leads with the future slot that has the most picks', () => {
  const candidates = [
    buildMealSlot({ id: 'past', startsAt: NOW, pickCount: 5 }),
    buildMealSlot({ id: 'fewer', pickCount: 1 }),
    buildMealSlot({ id: 'most', pickCount: 2 }),
  ];
  expect(findLeadingSlot(candidates, now)?.id).toBe('most');
});

test('has no leading slot without picks', () => {
  expect(findLeadingSlot([buildMealSlot()], now)).toBeUndefined();
});

test('suggests tomorrow evening as the first time', () => {
  expect(getSuggestedTime([], now).toISOString()).toBe('2027-01-20T19:00:00.000Z');
});

test('suggests the day after the last slot', () => {
  expect(getSuggestedTime(slots, now).toISOString()).toBe('2027-01-24T19:00:00.000Z');
});
