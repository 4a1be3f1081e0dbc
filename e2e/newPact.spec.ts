import { expect } from '@playwright/test';

import type { Schemas } from '@/shared/api/types';

import {
  answerWithText,
  chooseOption,
  choosePactType,
  confirmPact,
  createSuggestedPact,
  editAnswer,
} from './steps/newPact';
import { test } from './support/fixtures';
import { createPact, createUser, type TestUser } from './support/scenarios';

async function fetchPacts(user: TestUser) {
  return (await user.api.get<Schemas['PactList']>('/pacts')).pacts;
}

test('the suggested setup creates a recruiting pact', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page } = await openPhone({ user });
  const code = await createSuggestedPact(page, 'wake', { forfeit: 'Brunch' });
  expect(await fetchPacts(user)).toMatchObject([
    {
      state: 'recruiting',
      invite: { code },
      terms: { title: 'Early Birds', stakes: { text: 'Brunch' } },
    },
  ]);
});

test('answers given step by step become the terms', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page } = await openPhone({ user, path: '/new-pact' });
  await choosePactType(page, 'workout');
  await chooseOption(page, 'Set it up my way');
  await answerWithText(page, 'Pact name', 'Lunch Lifters');
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await chooseOption(page, 'Continue');
  await chooseOption(page, 'Increase Workouts a week');
  await chooseOption(page, 'Decrease Minutes each');
  await chooseOption(page, 'Continue');
  await chooseOption(page, 'Use another country’s holidays');
  await page.getByLabel('Country or region').fill('japan');
  await chooseOption(page, 'Japan');
  await chooseOption(page, '7 days');
  await chooseOption(page, 'Decrease Members');
  await chooseOption(page, 'Continue');
  await chooseOption(page, 'Bragging rights only');
  await confirmPact(page);

  const [pact] = await fetchPacts(user);
  expect(pact?.terms).toEqual({
    title: 'Lunch Lifters',
    habit: { type: 'workout', weeklyTarget: 4, targetMinutes: 25 },
    days: [1, 2, 3, 4, 5],
    holidayRegion: 'JP',
    roundDays: 7,
    maxMembers: 5,
    stakes: null,
  });
});

test('editing an answer keeps the later ones', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page } = await openPhone({ user, path: '/new-pact' });
  await choosePactType(page, 'quit');
  await answerWithText(page, 'Giving up', 'Sugar');
  await chooseOption(page, 'Use this setup');
  await chooseOption(page, 'They treat the rest');
  await answerWithText(page, 'The treat', 'Sushi');
  await editAnswer(page, 'Sugar');
  await answerWithText(page, 'Giving up', 'Coffee');
  await confirmPact(page);
  expect(await fetchPacts(user)).toMatchObject([
    { terms: { title: 'No Coffee', stakes: { text: 'Sushi' } } },
  ]);
});

test('a title with markup is shown as typed', async ({ server, openPhone }) => {
  const title = '<b>"Run"</b> & co';
  const owner = await openPhone({ user: await createUser(server, 'Mina') });
  const code = await createSuggestedPact(owner.page, 'custom', { text: title });
  await expect(owner.page.getByText(`Invite a friend to ${title},`)).toBeVisible();

  const { page } = await openPhone({
    user: await createUser(server, 'Theo'),
    path: `/join/${code}`,
  });
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await page.goto(`${server.url}/join/${code}`);
  await expect(page.getByText(title).first()).toBeVisible();
});

test('a pact that failed offline is created on retry', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page, goOffline, goOnline } = await openPhone({ user, path: '/new-pact' });
  await choosePactType(page, 'weight');
  await chooseOption(page, 'Use this setup');
  await chooseOption(page, 'Bragging rights only');
  await goOffline();
  await chooseOption(page, 'Create pact');
  await expect(page.getByText('I’ve kept all your answers.')).toBeVisible();
  await goOnline();
  await chooseOption(page, 'Try again');
  await expect(page.getByText('Your pact is ready!')).toBeVisible();
  expect(await fetchPacts(user)).toHaveLength(1);
});

test('a refused second forfeit becomes bragging rights', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Mina');
  const { page } = await openPhone({ user, path: '/new-pact' });
  await choosePactType(page, 'wake');
  await chooseOption(page, 'Use this setup');
  await chooseOption(page, 'They treat the rest');
  await answerWithText(page, 'The treat', 'Brunch');
  await createPact(user, { stakes: { text: 'Dinner', amountNote: null } });
  await chooseOption(page, 'Create pact');
  await expect(page.getByRole('heading', { name: 'Pawpact Pro' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await chooseOption(page, 'Play for bragging rights');
  const code = await confirmPact(page);
  const pact = (await fetchPacts(user)).find(({ invite }) => invite?.code === code);
  expect(pact?.terms.stakes).toBeNull();
});
