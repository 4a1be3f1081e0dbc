import { expect } from '@playwright/test';

import {
  approveRequest,
  openCheerSheet,
  scrollPactDetail,
  sendCheer,
  startRoundFromDetail,
} from './steps/pactDetail';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import {
  checkIn,
  createPact,
  createUser,
  joinPact,
  requestToJoin,
  startRound,
} from './support/scenarios';

test('the owner approves a request and starts a round that the member sees', async ({
  server,
  openPhone,
}) => {
  const mina = await createUser(server, 'Mina');
  const joon = await createUser(server, 'Joon');
  const pact = await createPact(mina);
  await requestToJoin(joon, pact);
  const owner = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const member = await openPhone({ user: joon, path: `/pact/${pact.id}` });
  await expect(member.page.getByText(/Mina has your request/)).toBeVisible();

  await approveRequest(owner.page, 'Joon');
  await startRoundFromDetail(owner.page, 7);

  await expect(member.page.getByText('Day 1 of 7', { exact: true })).toBeVisible();
});

test('a check-in and its cheer reach the other phone live', async ({ server, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server);
  const { page: minaPage } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const { page: joonPage } = await openPhone({ user: joon, path: `/pact/${pact.id}` });
  await expect(minaPage.getByText('No seals yet')).toBeVisible();

  await joonPage.getByRole('button', { name: /^Check in · / }).click();
  await joonPage.getByRole('dialog').getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(minaPage.getByLabel('Joon, Tuesday 19 January: Kept')).toBeVisible();
  await minaPage.getByRole('button', { name: 'Applaud Joon' }).click();
  await sendCheer(minaPage, 'Joon', 'Look at you!');

  await expect(joonPage.getByText('Mina Look at you!')).toBeVisible();
  await expect(joonPage.getByLabel('Applause from Mina')).toBeVisible();
});

test('the feed loads older check-ins as it scrolls', async ({ server, clock, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server, { roundDays: 14 });
  for (let dayIndex = 0; dayIndex < 13; dayIndex++) {
    await checkIn(mina, pact);
    await checkIn(joon, pact);
    await clock.advance({ days: 1 });
  }
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });

  await expect(async () => {
    await scrollPactDetail(page, 2000);
    await expect(page.getByRole('heading', { name: 'Tue 19 Jan' })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a cheer of 140 emoji is accepted', async ({ server, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server);
  await checkIn(joon, pact);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const text = '🇯🇵'.repeat(140);

  await sendCheer(page, 'Joon', text);

  await expect
    .poll(() => joon.api.get(`/pacts/${pact.id}/feed`))
    .toMatchObject({ items: [{ cheers: [{ text }] }] });
});

test('a cheer of 141 emoji is refused with the limit', async ({ server, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server);
  await checkIn(joon, pact);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const sheet = await openCheerSheet(page, 'Joon');
  const text = '🇯🇵'.repeat(141);

  await sheet.getByRole('textbox').fill(text);
  await sheet.getByRole('button', { name: 'Send cheer' }).click();

  await expect(sheet.getByText('Keep it to 140 characters.')).toBeVisible();
  await expect(sheet.getByRole('textbox')).toHaveValue(text);
});

test('the grid explains one date in each member’s own zone', async ({
  server,
  clock,
  openPhone,
}) => {
  const mina = await createUser(server, 'Mina');
  const joon = await createUser(server, 'Joon', { timeZone: 'Asia/Seoul' });
  const pact = await createPact(mina, { habit: { type: 'wake', time: '07:00' } });
  await joinPact(joon, pact, mina);
  await startRound(mina, pact);
  await clock.set('2027-01-20T06:52:00-05:00');
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  const sheet = page.getByRole('dialog');

  await page.getByLabel('Joon, Wednesday 20 January: Missed').click();
  await expect(sheet).toContainText('No check-in came before 7:15');
  await expect(sheet).toContainText('Seoul time');
  await expect(sheet).toContainText('Tue 14:00 to Tue 17:15');
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();

  await page.getByLabel('You, Wednesday 20 January: Open').click();
  await expect(sheet).toContainText('4:00 to 7:15');
  await expect(sheet).toContainText('New York time');
});

test('a round ends by itself and its recap names who treats', async ({
  server,
  clock,
  openPhone,
}) => {
  const stakes = { text: 'Brunch for everyone', amountNote: null };
  const { mina, pact } = await createRunningPact(server, { stakes });
  await checkIn(mina, pact);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await expect(page.getByText('Day 1 of 3', { exact: true })).toBeVisible();

  await clock.advance({ days: 3 });
  await page.getByRole('button', { name: 'See recap', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'This one’s on Joon' })).toBeVisible();
  await expect(page.getByLabel('Rank 2, Joon, kept 0 of 3, 3 misses')).toBeVisible();
});
