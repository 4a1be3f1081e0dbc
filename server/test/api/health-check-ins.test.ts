import { expect, test } from 'vitest';
import type { Habit } from '../../src/domain/habits/registry.js';
import { expectError } from '../support/client.js';
import {
  buildPactRequest,
  getOwnRound,
  QUIT,
  sendCheckIn,
  startPact,
  WAKE,
  WORKOUT,
} from '../support/pacts.js';
import { setTime, setUpServer } from '../support/server.js';
import { createUser, grantPro } from '../support/users.js';

setUpServer();

const STEPS = { type: 'custom', targetSteps: 8000 } as const;
const HEALTH = { source: 'health' };

const startProPact = async (habit: Habit) =>
  startPact({ habit }, { owner: await createUser({ isPro: true }) });

test.each([
  [WORKOUT, true],
  [WAKE, true],
  [STEPS, true],
  [{ type: 'custom', targetSteps: null }, false],
  [QUIT, false],
] as const)("in a Pro owner's round of %j, hasHealthCheckIns is %s", async (habit, expected) => {
  const { friend, pact } = await startProPact(habit);
  expect((await getOwnRound(friend, pact)).hasHealthCheckIns).toBe(expected);
});

test('Pro bought during a round does not open it to health check-ins', async () => {
  const { owner, pact } = await startPact({ habit: STEPS });
  await grantPro(owner);
  expect((await getOwnRound(owner, pact)).hasHealthCheckIns).toBe(false);
});

test('a free member checks in from steps', async () => {
  const { friend, round } = await startProPact(STEPS);
  expect((await sendCheckIn(friend, round, HEALTH)).body).toMatchObject(HEALTH);
});

test('a step count is refused', async () => {
  const { friend, round } = await startProPact(STEPS);
  expectError(
    await sendCheckIn(friend, round, { ...HEALTH, steps: 9000 }),
    400,
    'invalid_request',
    'steps',
  );
});

test('a custom pact without targetSteps refuses health data', async () => {
  const { friend, round } = await startProPact({ type: 'custom' });
  expectError(await sendCheckIn(friend, round, HEALTH), 422, 'check_in_source_not_allowed');
});

test.each([
  ['06:50', 200],
  ['07:16', 422],
])('a sleep that ended at %s, sent at noon, gets %i', async (time, status) => {
  const { friend, round } = await startProPact(WAKE);
  setTime('2027-01-11T12:00:00Z');
  const fields = { ...HEALTH, checkedInAt: `2027-01-11T${time}:00Z` };
  expect((await sendCheckIn(friend, round, fields)).status).toBe(status);
});

test('targetSteps below the minimum is refused', async () => {
  const request = buildPactRequest({ habit: { ...STEPS, targetSteps: 0 } });
  const response = await (await createUser()).send('post', '/pacts', request);
  expectError(response, 400, 'invalid_request', 'terms.habit.targetSteps');
});
