import { expect, test } from 'vitest';
import { expectError } from '../support/client.js';
import { startPact } from '../support/pacts.js';
import { settleAt, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

async function finishRound(isPro: boolean) {
  const { owner, round } = await startPact(
    { roundDays: 3 },
    { owner: await createUser({ isPro }) },
  );
  await settleAt(round.endsAt);
  return () => owner.send('post', `/rounds/${round.id}/next`);
}

test('a Pro owner starts a round of the same length', async () => {
  const sendNextRound = await finishRound(true);
  expect((await sendNextRound()).body).toMatchObject({
    index: 2,
    startDate: '2027-01-14',
    endDate: '2027-01-16',
  });
});

test('a free owner is refused', async () => {
  const sendNextRound = await finishRound(false);
  expectError(await sendNextRound(), 402, 'pro_required_next_round');
});

test('a resend returns the first result', async () => {
  const sendNextRound = await finishRound(true);
  const { body: round } = await sendNextRound().expect(200);
  expect((await sendNextRound()).body).toEqual(round);
});

test('concurrent requests start one round', async () => {
  const sendNextRound = await finishRound(true);
  const responses = await Promise.all([sendNextRound(), sendNextRound()]);
  expect(responses).toMatchObject([{ body: { index: 2 } }, { body: { index: 2 } }]);
});
