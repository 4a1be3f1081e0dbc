import { expect } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';
import { buildFriend, buildRecap, buildStanding, buildTerms, NOW } from '@test/builders';

import { openDemoPact } from '../steps/demoPact';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn } from '../support/scenarios';

const STAKES = { text: 'Brunch for everyone', amountNote: null };

test('a finished round and its recap', async ({ server, openPhone }) => {
  const { page } = await openDemoPact(server, openPhone, { title: 'Lunchtime Walks' });
  await expect(page.getByRole('button', { name: 'Past rounds' })).toBeVisible();
  await captureState(page, 'detail-finished');
  await page.getByRole('button', { name: 'See recap', exact: true }).click();
  await expect(page.getByText('This one’s on Joon')).toBeVisible();
  await captureState(page, 'recap');
});

const OUTCOMES = [
  { name: 'recap-you', stakes: STAKES, keptBy: ['joon'], headline: 'This one’s on you' },
  { name: 'recap-nobody', stakes: STAKES, keptBy: ['mina', 'joon'], headline: 'Nobody treats' },
  { name: 'recap-everyone', stakes: STAKES, keptBy: [], headline: 'Everyone covers their own' },
  {
    name: 'recap-no-money',
    stakes: null,
    keptBy: ['joon'],
    headline: 'Bragging rights go to Joon',
  },
] as const;

for (const { name, stakes, keptBy, headline } of OUTCOMES) {
  test(name, async ({ server, clock, openPhone }) => {
    const { pact, round, ...users } = await createRunningPact(server, { stakes, roundDays: 1 });
    for (const userKey of keptBy) await checkIn(users[userKey], pact);
    await clock.advance({ days: 1 });
    const { page } = await openPhone({
      user: users.mina,
      path: `/pact/${pact.id}/recap/${round.id}`,
    });
    await expect(page.getByText(headline)).toBeVisible();
    await captureState(page, name);
  });
}

function buildCrowdedRecap(): Schemas['Recap'] {
  const treater = { rank: 3, keptCount: 1, missCount: 2, isTreater: true };
  const standings = [
    { person: buildFriend() },
    { person: null, rank: 2, keptCount: 2, missCount: 1 },
    {
      ...treater,
      person: buildFriend({ id: 'a', displayName: 'Alexandria Featherstone', species: 'rabbit' }),
    },
    { ...treater, person: buildFriend({ id: 'b', displayName: 'Bartholomew', species: 'panda' }) },
    { ...treater, person: buildFriend({ id: 'c', displayName: 'Sora' }), hasLeft: true },
  ].map((standing, index) => buildStanding({ ...standing, participantId: String(index) }));
  const pact = { ...buildRecap().pact, terms: buildTerms({ stakes: STAKES }) };
  return buildRecap({
    pact,
    standings,
    outcome: 'treaters',
    keptCount: 8,
    dueCount: 15,
    revisedAt: NOW,
  });
}

test('loading, revised and unavailable', async ({ server, openPhone }) => {
  const { mina, pact, round } = await createRunningPact(server);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  await page.route('**/rounds/*/recap', () => {});
  await phone.restart(`/pact/${pact.id}/recap/${round.id}`);
  await expect(page.getByRole('heading', { name: 'Recap' })).toBeVisible();
  await captureState(page, 'recap-loading');

  await page.route('**/rounds/*/recap', (route) => route.fulfill({ json: buildCrowdedRecap() }));
  await phone.restart(`/pact/${pact.id}/recap/${round.id}`);
  await expect(page.getByText(/This result changed/)).toBeVisible();
  await captureState(page, 'recap-revised');

  await page.unrouteAll();
  await phone.restart(`/pact/${pact.id}/recap/${pact.id}`);
  await expect(page.getByText('This recap isn’t here')).toBeVisible();
  await captureState(page, 'recap-unavailable');
});
