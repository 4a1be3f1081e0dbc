import { expect } from '@playwright/test';

import { castVote, challengeCheckIn } from './steps/feed';
import { test } from './support/fixtures';
import { createGroupPact, sendVote } from './support/groupPact';
import { createRunningPact } from './support/runningPact';
import { checkIn } from './support/scenarios';

test('acceptance 6: three of five members vote Invalid, and the check-in becomes a miss', async ({
  server,
  openPhone,
}) => {
  const { mina, joon, theo, ada, pact } = await createGroupPact(server);
  await checkIn(joon, pact);
  const { page: minaPage } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const { page: joonPage } = await openPhone({ user: joon, path: `/pact/${pact.id}` });

  await challengeCheckIn(minaPage, 'Joon', 'That was yesterday’s chapter');
  await expect(joonPage.getByText('Vote open')).toBeVisible();
  const challengeId = minaPage.url().split('/').at(-1) ?? '';
  await castVote(minaPage, 'Invalid');
  await sendVote(theo, challengeId, 'no');
  await expect(minaPage.getByLabel('Invalid: 2')).toBeVisible();
  await sendVote(ada, challengeId, 'no');

  await expect(minaPage.getByRole('heading', { name: 'This one doesn’t count' })).toBeVisible();
  await expect(joonPage.getByLabel('You, Tuesday 19 January: Missed')).toBeVisible();
  await expect(joonPage.getByText('Didn’t count')).toBeVisible();
});

test('a message on a friend’s missed day reaches them', async ({ server, clock, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server);
  await checkIn(mina, pact);
  await clock.advance({ days: 1 });
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });

  await page.getByRole('button', { name: /^Joon could use a kind word/ }).click();
  await page.getByRole('button', { name: 'Still proud of you' }).click();
  await page.getByRole('button', { name: 'Send message' }).click();

  await expect
    .poll(() => joon.api.get('/me/misses'))
    .toMatchObject({ misses: [{ messages: [{ text: 'Still proud of you' }] }] });
});
