import { expect } from '@playwright/test';

import { checkInToPact, pressButton } from './steps/checkIn';
import {
  finishFirstChat,
  getGiftButton,
  getNewChatButton,
  markPostcardsSeen,
  unwrapGift,
} from './steps/pet';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';
import { createPact, createUser } from './support/scenarios';

test('the gift and the chat come once a day, and again at midnight', async ({
  server,
  clock,
  openPhone,
}) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina') });
  const { page } = phone;
  await unwrapGift(page);
  await expect(page.getByRole('heading', { name: 'Bouncy ball' })).toBeVisible();
  await pressButton(page, 'Done');
  await getNewChatButton(page).click();
  await finishFirstChat(page);

  await phone.restart();
  await clock.set('2027-01-19T23:58:00-05:00');
  await expect(page.getByRole('button', { name: 'Chat with Mochi', exact: true })).toBeVisible();
  await expect(getGiftButton(page)).toBeHidden();

  await clock.set('2027-01-19T23:59:57-05:00');
  await unwrapGift(page);
  await expect(page.getByRole('heading', { name: 'Rainbow seal' })).toBeVisible();
  await pressButton(page, 'Done');
  await getNewChatButton(page).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await expect(page.getByText('A cheerleader')).toBeVisible();
  await expect(page.getByRole('radiogroup', { name: 'Mood' })).toBeVisible();
});

test('a move west gives no second gift or chat', async ({ server, clock, openPhone }) => {
  await clock.set('2027-01-20T09:00:00+09:00');
  const user = await createUser(server, 'Mina', { timeZone: 'Asia/Seoul' });
  const { page: seoulPage } = await openPhone({ user });
  await unwrapGift(seoulPage);
  await pressButton(seoulPage, 'Done');
  await getNewChatButton(seoulPage).click();
  await finishFirstChat(seoulPage);
  await seoulPage.close();

  const { page } = await openPhone({ user, timeZone: 'America/Los_Angeles' });
  await expect.poll(() => user.api.get('/me')).toMatchObject({ timeZone: 'America/Los_Angeles' });
  await clock.set('2027-01-20T09:00:00-08:00');
  const chatButton = page.getByRole('button', { name: 'Chat with Mochi', exact: true });
  await expect(chatButton).toBeVisible();
  await expect(getGiftButton(page)).toBeHidden();
  await chatButton.click();
  await expect(page.getByText(/^That’s today’s chat/)).toBeVisible();
});

test('a check-in starts an adventure that brings a postcard', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina } = await createRunningPact(server);
  await markPostcardsSeen(mina);
  const { page } = await openPhone({ user: mina });
  await checkInToPact(page, 'custom');
  await expect(page.getByText(/^Sandy Cove · back in/)).toBeVisible();

  await clock.advance({ hours: 4 });
  const postcardButton = page.getByRole('button', { name: 'Read the new postcard' });
  await postcardButton.click();
  await expect(page.getByText(/I dug a hole and the sea moved in/)).toBeVisible();
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'About Mochi' })).toBeVisible();
  await expect(postcardButton).toBeHidden();

  await pressButton(page, 'About Mochi');
  await page.getByRole('button', { name: /^Postcard album/ }).click();
  await expect(page.getByRole('button', { name: 'Sandy Cove, 1 of 3 postcards' })).toBeVisible();
});

test('a second kind of pact makes a gentle pet curious', async ({ server, openPhone }) => {
  const mina = await createUser(server, 'Mina');
  await createPact(mina);
  const { page } = await openPhone({ user: mina });
  await pressButton(page, 'About Mochi');
  await expect(page.getByText(/^Mochi strolls slowly/)).toBeVisible();
  await pressButton(page, 'Back');

  await createPact(mina, { habit: { type: 'quit' } });
  await pressButton(page, 'About Mochi');
  await expect(page.getByText(/^Mochi sniffs every corner/)).toBeVisible();
  await expect(page.getByText('Tried a new kind of pact')).toHaveCount(2);
});
