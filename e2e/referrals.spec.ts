import { expect } from '@playwright/test';
import { differenceInHours } from 'date-fns';

import type { User } from '@/shared/api/types';

import { chooseOption } from './steps/newPact';
import { fetchReferrals, referThreeFriends } from './steps/pro';
import { signUpByEmail } from './steps/signIn';
import { test } from './support/fixtures';
import { checkIn, createUser } from './support/scenarios';

test('acceptance 12: the third friend’s first check-in gives the inviter 7 days of Pro', async ({
  server,
  openPhone,
}) => {
  const inviter = await createUser(server, 'Mina');
  const { pact, friends } = await referThreeFriends(inviter);
  await checkIn(friends[0], pact);
  await checkIn(friends[1], pact);
  const inviterPhone = await openPhone({ user: inviter, path: '/me' });
  await expect(inviterPhone.page.getByText('2 of 3 friends towards')).toBeVisible();
  expect((await inviter.api.get<User>('/me')).proUntil).toBeNull();

  const { page } = await openPhone({ user: friends[2] });
  await page.getByRole('button', { name: 'Check in: Read 20 pages' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Check in', exact: true }).click();

  await expect(inviterPhone.page.getByText(/Pro until .*, for inviting friends/)).toBeVisible();
  const { proUntil } = await inviter.api.get<User>('/me');
  const { rewardedAt } = await fetchReferrals(inviter);
  expect(differenceInHours(proUntil!, rewardedAt!)).toBe(7 * 24);
});

test('a personal link survives sign-up and refers the new user', async ({ server, openPhone }) => {
  const inviter = await createUser(server, 'Mina');
  const { page } = await openPhone({ path: `/invite/${(await fetchReferrals(inviter)).code}` });
  await signUpByEmail(page, server, { email: 'ava@example.com', displayName: 'Ava' });
  await chooseOption(page, 'Accept invite');
  await expect(page.getByText('Mina is getting a postcard too.')).toBeVisible();
  const { friends } = await fetchReferrals(inviter);
  expect(friends).toMatchObject([{ person: { displayName: 'Ava' } }]);
});
