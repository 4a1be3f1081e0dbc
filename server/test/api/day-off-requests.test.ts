import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import { addMember, sendCheckIn, startGroupPact, startPact, WEEKDAYS } from '../support/pacts.js';
import {
  buildDayOffRequest,
  listInboxItems,
  openChallenge,
  requestDayOff,
  sendDayOffRequest,
  sendDayOffVote,
  sendVote,
} from '../support/requests.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser } from '../support/users.js';

setUpServer();

const DATE = '2027-01-12';

/** The friend has asked for DATE, and three members can vote. */
async function openRequest() {
  const scenario = await startGroupPact(2);
  return { ...scenario, request: await requestDayOff(scenario.friend, scenario.round, [DATE]) };
}

test('the dates are sorted, without duplicates', async () => {
  const { friend, round } = await startPact();
  const request = await requestDayOff(friend, round, ['2027-01-14', DATE, DATE]);
  expect(request).toMatchObject({ dates: [DATE, '2027-01-14'], outcome: 'open', canVote: false });
});

test.each(['/home', '/pacts/{pactId}'])(
  '%s lists a request apart from the challenges',
  async (path) => {
    const { owner, pact, request } = await openRequest();
    expect(await owner.get(path.replace('{pactId}', pact.id))).toMatchObject({
      dayOffRequests: [{ id: request.id, reason: 'I have the flu', canVote: true }],
      challenges: [],
    });
  },
);

test('a resend notifies the others once', async () => {
  const { owner, friend, round } = await startPact();
  const body = buildDayOffRequest(round, [DATE]);
  await Promise.all([1, 2].map(() => friend.post('/day-off-requests', body)));
  expect(await listInboxItems(owner, 'day_off_requested')).toMatchObject([
    { dayOffRequestId: body.id, dates: [DATE] },
  ]);
});

test('the tally arrives live', async () => {
  const { owner, friend, request } = await openRequest();
  const { waitForEvent } = await connectSocket(friend);
  await sendDayOffVote(owner, request, 'yes').expect(200);
  const tally = { yesCount: 1, noCount: 0, remainingCount: 2 };
  await waitForEvent('vote:update', { id: request.id, tally, isResolved: false });
});

test.each([
  ['yesterday', '2027-01-12', 'ok'],
  ['the day before yesterday', '2027-01-11', 'day_off_too_late'],
  ['an unscheduled date', '2027-01-16', 'day_off_not_due'],
  ['a date after the round', '2027-01-18', 'day_off_not_due'],
])('a request for %s (%s) gives %s', async (_description, date, expected) => {
  const { friend, round } = await startPact({ days: WEEKDAYS });
  setTime('2027-01-13T23:00:00Z');
  expect(await listOutcomes([sendDayOffRequest(friend, round, [date])])).toEqual([expected]);
});

test("yesterday is that of the member's zone", async () => {
  const friend = await createUser({ timeZone: 'Asia/Seoul' });
  const { round } = await startPact({}, { friend });
  setTime('2027-01-12T15:00:00Z');
  expectError(await sendDayOffRequest(friend, round, ['2027-01-11']), 422, 'day_off_too_late');
});

test('refuses a request without dates', async () => {
  const { friend, round } = await startPact();
  expectError(await sendDayOffRequest(friend, round, []), 400, 'invalid_request', 'dates');
});

test('refuses a blank reason', async () => {
  const { friend, round } = await startPact();
  const body = buildDayOffRequest(round, [DATE], ' ');
  expectError(
    await friend.send('post', '/day-off-requests', body),
    400,
    'invalid_request',
    'reason',
  );
});

test('refuses a date with a check-in', async () => {
  const { friend, round } = await startPact();
  await sendCheckIn(friend, round).expect(200);
  const response = await sendDayOffRequest(friend, round, ['2027-01-11', DATE]);
  expectError(response, 409, 'day_off_checked_in');
});

test('refuses an excused date', async () => {
  const { owner, friend, round } = await startPact();
  await sendDayOffVote(owner, await requestDayOff(friend, round, [DATE]), 'yes').expect(200);
  expectError(await sendDayOffRequest(friend, round, [DATE]), 422, 'day_off_not_due');
});

test('of two concurrent requests for a date, one opens', async () => {
  const { friend, round } = await startPact();
  const requests = [1, 2].map(() => sendDayOffRequest(friend, round, [DATE]));
  expect(await listOutcomes(requests)).toEqual(['day_off_pending', 'ok']);
});

test('refuses a member who joined after the round', async () => {
  const { owner, pact, round } = await startPact({ roundDays: 1 });
  await settleAt(round.endsAt);
  const user = await createUser();
  await addMember(owner, pact, user);
  expectError(await sendDayOffRequest(user, round, ['2027-01-11']), 422, 'day_off_not_due');
});

test("refuses the id of another member's request", async () => {
  const { owner, round, request } = await openRequest();
  const body = { ...buildDayOffRequest(round, [DATE]), id: request.id };
  expectError(await owner.send('post', '/day-off-requests', body), 409, 'id_conflict');
});

test('the requester cannot vote', async () => {
  const { friend, request } = await openRequest();
  expectError(await sendDayOffVote(friend, request, 'yes'), 422, 'vote_not_allowed');
});

test('a vote is final', async () => {
  const { owner, request } = await openRequest();
  await sendDayOffVote(owner, request, 'yes').expect(200);
  expectError(await sendDayOffVote(owner, request, 'no'), 409, 'already_voted');
});

test('refuses a vote at closesAt', async () => {
  const { owner, request } = await openRequest();
  setTime(request.closesAt);
  expectError(await sendDayOffVote(owner, request, 'yes'), 409, 'vote_closed');
});

test("neither kind of poll takes a vote through the other's route", async () => {
  const { owner, friend, round, request } = await openRequest();
  const challenge = await openChallenge(owner, (await sendCheckIn(friend, round)).body);
  await sendVote(owner, request, 'yes').expect(404);
  await sendDayOffVote(owner, challenge, 'yes').expect(404);
  expect(await owner.get('/home')).toMatchObject({
    challenges: [{ viewerVote: null }],
    dayOffRequests: [{ viewerVote: null }],
  });
});

test('a blocked member sees no request', async () => {
  const { owner, friend } = await openRequest();
  await friend.put(`/blocks/${owner.id}`);
  expect((await owner.get('/home')).dayOffRequests).toEqual([]);
  expect(await listInboxItems(owner, 'day_off_requested')).toEqual([]);
});

test('a blocked member cannot vote', async () => {
  const { owner, friend, request } = await openRequest();
  await friend.put(`/blocks/${owner.id}`);
  expectError(await sendDayOffVote(owner, request, 'no'), 404, 'not_found');
});

test('a request without an eligible voter is declined at once', async () => {
  const { owner, friend, round } = await startPact();
  await friend.put(`/blocks/${owner.id}`);
  expect((await requestDayOff(friend, round, [DATE])).outcome).toBe('declined');
});

test("in a punctuality pact, yesterday is that of the member's own zone", async () => {
  const { friend, round } = await startPact(
    { habit: { type: 'ontime', time: '09:00', placeName: 'Library', allowManualArrival: true } },
    { friend: await createUser({ timeZone: 'America/Los_Angeles' }) },
  );
  setTime('2027-01-12T20:00:00-08:00');
  expect((await sendDayOffRequest(friend, round, ['2027-01-11'])).status).toBe(200);
});
