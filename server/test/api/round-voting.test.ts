import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { getRecap, sendCheckIn, sendRoundStart, startPact } from '../support/pacts.js';
import { listInboxItems, openChallenge, sendChallenge, sendVote } from '../support/requests.js';
import { setTime, settleAt, setUpServer } from '../support/server.js';

setUpServer();

/** Both have kept the only day of a round that ends at midnight on 12 January. */
async function startRoundWithCheckIns() {
  const scenario = await startPact({ roundDays: 1 });
  const { owner, friend, round } = scenario;
  setTime('2027-01-11T20:00:00Z');
  await sendCheckIn(owner, round).expect(200);
  const { body: checkIn } = await sendCheckIn(friend, round);
  return { ...scenario, checkIn };
}

async function endWithChallenge() {
  const scenario = await startRoundWithCheckIns();
  const challenge = await openChallenge(scenario.owner, scenario.checkIn);
  await settleAt(scenario.round.endsAt);
  return { ...scenario, challenge };
}

async function challengeDuringRecap() {
  const scenario = await startRoundWithCheckIns();
  await settleAt(scenario.round.endsAt);
  setTime('2027-01-12T10:00:00Z');
  return { ...scenario, challenge: await openChallenge(scenario.owner, scenario.checkIn) };
}

test('a round that ends with an open challenge is in voting for 24 hours', async () => {
  const { owner, round, challenge } = await endWithChallenge();
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'voting', settlesAt: '2027-01-13T00:00:00.000Z' },
    challenges: [{ id: challenge.id }],
  });
});

test('an early result does not shorten the 24 hours of voting', async () => {
  const { owner, round, challenge } = await endWithChallenge();
  await sendVote(owner, challenge, 'no').expect(200);
  await settleAt('2027-01-12T23:59:59Z');
  expect((await getRecap(owner, round)).round.state).toBe('voting');
});

test('the recap after the voting counts the result, and is not a revision', async () => {
  const { owner, round, challenge } = await endWithChallenge();
  await sendVote(owner, challenge, 'no').expect(200);
  await settleAt('2027-01-13T00:00:00Z');
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'recap', settlesAt: '2027-01-16T00:00:00.000Z' },
    outcome: 'treaters',
    revisedAt: null,
  });
});

test('a later challenge extends the voting', async () => {
  const { owner, friend, pact, round } = await endWithChallenge();
  setTime('2027-01-12T10:00:00Z');
  const { items } = await friend.get(`/pacts/${pact.id}/feed`);
  const ownerItem = items.find((item: { person: { id: string } }) => item.person.id === owner.id);
  const { closesAt } = await openChallenge(friend, ownerItem.checkIn);
  await settleAt('2027-01-13T00:00:00Z');
  expect((await getRecap(owner, round)).round).toMatchObject({
    state: 'voting',
    settlesAt: closesAt,
  });
});

test('a challenge that resolved before the end causes no voting', async () => {
  const { owner, round, checkIn } = await startRoundWithCheckIns();
  await sendVote(owner, await openChallenge(owner, checkIn), 'yes').expect(200);
  await settleAt(round.endsAt);
  expect((await getRecap(owner, round)).round.state).toBe('recap');
});

test('a job that first runs after the challenge has expired still holds the round', async () => {
  const { owner, round, checkIn } = await startRoundWithCheckIns();
  await openChallenge(owner, checkIn);
  await settleAt('2027-01-12T22:00:00Z');
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'voting' },
    challenges: [],
  });
});

test('a challenge during the recap returns the round to voting', async () => {
  const { owner, round, challenge } = await challengeDuringRecap();
  expect((await getRecap(owner, round)).round).toMatchObject({
    state: 'voting',
    settlesAt: challenge.closesAt,
  });
});

test('a rejection during the recap restores it at once, as revised', async () => {
  const { owner, round, challenge } = await challengeDuringRecap();
  await sendVote(owner, challenge, 'no').expect(200);
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'recap', settlesAt: '2027-01-15T10:00:00.000Z' },
    outcome: 'treaters',
    revisedAt: '2027-01-12T10:00:00.000Z',
  });
});

test('a recap that a vote revises is announced as revised', async () => {
  const { owner, friend, challenge } = await challengeDuringRecap();
  await sendVote(owner, challenge, 'no').expect(200);
  expect(await listInboxItems(friend, 'recap_revised')).toHaveLength(1);
});

test('a recap that a vote leaves unchanged is announced once', async () => {
  const { owner, friend, challenge } = await challengeDuringRecap();
  await sendVote(owner, challenge, 'yes').expect(200);
  expect(await listInboxItems(friend, 'recap_ready')).toHaveLength(1);
  expect(await listInboxItems(friend, 'recap_revised')).toEqual([]);
});

test('a late sync counts while the recap is back in voting', async () => {
  const { owner, friend, round } = await startPact({ roundDays: 1 });
  setTime('2027-01-11T20:00:00Z');
  const { body: checkIn } = await sendCheckIn(owner, round).expect(200);
  await settleAt(round.endsAt);
  await openChallenge(friend, checkIn);
  await sendCheckIn(friend, round, { checkedInAt: '2027-01-11T21:00:00Z' }).expect(200);
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'voting' },
    outcome: 'nobody',
  });
});

test('the next round can start during voting', async () => {
  const { owner, pact } = await endWithChallenge();
  expect((await sendRoundStart(owner, pact)).body).toMatchObject({ index: 2, state: 'active' });
});

test("deleting the challenged member's account releases the round", async () => {
  const { owner, friend, round } = await challengeDuringRecap();
  await friend.delete('/me');
  expect(await getRecap(owner, round)).toMatchObject({
    round: { state: 'recap' },
    revisedAt: null,
  });
});

test('a check-in that syncs into a closed round cannot be challenged', async () => {
  const { owner, friend, round } = await startPact({ roundDays: 1 });
  await settleAt(round.endsAt);
  await settleAt('2027-01-15T00:00:00Z');
  const { body: checkIn } = await sendCheckIn(friend, round, {
    checkedInAt: '2027-01-11T12:00:00Z',
  });
  expectError(await sendChallenge(owner, checkIn), 422, 'challenge_too_late');
});
