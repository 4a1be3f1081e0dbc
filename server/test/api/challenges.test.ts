import { expect, test } from 'vitest';
import { expectError, listOutcomes } from '../support/client.js';
import { addMember, getGridRow, sendCheckIn, startGroupPact, startPact } from '../support/pacts.js';
import {
  buildChallenge,
  listInboxItems,
  openChallenge,
  rejectCheckIn,
  sendChallenge,
  sendVote,
} from '../support/requests.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser, type TestUser } from '../support/users.js';

setUpServer();

/** Five members. The check-in is the friend's. */
async function startPactWithCheckIn() {
  const scenario = await startGroupPact(3);
  const { body: checkIn } = await sendCheckIn(scenario.friend, scenario.round);
  return { ...scenario, checkIn };
}

async function startChallenge() {
  const scenario = await startPactWithCheckIn();
  return { ...scenario, challenge: await openChallenge(scenario.owner, scenario.checkIn) };
}

async function castVotes(voters: TestUser[], challenge: { id: string }, choice: 'yes' | 'no') {
  for (const voter of voters) await sendVote(voter, challenge, choice).expect(200);
}

const getChallenge = (user: TestUser, { id }: { id: string }) => user.get(`/challenges/${id}`);

test('opening casts no vote, and starts 24 hours', async () => {
  expect((await startChallenge()).challenge).toMatchObject({
    outcome: 'open',
    closesAt: '2027-01-12T05:00:00.000Z',
    tally: { yesCount: 0, noCount: 0, remainingCount: 4 },
    viewerVote: null,
    canVote: true,
  });
});

test('a challenged check-in still counts', async () => {
  const { owner, friend, pact } = await startChallenge();
  expect(await getGridRow(owner, pact, friend)).toMatchObject({ keptCount: 1, missCount: 0 });
});

test('three Invalid votes of four make the check-in a miss', async () => {
  const { owner, friend, others, pact, challenge } = await startChallenge();
  await castVotes(others, challenge, 'no');
  expect((await getChallenge(owner, challenge)).outcome).toBe('rejected');
  expect(await getGridRow(owner, pact, friend)).toMatchObject({ keptCount: 0, missCount: 1 });
});

test('a rejected date cannot be checked in again', async () => {
  const { friend, others, round, challenge } = await startChallenge();
  await castVotes(others, challenge, 'no');
  expectError(await sendCheckIn(friend, round), 409, 'already_checked_in');
});

test('two Valid votes of four uphold the check-in early', async () => {
  const { owner, others, challenge } = await startChallenge();
  await castVotes(others.slice(0, 2), challenge, 'yes');
  const expected = { outcome: 'upheld', canVote: false, checkIn: { status: 'valid' } };
  expect(await getChallenge(owner, challenge)).toMatchObject(expected);
});

test.each([
  [0, 0, 'upheld'],
  [1, 1, 'upheld'],
  [0, 1, 'rejected'],
])('at closesAt, %i Valid and %i Invalid give %s', async (yesCount, noCount, outcome) => {
  const { owner, others, challenge } = await startChallenge();
  await castVotes(others.slice(0, yesCount), challenge, 'yes');
  await castVotes(others.slice(yesCount, yesCount + noCount), challenge, 'no');
  await settleAt(challenge.closesAt);
  expect((await getChallenge(owner, challenge)).outcome).toBe(outcome);
});

test('the job resolves a vote that a departure has decided', async () => {
  const { owner, others, pact, challenge } = await startChallenge();
  await castVotes(others.slice(0, 2), challenge, 'no');
  await others[2].post(`/pacts/${pact.id}/leave`);
  await settleAt('2027-01-11T05:01:00Z');
  expect((await getChallenge(owner, challenge)).outcome).toBe('rejected');
});

test('concurrent votes give one result', async () => {
  const { owner, friend, others, challenge } = await startChallenge();
  const outcomes = await listOutcomes(
    [owner, ...others].map((user) => sendVote(user, challenge, 'no')),
  );
  expect(outcomes).toEqual(['ok', 'ok', 'ok', 'vote_closed']);
  expect(await listInboxItems(friend, 'vote_resolved')).toMatchObject([{ outcome: 'rejected' }]);
});

test("one member's concurrent opposite votes count once", async () => {
  const { owner, challenge } = await startChallenge();
  const votes = [sendVote(owner, challenge, 'yes'), sendVote(owner, challenge, 'no')];
  expect(await listOutcomes(votes)).toEqual(['already_voted', 'ok']);
});

test('a resent vote changes nothing', async () => {
  const { owner, challenge } = await startChallenge();
  await castVotes([owner, owner], challenge, 'no');
  expect(await getChallenge(owner, challenge)).toMatchObject({
    viewerVote: 'no',
    tally: { noCount: 1 },
  });
});

test('members receive the tally live', async () => {
  const { owner, friend, challenge } = await startChallenge();
  const socket = await connectSocket(friend);
  await castVotes([owner], challenge, 'no');
  const tally = { yesCount: 0, noCount: 1, remainingCount: 3 };
  await socket.waitForEvent('vote:update', { id: challenge.id, tally, isResolved: false });
});

test('Home and the pact list an open challenge', async () => {
  const { owner, pact, challenge } = await startChallenge();
  expect((await owner.get('/home')).challenges).toEqual([challenge]);
  expect((await owner.get(`/pacts/${pact.id}`)).challenges).toEqual([challenge]);
});

test('the feed says until when a check-in can be challenged', async () => {
  const { owner, pact } = await startPactWithCheckIn();
  const expected = { challenge: null, challengeableUntil: '2027-01-12T05:00:00.000Z' };
  expect((await owner.get(`/pacts/${pact.id}/feed`)).items).toMatchObject([expected]);
});

test("the feed carries a check-in's challenge", async () => {
  const { owner, pact, challenge } = await startChallenge();
  const expected = { challenge: { id: challenge.id, outcome: 'open' }, challengeableUntil: null };
  expect((await owner.get(`/pacts/${pact.id}/feed`)).items).toMatchObject([expected]);
});

test('a resent challenge notifies once', async () => {
  const { owner, friend, checkIn } = await startPactWithCheckIn();
  const request = buildChallenge(checkIn);
  await owner.post('/challenges', request);
  await owner.post('/challenges', request);
  expect(await listInboxItems(friend, 'vote_opened')).toMatchObject([{ challengeId: request.id }]);
});

test('concurrent challenges of one check-in open one', async () => {
  const { owner, others, checkIn } = await startPactWithCheckIn();
  const requests = [sendChallenge(owner, checkIn), sendChallenge(others[0], checkIn)];
  expect(await listOutcomes(requests)).toEqual(['already_challenged', 'ok']);
});

test("refuses a challenge of one's own check-in", async () => {
  const { friend, checkIn } = await startPactWithCheckIn();
  expectError(await sendChallenge(friend, checkIn), 422, 'challenge_not_allowed');
});

test.each([
  ['2027-01-14T08:00:00Z', 'ok'],
  ['2027-01-14T08:00:01Z', 'challenge_too_late'],
])('the 24 hours run from receipt: a challenge at %s gives %s', async (instant, outcome) => {
  const { owner, friend, round } = await startPact();
  setTime('2027-01-13T08:00:00Z');
  const { body: checkIn } = await sendCheckIn(friend, round, {
    checkedInAt: '2027-01-11T12:00:00Z',
  });
  setTime(instant);
  expect(await listOutcomes([sendChallenge(owner, checkIn)])).toEqual([outcome]);
});

test("a former member's backdated check-in can be voted into a miss", async () => {
  const { owner, friend, pact, round } = await startPact();
  setTime('2027-01-12T12:00:00Z');
  await friend.post(`/pacts/${pact.id}/leave`);
  const { body: checkIn } = await sendCheckIn(friend, round, {
    checkedInAt: '2027-01-11T20:00:00Z',
  }).expect(200);
  await rejectCheckIn(owner, checkIn);
  expect(await getGridRow(owner, pact, friend)).toMatchObject({ keptCount: 0, missCount: 1 });
});

test('the challenged member cannot vote', async () => {
  const { friend, challenge } = await startChallenge();
  expectError(await sendVote(friend, challenge, 'yes'), 422, 'vote_not_allowed');
});

test('a member approved after the opening cannot vote', async () => {
  const { owner, pact, challenge } = await startChallenge();
  const newcomer = await createUser();
  setTime('2027-01-11T06:00:00Z');
  await addMember(owner, pact, newcomer);
  expectError(await sendVote(newcomer, challenge, 'no'), 422, 'vote_not_allowed');
});

test('refuses a vote at closesAt, before the job has run', async () => {
  const { owner, challenge } = await startChallenge();
  setTime(challenge.closesAt);
  expectError(await sendVote(owner, challenge, 'no'), 409, 'vote_closed');
});
