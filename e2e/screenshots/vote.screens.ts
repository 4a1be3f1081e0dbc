import { expect } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import { captureSection } from '../steps/captureStates';
import { pressButton } from '../steps/checkIn';
import { openCheckInMenu } from '../steps/feed';
import { pressRow } from '../steps/managePact';
import { scrollPactDetail } from '../steps/pactDetail';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createGroupPact, openChallenge, sendVote } from '../support/groupPact';
import { checkIn, createUser, joinPact, signInUser } from '../support/scenarios';

test('opening a challenge and voting on it', async ({ server, openPhone }) => {
  const { mina, joon, theo, ada, pact } = await createGroupPact(server);
  await checkIn(joon, pact);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const menu = await openCheckInMenu(page, 'Joon');
  await captureState(page, 'feed-menu');
  await pressRow(menu, 'Challenge this check-in');
  await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 1 });
  await page.getByRole('textbox').fill('You told us you fell asleep on page three!');
  await captureState(page, 'challenge');
  await pressButton(page, 'Start the vote');
  await pressButton(page, 'Invalid');
  await captureState(page, 'vote-confirm');
  await pressButton(page, 'Vote Invalid');
  await expect(page.getByText('Your vote is in')).toBeVisible();
  await captureState(page, 'vote-voted');

  const challengeId = page.url().split('/').at(-1) ?? '';
  for (const voter of [theo, ada]) await sendVote(voter, challengeId, 'no');
  await expect(page.getByText('This one doesn’t count')).toBeVisible();
  await captureState(page, 'vote-rejected');
  await pressButton(page, 'Open the pact');
  await captureSection(page, 'Didn’t count', 'feed-rejected');
  await page.getByRole('button', { name: /^Joon could use a kind word/ }).click();
  await captureState(page, 'miss-message');
  await pressButton(page, 'Still proud of you');
  await pressButton(page, 'Send message');
  await page.getByLabel('Joon, Tuesday 19 January: Missed').click();
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await captureState(page, 'detail-day-rejected');
  await mina.api.put(`/blocks/${joon.id}`);
  await expect(page.getByText(/Their days aren’t shown here/)).toBeVisible();
  await captureState(page, 'detail-day-hidden');
});

test('the other states of a vote', async ({ server, clock, openPhone }) => {
  const { mina, joon, theo, ada, sora, pact, round } = await createGroupPact(server, {
    roundDays: 1,
  });
  const own = await openChallenge(joon, (await checkIn(mina, pact)).id);
  const friendCheckIn = await checkIn(joon, pact);
  await sendVote(theo, own.id, 'yes');
  await sendVote(joon, own.id, 'no');
  const phone = await openPhone({
    user: mina,
    path: `/vote/${own.id}`,
  });
  const { page } = phone;
  await expect(page.getByText('Your friends are voting')).toBeVisible();
  await captureState(page, 'vote-own');

  await clock.advance({ hours: 18 });
  const friend = await openChallenge(theo, friendCheckIn.id);
  await clock.advance({ hours: 7 });
  await expect(page.getByText('It’s a tie, so it stands')).toBeVisible();
  await captureState(page, 'vote-tie');
  await phone.restart(`/pact/${pact.id}/recap/${round.id}`);
  await page.getByText('So far').waitFor();
  await captureState(page, 'recap-voting');

  await page.getByRole('button', { name: /up for a vote/ }).click();
  for (const voter of [ada, sora]) await sendVote(voter, friend.id, 'yes');
  await expect(page.getByText('The check-in stands')).toBeVisible();
  await captureState(page, 'vote-upheld');
  await phone.restart(`/vote/${pact.id}`);
  await expect(page.getByText('This vote isn’t here')).toBeVisible();
  await captureState(page, 'vote-unavailable');
  await page.route('**/challenges/*', () => {});
  await phone.restart(`/vote/${round.id}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(page, 'vote-loading');
});

test('a late joiner, and a vote without votes', async ({ server, clock, openPhone }) => {
  const { mina, joon, pact } = await createGroupPact(server);
  const challenge = await openChallenge(mina, (await checkIn(joon, pact)).id);
  await clock.advance({ hours: 1 });
  const lateJoiner = await createUser(server, 'Kai');
  await joinPact(lateJoiner, pact, mina);
  const { page } = await openPhone({ user: lateJoiner, path: `/vote/${challenge.id}` });
  await expect(page.getByText('The others are voting')).toBeVisible();
  await captureState(page, 'vote-late-joiner');

  await clock.advance({ hours: 24 });
  await expect(page.getByText(/^Nobody voted/)).toBeVisible();
  await captureState(page, 'vote-no-votes');
});

test('an open vote on a photo', async ({ server, openPhone }) => {
  await server.seedDemo();
  const user = await signInUser(server, 'mina@example.com');
  const [challenge] = (await user.api.get<Schemas['Home']>('/home')).challenges;
  const { page } = await openPhone({ user, path: `/pact/${challenge?.pact.id}` });
  const banner = page.getByRole('button', { name: /up for a vote/ });
  await expect(banner).toBeVisible();
  await captureState(page, 'detail-open-vote');
  await page.getByLabel(/Kept, vote open$/).click();
  await captureState(page, 'detail-day-challenged');
  await pressButton(page, 'Done');
  await expect(page.getByRole('dialog')).toBeHidden();
  await scrollPactDetail(page, 950);
  await captureState(page, 'feed-challenged');
  await banner.click();
  await expect(page.getByText('Does this one count?')).toBeVisible();
  await captureState(page, 'vote');
});
