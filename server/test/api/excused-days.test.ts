import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import {
  addMember,
  getGridRow,
  getOwnRound,
  getRecap,
  keepDays,
  listStatuses,
  sendCheckIn,
  startGroupPact,
  startPact,
  WORKOUT,
} from '../support/pacts.js';
import {
  listInboxItems,
  openChallenge,
  requestDayOff,
  sendDayOffVote,
  sendUndo,
  sendVote,
} from '../support/requests.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';

setUpServer();

const DATE = '2027-01-12';

async function excuseFriend(scenario: Awaited<ReturnType<typeof startPact>>, dates = [DATE]) {
  const request = await requestDayOff(scenario.friend, scenario.round, dates);
  await sendDayOffVote(scenario.owner, request, 'yes').expect(200);
  return scenario;
}

/** The friend missed the only day, and asks for it during the recap. */
async function requestDuringRecap() {
  const { owner, friend, round } = await startPact({ roundDays: 1 });
  await keepDays(owner, round, [11]);
  await settleAt(round.endsAt);
  setTime('2027-01-12T09:00:00Z');
  const request = await requestDayOff(friend, round, ['2027-01-11']);
  return { owner, round, request };
}

test('a date is excused only for the requester', async () => {
  const { owner, friend, pact } = await excuseFriend(await startPact());
  expect((await getOwnRound(friend, pact)).days[1]).toMatchObject({
    status: 'off',
    offReason: 'excused',
  });
  expect((await getOwnRound(owner, pact)).days[1].status).toBe('pending');
});

test('the requester is told the result', async () => {
  const { friend } = await excuseFriend(await startPact());
  expect(await listInboxItems(friend, 'day_off_resolved')).toMatchObject([{ isApproved: true }]);
});

test('excusing yesterday removes its miss and restores the streak', async () => {
  const scenario = await startPact();
  await keepDays(scenario.friend, scenario.round, [11, 13]);
  const { friend } = await excuseFriend(scenario);
  expect(await friend.get('/home')).toMatchObject({ streak: { count: 2 }, hasUnseenMiss: false });
});

test.each([
  [[], 'declined', 'pending'],
  [['yes', 'no'], 'declined', 'pending'],
  [['no'], 'declined', 'pending'],
  [['yes'], 'approved', 'off'],
] as const)(
  'with the votes %j, the request is %s and the day %s',
  async (choices, outcome, status) => {
    const { friend, others, pact, round } = await startGroupPact(2);
    const request = await requestDayOff(friend, round, [DATE]);
    for (const [index, choice] of choices.entries()) {
      await sendDayOffVote(others[index]!, request, choice).expect(200);
    }
    await settleAt(request.closesAt);
    expect((await friend.get(`/day-off-requests/${request.id}`)).outcome).toBe(outcome);
    expect((await listStatuses(friend, pact))[1]).toBe(status);
  },
);

test('a date that was kept during the vote stays kept', async () => {
  const { owner, friend, pact, round } = await startPact({ roundDays: 2 });
  const request = await requestDayOff(friend, round, ['2027-01-11', DATE]);
  await sendCheckIn(friend, round).expect(200);
  await sendDayOffVote(owner, request, 'yes').expect(200);
  expect(await listStatuses(friend, pact)).toEqual(['kept', 'off']);
});

test('an approved date whose check-in is rejected is off', async () => {
  const { owner, friend, pact, round } = await startPact({ roundDays: 1 });
  const request = await requestDayOff(friend, round, ['2027-01-11']);
  const { body: checkIn } = await sendCheckIn(friend, round).expect(200);
  await sendDayOffVote(owner, request, 'yes').expect(200);
  await sendVote(owner, await openChallenge(owner, checkIn), 'no').expect(200);
  expect(await listStatuses(friend, pact)).toEqual(['off']);
});

test('an approved date with a check-in has the offReason excused', async () => {
  const { owner, friend, pact, round } = await startPact();
  const request = await requestDayOff(friend, round, ['2027-01-11']);
  await sendCheckIn(friend, round).expect(200);
  await sendDayOffVote(owner, request, 'yes').expect(200);
  expect((await getOwnRound(friend, pact)).days[0].offReason).toBe('excused');
});

test.each([
  ['yes', 'off'],
  ['no', 'pending'],
] as const)('after the vote %s, an undo leaves the requested date %s', async (choice, status) => {
  const { owner, friend, pact, round } = await startPact({ roundDays: 1 });
  const request = await requestDayOff(friend, round, ['2027-01-11']);
  const { body: checkIn } = await sendCheckIn(friend, round).expect(200);
  await sendDayOffVote(owner, request, choice).expect(200);
  await sendUndo(friend, checkIn).expect(204);
  expect(await listStatuses(friend, pact)).toEqual([status]);
});

test('a check-in that was queued before the result still counts', async () => {
  const { friend, pact, round } = await excuseFriend(await startPact({ roundDays: 1 }), [
    '2027-01-11',
  ]);
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-11T04:00:00Z' }).expect(200);
  expect(await listStatuses(friend, pact)).toEqual(['kept']);
});

test('an excused date stays excused after leaving and rejoining', async () => {
  const { owner, friend, pact } = await excuseFriend(await startPact());
  await friend.post(`/pacts/${pact.id}/leave`);
  await addMember(owner, pact, friend);
  expect((await getOwnRound(friend, pact)).days[1].offReason).toBe('excused');
});

test('a date that was approved during an absence is excused after the rejoin', async () => {
  const { owner, friend, pact, round } = await startPact();
  const request = await requestDayOff(friend, round, [DATE]);
  await friend.post(`/pacts/${pact.id}/leave`);
  await sendDayOffVote(owner, request, 'yes').expect(200);
  await addMember(owner, pact, friend);
  expect((await getOwnRound(friend, pact)).days[1].offReason).toBe('excused');
});

test('an excused date takes no new check-in', async () => {
  const { friend, round } = await excuseFriend(await startPact());
  setTime(`${DATE}T12:00:00Z`);
  expectError(await sendCheckIn(friend, round), 422, 'check_in_not_due');
});

test("one excused date lowers a workout week's requirement", async () => {
  const { friend, pact } = await excuseFriend(await startPact({ habit: WORKOUT }));
  expect((await getOwnRound(friend, pact)).weeks).toMatchObject([{ requiredCount: 2 }]);
});

test('the calendar lists an excused date', async () => {
  const { friend } = await excuseFriend(await startPact());
  const { days } = await friend.get(`/calendar?from=${DATE}&to=${DATE}`);
  expect(days).toMatchObject([{ outcome: 'none', entries: [{ offReason: 'excused' }] }]);
});

test("a blocked member's grid row shows no excused date", async () => {
  const { owner, friend, pact } = await excuseFriend(await startPact());
  await friend.put(`/blocks/${owner.id}`);
  expect((await getGridRow(owner, pact, friend)).days[1].offReason).toBeNull();
});

test('an open request holds the round in voting', async () => {
  const { owner, round, request } = await requestDuringRecap();
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'voting', settlesAt: request.closesAt },
    dayOffRequests: [{ id: request.id }],
  });
});

test('an approval during the recap rescores the standings', async () => {
  const { owner, round, request } = await requestDuringRecap();
  await sendDayOffVote(owner, request, 'yes').expect(200);
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'recap' },
    outcome: 'nobody',
    revisedAt: '2027-01-12T09:00:00.000Z',
  });
});
