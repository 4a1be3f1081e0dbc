import { buildFriend, buildPerson, NOW } from '@test/builders';
import { buildMealSlot } from '@test/outcomeBuilders';

import { applyPick, findLeadingSlot, getSuggestedTime } from './mealSlots';

const now = new Date(NOW);
const viewer = buildPerson();
const slots = [buildMealSlot({ pickCount: 1, pickedBy: [buildFriend()] })];
const pick = { slotId: 'slot-1', isPicked: true };

test('counts a repeated pick once', () => {
  expect(applyPick(applyPick(slots, pick, viewer), pick, viewer)).toMatchObject([
    { isPicked: true, pickCount: 2, pickedBy: [buildFriend(), viewer] },
  ]);
});

test('restores the slot when a pick is withdrawn', () => {
  expect(applyPick(applyPick(slots, pick, viewer), { ...pick, isPicked: false }, viewer)).toEqual(
    slots,
  );
});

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
