import { buildFriend, buildPerson } from '@test/builders';
import { buildMealSlot } from '@test/outcomeBuilders';

import type { MealChange } from '../api/mealsApi';
import { applyMealChange } from './applyMealChange';

const viewer = buildPerson();
const slots = [buildMealSlot({ isConfirmed: true, pickCount: 1, pickedBy: [buildFriend()] })];
const pick = { kind: 'pick', slotId: 'slot-1' } as const;
const proposal = {
  kind: 'propose',
  slotId: 'slot-2',
  startsAt: '2027-01-22T19:00:00.000Z',
} as const;

function applyChanges(...changes: MealChange[]) {
  return changes.reduce((result, change) => applyMealChange(result, change, viewer), slots);
}

test('counts a repeated pick once', () => {
  expect(applyChanges(pick, pick)).toMatchObject([
    { isPicked: true, pickCount: 2, pickedBy: [buildFriend(), viewer] },
  ]);
});

test('restores the slot when a pick is withdrawn', () => {
  expect(applyChanges(pick, { ...pick, kind: 'unpick' })).toEqual(slots);
});

test('inserts a proposed slot in time order', () => {
  expect(applyChanges(proposal).map(({ id }) => id)).toEqual(['slot-2', 'slot-1']);
});

test('adds a repeated proposal once', () => {
  expect(applyChanges(proposal, proposal)).toHaveLength(2);
});

test('moves the confirmation to another slot', () => {
  expect(applyChanges(proposal, { kind: 'confirm', slotId: 'slot-2' })).toMatchObject([
    { id: 'slot-2', isConfirmed: true },
    { id: 'slot-1', isConfirmed: false },
  ]);
});
