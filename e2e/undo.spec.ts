import { expect } from '@playwright/test';

import { checkInToPact, pressButton } from './steps/checkIn';
import { waitForCachedText } from './steps/queryCache';
import { undoFromHome } from './steps/undo';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import { checkIn, type TestUser } from './support/scenarios';

async function getPetRewards(user: TestUser) {
  const { scores, summary } = await user.api.get('/me/pet');
  return { scores, adventure: summary.adventure };
}

async function getFirstDay(user: TestUser, pactId: string) {
  return (await user.api.get(`/pacts/${pactId}`)).pact.round.days[0];
}

test('a friend sees an undo and a redo live, and the redo earns nothing again', async ({
  server,
  openPhone,
}) => {
  const { mina, joon, pact } = await createRunningPact(server);
  await checkIn(mina, pact);
  const firstRewards = await getPetRewards(mina);
  expect(firstRewards.adventure).not.toBeNull();
  const { page } = await openPhone({ user: mina });
  const { page: friendPage } = await openPhone({ user: joon, path: `/pact/${pact.id}` });
  const keptCell = friendPage.getByLabel('Mina, Tuesday 19 January: Kept');
  const feedEntryButton = friendPage.getByRole('button', { name: 'Cheer Mina' });
  await expect(feedEntryButton).toHaveCount(1);

  await undoFromHome(page);
  await expect(keptCell).toHaveCount(0);
  await expect(feedEntryButton).toHaveCount(0);

  await checkInToPact(page, 'custom');
  await expect(keptCell).toHaveCount(1);
  await expect(feedEntryButton).toHaveCount(1);
  expect(await getPetRewards(mina)).toEqual(firstRewards);
});

test('the undo of a queued check-in survives an offline restart', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server);
  const phone = await openPhone({ user: mina });
  await waitForCachedText(phone.page, 'Read 20 pages');
  await phone.goOffline();
  await checkInToPact(phone.page, 'custom');

  await undoFromHome(phone.page);
  await phone.restart();
  await expect(phone.page.getByText('0 of 1 kept')).toBeVisible();

  const undoResponse = phone.page.waitForResponse(
    (response) => response.request().method() === 'DELETE' && response.ok(),
  );
  await phone.goOnline();
  await undoResponse;
  expect(await getFirstDay(mina, pact.id)).toMatchObject({ status: 'pending', checkIn: null });
});

test('"I slipped" takes the check-in back, and the pet answers', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, pact } = await createRunningPact(server, { habit: { type: 'quit' } });
  await clock.set('2027-01-19T20:00:00-05:00');
  await checkIn(mina, pact);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });

  await page.getByRole('button', { name: /^Kept at .* · Slipped\?$/ }).click();
  await pressButton(page, 'Yes, I slipped');

  await expect(page.getByRole('dialog', { name: 'Mochi is right here' })).toBeVisible();
  await expect.poll(() => getFirstDay(mina, pact.id)).toMatchObject({ checkIn: null });
});
