import { expect } from '@playwright/test';

import { agreeToRules, enterInviteCode, requestToJoinByCode } from './steps/join';
import { finishOnboarding, signInByEmail, signUpByEmail } from './steps/signIn';
import { test } from './support/fixtures';
import { createPact, createUser } from './support/scenarios';
import type { TestServer } from './support/testServer';

async function createInvitation(server: TestServer) {
  const owner = await createUser(server, 'Mina');
  const pact = await createPact(owner);
  return { owner, pact, invite: pact.invite!, friend: await createUser(server, 'Theo') };
}

test('an invite link survives sign-in and onboarding', async ({ server, openPhone }) => {
  const { invite } = await createInvitation(server);
  const { page } = await openPhone({ path: `/join/${invite.code}` });
  await signUpByEmail(page, server, { email: 'ava@example.com', displayName: 'Ava' });
  await expect(page.getByText('Mina’s pact')).toBeVisible();
});

test('an invite link survives restarts before and after sign-in', async ({ server, openPhone }) => {
  const { invite } = await createInvitation(server);
  const { page, restart } = await openPhone({ path: `/join/${invite.code}` });
  await expect(page).toHaveURL('/sign-in');
  await restart();
  await signInByEmail(page, server, 'ava@example.com');
  await expect(page).toHaveURL('/onboarding');
  await restart();
  await finishOnboarding(page, { displayName: 'Ava' });
  await expect(page.getByText('Mina’s pact')).toBeVisible();
});

test('a pending request turns into the pact on approval', async ({ server, openPhone }) => {
  const { owner, pact, invite, friend } = await createInvitation(server);
  const { page } = await openPhone({ user: friend });
  await enterInviteCode(page, invite.url);
  await agreeToRules(page);
  await owner.api.post(`/pacts/${pact.id}/requests/${friend.id}/approve`);
  await expect(page).toHaveURL(`/pact/${pact.id}`);
});

test('a denied request can be sent again', async ({ server, openPhone }) => {
  const { owner, pact, invite, friend } = await createInvitation(server);
  const { page } = await openPhone({ user: friend });
  await requestToJoinByCode(page, invite.code.toLowerCase());
  await owner.api.post(`/pacts/${pact.id}/requests/${friend.id}/deny`);
  await page.getByRole('button', { name: 'Ask again' }).click();
  await expect
    .poll(() => owner.api.get(`/pacts/${pact.id}`))
    .toMatchObject({ joinRequests: [{ person: { id: friend.id } }] });
});

test('acceptance 4: a cancelled request disappears from the owner’s Home', async ({
  server,
  database,
  openPhone,
}) => {
  const { owner, invite, friend } = await createInvitation(server);
  const ownerPhone = await openPhone({ user: owner });
  const { page } = await openPhone({ user: friend });
  const requestBanner = ownerPhone.page.getByRole('button', { name: /Theo asks to join/ });
  await requestToJoinByCode(page, invite.code);
  await expect(requestBanner).toBeVisible();

  await page.getByRole('button', { name: 'Cancel request' }).click();

  await expect(page.getByRole('button', { name: 'I agree' })).toBeEnabled();
  await expect(requestBanner).toBeHidden();
  const { rows } = await database.client.query(
    'SELECT status FROM memberships WHERE user_id = $1',
    [friend.id],
  );
  expect(rows).toEqual([{ status: 'cancelled' }]);
});
