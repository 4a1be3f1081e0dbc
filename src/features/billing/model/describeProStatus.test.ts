import { buildUser, NOW } from '@test/builders';

import { describeProStatus } from './describeProStatus';

const PAST = '2027-01-10T12:00:00.000Z';
const SOON = '2027-01-26T12:00:00.000Z';
const LATER = '2027-02-02T12:00:00.000Z';

function buildSubscription(expiresAt: string, trialEndsAt: string | null = null) {
  return { planId: 'yearly' as const, expiresAt, trialEndsAt };
}

test.each([
  [null, null, 'Free plan · See what Pro adds'],
  [PAST, buildSubscription(PAST), 'Free plan · Pro ended on 10 Jan 2027'],
  [SOON, null, 'Pro until 26 Jan 2027, for inviting friends'],
  [SOON, buildSubscription(PAST), 'Pro until 26 Jan 2027, for inviting friends'],
  [LATER, buildSubscription(LATER, SOON), 'Yearly Pro · Free trial until 26 Jan 2027'],
  [LATER, buildSubscription(LATER, PAST), 'Yearly Pro until 2 Feb 2027'],
  [LATER, buildSubscription(SOON), 'Yearly Pro until 2 Feb 2027, with your invite reward'],
])('describes proUntil %s with the subscription %j', (proUntil, subscription, expectedText) => {
  const user = buildUser({ proUntil, pro: { ...buildUser().pro, subscription } });
  expect(describeProStatus(user, new Date(NOW))).toBe(expectedText);
});
