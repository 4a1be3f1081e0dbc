import { expect } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import { requestToJoinByCode } from './steps/join';
import { chooseOption, choosePactType, confirmPact } from './steps/newPact';
import { buyPro, goToRoundLength, grantPro, setPurchaseOutcome, startTrial } from './steps/pro';
import { test } from './support/fixtures';
import { createPact, createUser, joinPact, type TestUser } from './support/scenarios';

async function listPacts(user: TestUser) {
  return (await user.api.get<{ pacts: Schemas['Pact'][] }>('/pacts')).pacts;
}

test('acceptance 1: a second money pact shows the Paywall and is not created', async ({
  server,
  openPhone,
}) => {
  const user = await createUser(server, 'Mina');
  await createPact(user, { stakes: { text: 'Dinner', amountNote: null } });
  const { page } = await openPhone({ user, path: '/new-pact' });
  await choosePactType(page, 'wake');
  await chooseOption(page, 'Use this setup');
  await chooseOption(page, 'They treat the rest');
  await expect(page.getByRole('heading', { name: 'A treat on every pact' })).toBeVisible();
  expect(await listPacts(user)).toHaveLength(1);
});

test('acceptance 2: a 30-day round is locked for a free owner, and 14 is the maximum', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina'), path: '/new-pact' });
  await goToRoundLength(page);
  await chooseOption(page, '30 days · Pro');
  await expect(page.getByRole('heading', { name: 'Long enough to stick' })).toBeVisible();
  await chooseOption(page, 'Close');
  const unlockedLengths = page.getByRole('button', { name: /^\d+ days$/ });
  await expect(unlockedLengths).toHaveText(['3 days', '7 days', '14 days']);
});

test('acceptance 3: a free user asks to join a Pro owner’s 20-member pact without a Paywall', async ({
  server,
  openPhone,
}) => {
  const owner = await createUser(server, 'Mina');
  await grantPro(owner);
  const pact = await createPact(owner, { maxMembers: 20 });
  // The request comes from a 20th member, well past the free limit.
  for (let index = 0; index < 18; index++) {
    await joinPact(await createUser(server, `Member ${index}`), pact, owner);
  }
  const user = await createUser(server, 'Theo');
  const { page } = await openPhone({ user });
  await requestToJoinByCode(page, pact.invite!.code);
  await expect(page).toHaveURL(/\/invitation\//);
  const { joinRequests } = await owner.api.get<Schemas['PactDetail']>(`/pacts/${pact.id}`);
  expect(joinRequests).toMatchObject([{ person: { id: user.id } }]);
});

test('a purchase in the middle of New Pact keeps the answers', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page } = await openPhone({ user, path: '/new-pact' });
  await goToRoundLength(page);
  await chooseOption(page, '30 days · Pro');
  await buyPro(page);
  for (const title of ['30 days', 'Continue', 'Bragging rights only']) {
    await chooseOption(page, title);
  }
  await confirmPact(page);
  expect(await listPacts(user)).toMatchObject([
    { terms: { title: 'Practise cello', roundDays: 30 } },
  ]);
});

test('a pending purchase grants Pro once the store approves it', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page, restart } = await openPhone({ user, path: '/paywall' });
  await setPurchaseOutcome(page, 'pending');
  await startTrial(page);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await setPurchaseOutcome(page, 'success');
  await restart('/me');
  await expect(page.getByText(/Yearly Pro · Free trial until/)).toBeVisible();
});
