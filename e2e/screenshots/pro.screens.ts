import { expect, type Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/browser/controls';
import { captureLoadingAndError, captureSection, failRequests } from '../steps/captureStates';
import { chooseOption } from '../steps/newPact';
import {
  fetchReferrals,
  goToRoundLength,
  referThreeFriends,
  setPurchaseOutcome,
  startTrial,
} from '../steps/pro';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createUser } from '../support/scenarios';

const SMALL_VIEWPORT = { width: 320, height: 568 };

async function captureText(page: Page, text: string, name: string) {
  const locator = page.getByText(text).filter({ visible: true }).last();
  // A refetch can replace the element during the scroll.
  await expect(() => locator.scrollIntoViewIfNeeded()).toPass();
  await captureState(page, name);
}

test('the offer and its outcomes', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page, goOffline } = await openPhone({ user, path: '/paywall?benefit=members' });
  await captureText(page, 'Start 7-day free trial', 'paywall');
  await captureSection(page, 'Yearly', 'paywall-plans');
  await chooseOption(page, 'Restore');
  await captureText(page, 'We found no subscription', 'paywall-nothing-to-restore');
  await setPurchaseOutcome(page, 'cancelled');
  await startTrial(page);
  await captureText(page, 'You haven’t been charged', 'paywall-cancelled');
  await setPurchaseOutcome(page, 'failed');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await chooseOption(page, 'Subscribe');
  await expect(page.getByText('The payment didn’t go through')).toBeVisible();
  await captureText(page, 'Privacy Policy', 'paywall-failed');
  await page.setViewportSize(SMALL_VIEWPORT);
  await goOffline();
  await captureText(page, 'Bring the whole crew', 'paywall-offline-small');
});

test('the offer without prices', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page, goOffline } = await openPhone({ user, path: '/me' });
  await page.evaluate((key) => localStorage.setItem(key, '600000'), STORAGE_KEYS.plansDelayMs);
  await chooseOption(page, 'Subscription');
  await captureText(page, 'Go further together', 'paywall-loading');
  await goOffline();
  await captureText(page, 'Try again', 'paywall-offline');
});

test('a purchase from pending to Pro', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina', { email: 'mina@example.com' });
  const { page, restart } = await openPhone({ user, path: '/me' });
  await setPurchaseOutcome(page, 'unavailable');
  await chooseOption(page, 'Subscription');
  await captureText(page, 'Purchases aren’t available yet', 'paywall-unavailable');
  await setPurchaseOutcome(page, 'pending');
  await restart('/paywall');
  await startTrial(page);
  await captureText(page, 'Waiting for approval', 'paywall-pending');
  await restart('/paywall');
  await failRequests(page, '**/me/purchases');
  await expect(page.getByText('Start 7-day free trial')).toBeVisible();
  await setPurchaseOutcome(page, 'success');
  await startTrial(page);
  await captureText(page, 'Your purchase is safe', 'paywall-unconfirmed');
  await page.unroute('**/me/purchases');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await captureText(page, 'Welcome to Pro!', 'paywall-success');
  await restart('/me');
  await captureText(page, 'Free trial until', 'me-pro');
  await chooseOption(page, 'Subscription');
  await captureText(page, 'You have Pro', 'paywall-subscribed');
});

test('locked options', async ({ server, clock, openPhone }) => {
  const stakes = { text: 'Dinner', amountNote: null };
  const { mina, pact, round } = await createRunningPact(server, { roundDays: 1, stakes });
  const { page, restart } = await openPhone({ user: mina, path: '/new-pact' });
  await goToRoundLength(page);
  await captureText(page, '30 days · Pro', 'locked-round-length');
  await chooseOption(page, '14 days');
  await captureText(page, 'More than 12', 'locked-members');
  await chooseOption(page, 'Continue');
  await captureText(page, 'They treat the rest', 'locked-forfeit');
  await restart('/me/species');
  await captureText(page, 'Change species', 'locked-species');
  await checkIn(mina, pact);
  await clock.advance({ days: 1 });
  await restart(`/pact/${pact.id}/recap/${round.id}`);
  await captureText(page, 'Next round · Pro', 'locked-next-round');
  await restart(`/pact/${pact.id}/start`);
  await captureText(page, 'First day', 'locked-start-round');
});

test('invite friends', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page, restart } = await openPhone({ user, path: '/me/invite-friends' });
  await captureText(page, '0 of 3 checked in', 'invite-friends');
  const { pact, friends } = await referThreeFriends(user);
  await checkIn(friends[0], pact);
  await checkIn(friends[1], pact);
  await restart('/me/invite-friends');
  await captureText(page, '2 of 3 checked in', 'invite-friends-progress');
  await captureText(page, 'Got a friend’s code?', 'invite-friends-list');
  await checkIn(friends[2], pact);
  await restart('/paywall');
  await captureText(page, 'your unused days are kept', 'paywall-reward');
  await restart('/me/invite-friends');
  await captureText(page, 'You earned 7 days of Pro!', 'invite-friends-rewarded');
});

test('a friend’s invite', async ({ server, openPhone }) => {
  const joon = await createUser(server, 'Joon', { pet: { species: 'cat' } });
  const theo = await createUser(server, 'Theo');
  const user = await createUser(server, 'Mina');
  const path = `/invite/${(await fetchReferrals(joon)).code}`;
  const { page, restart } = await openPhone({ user, path });
  await captureText(page, 'Joon invited you', 'referral-open');
  await chooseOption(page, 'Accept invite');
  await captureText(page, 'Your pets have met!', 'referral-redeemed');
  await restart(`/invite/${(await fetchReferrals(theo)).code}`);
  await captureText(page, 'Someone got there first', 'referral-refused');
  await restart('/invite/ZZZZZZZZ');
  await captureText(page, 'We don’t know that code', 'referral-unknown');
});

test('referrals while loading and after a failure', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina') });
  await captureLoadingAndError(phone, /\/referrals/, {
    'invite-friends': '/me/invite-friends',
    referral: '/referral/ZZZZZZZZ',
  });
});
