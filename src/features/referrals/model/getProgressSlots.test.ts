import { buildFriend, NOW } from '@test/builders';
import { buildReferrals } from '@test/proBuilders';

import { getProgressSlots } from './getProgressSlots';

const countedFriend = { person: buildFriend(), joinedAt: NOW, hasCheckedIn: true };
const waitingFriend = { ...countedFriend, hasCheckedIn: false };

test('puts friends who count before those yet to check in', () => {
  const referrals = buildReferrals({ checkedInCount: 1, friends: [waitingFriend, countedFriend] });
  expect(getProgressSlots(referrals)).toEqual([countedFriend, waitingFriend, null]);
});

test('fills the slot of a counted friend who is not listed', () => {
  const [slot] = getProgressSlots(buildReferrals({ checkedInCount: 1 }));
  expect(slot).toEqual({ person: null, hasCheckedIn: true });
});

test('stops at the goal', () => {
  const referrals = buildReferrals({ friends: Array(5).fill(waitingFriend) });
  expect(getProgressSlots(referrals)).toHaveLength(3);
});
