import { expect, test } from 'vitest';
import { issueReceipt } from '../../dev/receipts.js';
import { DAY_MS } from '../../src/domain/dates.js';
import { expectError, listOutcomes } from '../support/client.js';
import {
  createSharedPact,
  sendCheckIn,
  sendRoundStart,
  startPact,
  WORKOUT,
} from '../support/pacts.js';
import { advanceTime, getTime, setTime, settleAt, setUpServer } from '../support/server.js';
import { createUser, grantPro, type TestUser } from '../support/users.js';

setUpServer();

const MONTH_END = '2027-02-10T05:00:00.000Z';

const sendReceipt = (user: TestUser, receipt = issueReceipt('monthly', getTime())) =>
  user.send('post', '/me/purchases', { receipt });

test('a free user is told what Pro would allow', async () => {
  expect(await (await createUser()).get('/me')).toMatchObject({
    pro: { isActive: false, source: null, subscription: null },
    plan: {
      species: ['shiba', 'cat'],
      proLimits: { maxMembers: 30, roundDays: [3, 7, 14, 30, 90] },
    },
  });
});

test('a receipt grants Pro until its expiry', async () => {
  expect(await grantPro(await createUser())).toMatchObject({
    proUntil: MONTH_END,
    pro: { isActive: true, source: 'subscription', subscription: { planId: 'monthly' } },
    plan: { maxMembers: 30 },
  });
});

test.each([
  [6, 'trial'],
  [7, 'subscription'],
])('after %i days, a yearly plan is a %s', async (dayCount, source) => {
  const user = await createUser();
  await sendReceipt(user, issueReceipt('yearly', getTime())).expect(200);
  advanceTime(dayCount * DAY_MS);
  expect((await user.get('/me')).pro.source).toBe(source);
});

test('a restore adds no time', async () => {
  const user = await createUser();
  const receipt = issueReceipt('monthly', getTime());
  await sendReceipt(user, receipt).expect(200);
  advanceTime(DAY_MS);
  expect((await sendReceipt(user, receipt)).body.proUntil).toBe(MONTH_END);
});

test('a receipt that the verifier does not accept is refused', async () => {
  expectError(await sendReceipt(await createUser(), 'unknown'), 422, 'receipt_invalid');
});

test('an expired receipt is refused', async () => {
  const receipt = issueReceipt('monthly', getTime());
  setTime(MONTH_END);
  expectError(await sendReceipt(await createUser(), receipt), 422, 'receipt_expired');
});

test('a receipt serves one account, even under concurrent requests', async () => {
  const users = [await createUser(), await createUser()];
  const receipt = issueReceipt('monthly', getTime());
  expect(await listOutcomes(users.map((user) => sendReceipt(user, receipt)))).toEqual([
    'ok',
    'receipt_in_use',
  ]);
});

test("a renewal of another account's subscription is refused", async () => {
  const subscription = { subscriptionId: 'subscription-1' };
  await sendReceipt(await createUser(), issueReceipt('monthly', getTime(), subscription)).expect(
    200,
  );
  setTime(MONTH_END);
  const renewal = issueReceipt('monthly', getTime(), subscription);
  expectError(await sendReceipt(await createUser(), renewal), 409, 'receipt_in_use');
});

test('a receipt can be restored after its account is deleted', async () => {
  const user = await createUser();
  const receipt = issueReceipt('monthly', getTime());
  await sendReceipt(user, receipt).expect(200);
  await user.delete('/me');
  expect((await sendReceipt(await createUser(), receipt)).body.proUntil).toBe(MONTH_END);
});

/** A 90-day workout round is running, and the owner's month of Pro has just ended. */
async function startPactWithExpiredPro() {
  const owner = await createUser();
  await grantPro(owner);
  await owner.put('/me/pet', { species: 'panda', name: 'Bao' });
  const scenario = await startPact({ habit: WORKOUT, roundDays: 90 }, { owner });
  setTime(MONTH_END);
  return scenario;
}

test('a lapse returns the user to the free plan, with the same pet', async () => {
  const { owner } = await startPactWithExpiredPro();
  expect(await owner.get('/me')).toMatchObject({
    pro: { isActive: false },
    plan: { maxMembers: 12 },
    pet: { species: 'panda' },
  });
});

test('after a lapse, the running round still takes health check-ins', async () => {
  const { friend, round } = await startPactWithExpiredPro();
  expect((await sendCheckIn(friend, round, { source: 'health', minutes: 30 })).status).toBe(200);
});

test('after a lapse, the next round obeys the free limits', async () => {
  const { owner, pact, round } = await startPactWithExpiredPro();
  await settleAt(round.endsAt);
  expectError(await sendRoundStart(owner, pact, 90), 402, 'pro_required_round_length');
});

test("a member's Pro does not lift a free owner's limits", async () => {
  const { owner, pact } = await createSharedPact({}, { friend: await createUser({ isPro: true }) });
  expectError(await sendRoundStart(owner, pact, 30), 402, 'pro_required_round_length');
});

test('a change of plan within a subscription records its trial', async () => {
  const user = await createUser();
  for (const planId of ['monthly', 'yearly'] as const) {
    await sendReceipt(user, issueReceipt(planId, getTime(), { subscriptionId: 'one' })).expect(200);
  }
  expect((await user.get('/me')).pro.source).toBe('trial');
});
