import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import { STORAGE_KEYS, type PurchaseOutcome } from '../../dev/browser/controls';
import { createPact, createUser, joinPact, startRound, type TestUser } from '../support/scenarios';
import { answerWithText, chooseOption, choosePactType } from './newPact';

const FRIENDS = [
  { name: 'Joon', species: 'cat' },
  { name: 'Theo', species: 'shiba' },
  { name: 'Sora', species: 'cat' },
] as const;

export async function setPurchaseOutcome(page: Page, outcome: PurchaseOutcome): Promise<void> {
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    STORAGE_KEYS.purchaseOutcome,
    outcome,
  ] as const);
}

export function startTrial(page: Page): Promise<void> {
  return chooseOption(page, 'Start 7-day free trial');
}

/** Buys the yearly plan on the open Paywall, and leaves it. */
export async function buyPro(page: Page): Promise<void> {
  await startTrial(page);
  await expect(page.getByRole('heading', { name: 'Welcome to Pro!' })).toBeVisible();
  await chooseOption(page, 'Continue');
}

/** Answers New Pact for the habit "Practise cello", up to the round length. */
export async function goToRoundLength(page: Page): Promise<void> {
  await choosePactType(page, 'custom');
  await answerWithText(page, 'Habit', 'Practise cello');
  for (const title of ['Set it up my way', 'Continue', 'No step goal', 'Holidays count']) {
    await chooseOption(page, title);
  }
}

export async function grantPro(user: TestUser): Promise<void> {
  const body = await user.server.api.post<{ receipt: string }>('/dev/receipts', {
    planId: 'monthly',
  });
  await user.api.post('/me/purchases', body);
}

export function fetchReferrals(user: TestUser): Promise<Schemas['Referrals']> {
  return user.api.get('/me/referrals');
}

/** Three friends redeem the inviter's code and join the inviter's running pact. */
export async function referThreeFriends(inviter: TestUser) {
  const { code } = await fetchReferrals(inviter);
  const pact = await createPact(inviter);
  const friends: TestUser[] = [];
  for (const { name, species } of FRIENDS) {
    const friend = await createUser(inviter.server, name, { pet: { species } });
    await friend.api.post('/referrals', { code });
    await joinPact(friend, pact, inviter);
    friends.push(friend);
  }
  await startRound(inviter, pact);
  return { pact, friends: friends as [TestUser, TestUser, TestUser] };
}
