import { expect, test } from 'vitest';
import { issueReceipt } from '../../dev/receipts.js';
import { keepDays, sendCheckIn, startGroupPact, startPact } from '../support/pacts.js';
import { getTime, setTime, setUpServer } from '../support/server.js';
import { connectSocket } from '../support/sockets.js';
import { createUser, grantPro, type TestUser } from '../support/users.js';

setUpServer();

const REWARD_END = '2027-01-18T05:00:00.000Z';

const getProUntil = async (user: TestUser) => (await user.get('/me')).proUntil;

/** The owner's pact has referred four friends, and two of them have checked in. */
async function startPactWithTwoCredits() {
  const { owner, friend, others, round } = await startGroupPact(3);
  const [second, third, fourth] = others;
  for (const user of [friend, second]) await sendCheckIn(user, round).expect(200);
  return { owner, friend, third, fourth, round };
}

test('two first check-ins count toward the reward without giving it', async () => {
  const { owner } = await startPactWithTwoCredits();
  const expected = { checkedInCount: 2, rewardedAt: null, friends: { length: 4 } };
  expect(await owner.get('/me/referrals')).toMatchObject(expected);
});

test('the third first check-in gives 7 days of Pro', async () => {
  const { owner, third, round } = await startPactWithTwoCredits();
  await sendCheckIn(third, round).expect(200);
  expect(await owner.get('/me')).toMatchObject({
    proUntil: REWARD_END,
    pro: { source: 'referral' },
  });
});

test('the inviter is told at once', async () => {
  const { owner, third, round } = await startPactWithTwoCredits();
  const { waitForEvent } = await connectSocket(owner);
  await sendCheckIn(third, round).expect(200);
  await waitForEvent('inbox:new', { type: 'referral_rewarded', proUntil: REWARD_END });
});

test('a fourth friend gives no second reward', async () => {
  const { owner, third, fourth, round } = await startPactWithTwoCredits();
  for (const user of [third, fourth]) await sendCheckIn(user, round).expect(200);
  expect(await getProUntil(owner)).toBe(REWARD_END);
});

test("a friend's later check-ins give no reward", async () => {
  const { owner, friend, round } = await startPactWithTwoCredits();
  await keepDays(friend, round, [12, 13]);
  expect(await owner.get('/me/referrals')).toMatchObject({ checkedInCount: 2, rewardedAt: null });
});

test.each([3, 5])(
  '%i concurrent first check-ins in separate rounds give one reward',
  async (count) => {
    const owner = await createUser();
    const scenarios = [];
    for (let index = 0; index < count; index++) scenarios.push(await startPact({}, { owner }));
    await Promise.all(scenarios.map(({ friend, round }) => sendCheckIn(friend, round).expect(200)));
    expect(await getProUntil(owner)).toBe(REWARD_END);
  },
);

test("a first check-in does not deadlock with the inviter's zone change", async () => {
  const { owner, third, round } = await startPactWithTwoCredits();
  const responses = await Promise.all([
    sendCheckIn(third, round),
    owner.send('patch', '/me', { timeZone: 'Europe/Paris' }),
  ]);
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

test("a subscriber's reward follows the paid time", async () => {
  const { owner, third, round } = await startPactWithTwoCredits();
  await grantPro(owner);
  await sendCheckIn(third, round).expect(200);
  expect(await getProUntil(owner)).toBe('2027-02-17T05:00:00.000Z');
});

test.each([
  ['a restore', '2027-01-11T05:00:00Z', '2027-02-17T05:00:00.000Z'],
  ['a renewal', '2027-02-10T05:00:00Z', '2027-03-19T05:00:00.000Z'],
])('%s keeps the reward days', async (_description, periodStart, expected) => {
  const { owner, third, round } = await startPactWithTwoCredits();
  const subscription = { subscriptionId: 'subscription-1' };
  await owner.post('/me/purchases', { receipt: issueReceipt('monthly', getTime(), subscription) });
  await sendCheckIn(third, round).expect(200);
  setTime(periodStart);
  const receipt = issueReceipt('monthly', getTime(), subscription);
  expect((await owner.post('/me/purchases', { receipt })).proUntil).toBe(expected);
});
