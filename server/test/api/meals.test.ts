import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import { getRecap, startPact } from '../support/pacts.js';
import { buildSlot, listInboxItems } from '../support/requests.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';

setUpServer();

/** The round is in its recap, with two proposed slots. */
async function startRecap() {
  const scenario = await startPact({ roundDays: 1 });
  const { owner, round } = scenario;
  await settleAt(round.endsAt);
  const sendSlot = (slot: object) => owner.send('post', `/rounds/${round.id}/meal-slots`, slot);
  const [first, second] = [buildSlot('2027-02-01T19:00:00Z'), buildSlot('2027-02-02T19:00:00Z')];
  await sendSlot(second).expect(200);
  await sendSlot(first).expect(200);
  return { ...scenario, first, second, sendSlot };
}

test('the recap lists the slots, earliest first', async () => {
  const { friend, round, first, second } = await startRecap();
  const { meal } = await getRecap(friend, round);
  expect(meal.slots).toMatchObject([{ id: first.id }, { id: second.id }]);
});

test('a member can pick several slots', async () => {
  const { friend, first, second } = await startRecap();
  await friend.put(`/meal-slots/${first.id}/pick`);
  const { slots } = await friend.put(`/meal-slots/${second.id}/pick`);
  const picked = { isPicked: true, pickCount: 1, pickedBy: [{ id: friend.id }] };
  expect(slots).toMatchObject([picked, picked]);
});

test("taking back a pick leaves the others' picks", async () => {
  const { owner, friend, first } = await startRecap();
  await Promise.all([owner, friend].map((user) => user.put(`/meal-slots/${first.id}/pick`)));
  const { slots } = await friend.delete(`/meal-slots/${first.id}/pick`);
  expect(slots[0]).toMatchObject({ isPicked: false, pickedBy: [{ id: owner.id }] });
});

test('a confirmation replaces the earlier one', async () => {
  const { owner, first, second } = await startRecap();
  await owner.post(`/meal-slots/${first.id}/confirm`);
  const { slots } = await owner.post(`/meal-slots/${second.id}/confirm`);
  expect(slots).toMatchObject([{ isConfirmed: false }, { isConfirmed: true }]);
});

test('the confirmed slot can be removed', async () => {
  const { owner, first, second } = await startRecap();
  await owner.post(`/meal-slots/${first.id}/confirm`);
  const { slots } = await owner.delete(`/meal-slots/${first.id}`);
  expect(slots).toMatchObject([{ id: second.id, isConfirmed: false }]);
});

test('a time can be confirmed after the round has closed', async () => {
  const { owner, round, first } = await startRecap();
  await settleAt('2027-01-20T00:00:00Z');
  await owner.post(`/meal-slots/${first.id}/confirm`);
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'closed' },
    meal: { slots: [{ isConfirmed: true }, {}] },
  });
});

test('members receive a pick live', async () => {
  const { owner, friend, round, first } = await startRecap();
  const socket = await connectSocket(owner);
  await friend.put(`/meal-slots/${first.id}/pick`);
  await socket.waitForEvent('meal:update', { roundId: round.id });
});

test('slots proposed together make one inbox item', async () => {
  expect(await listInboxItems((await startRecap()).friend, 'meal_proposed')).toHaveLength(1);
});

test('a resent confirmation makes one inbox item, with the time', async () => {
  const { owner, friend, first } = await startRecap();
  await owner.post(`/meal-slots/${first.id}/confirm`);
  await owner.post(`/meal-slots/${first.id}/confirm`);
  const items = await listInboxItems(friend, 'meal_confirmed');
  expect(items).toMatchObject([{ mealTime: '2027-02-01T19:00:00.000Z' }]);
});

test('a resent slot adds nothing', async () => {
  const { first, sendSlot } = await startRecap();
  expect((await sendSlot(first)).body.slots).toHaveLength(2);
});

test('concurrent proposals stop at five slots', async () => {
  const { sendSlot } = await startRecap();
  const requests = [3, 4, 5, 6].map((day) => sendSlot(buildSlot(`2027-02-0${day}T19:00:00Z`)));
  expect(await listOutcomes(requests)).toEqual(['meal_slots_full', 'ok', 'ok', 'ok']);
});

test('refuses the same instant twice', async () => {
  const { sendSlot } = await startRecap();
  expectError(await sendSlot(buildSlot('2027-02-02T04:00:00+09:00')), 409, 'meal_slot_exists');
});

test('a past time cannot be proposed, picked or confirmed', async () => {
  const { owner, first, sendSlot } = await startRecap();
  setTime(first.startsAt);
  const outcomes = await listOutcomes([
    sendSlot(buildSlot('2027-01-30T19:00:00Z')),
    owner.send('put', `/meal-slots/${first.id}/pick`),
    owner.send('post', `/meal-slots/${first.id}/confirm`),
  ]);
  expect(outcomes).toEqual(Array(3).fill('meal_slot_in_past'));
});

test('refuses a slot while the round is running', async () => {
  const { owner, round } = await startPact();
  const response = await owner.send('post', `/rounds/${round.id}/meal-slots`, buildSlot());
  expectError(response, 409, 'round_not_ended');
});

test('refuses a slot that is over a year away', async () => {
  const { sendSlot } = await startRecap();
  const response = await sendSlot(buildSlot('2028-01-12T00:00:01Z'));
  expectError(response, 422, 'meal_slot_too_far', 'startsAt');
});
