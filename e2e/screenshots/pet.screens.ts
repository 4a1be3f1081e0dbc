import { expect } from '@playwright/test';

import { captureLoadingAndError, captureRoute } from '../steps/captureStates';
import { checkInToPact, pressButton } from '../steps/checkIn';
import { finishFirstChat, getGiftButton, getNewChatButton, markPostcardsSeen } from '../steps/pet';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { createUser } from '../support/scenarios';

test('the gift, an adventure and the pet page', async ({ server, clock, openPhone }) => {
  const { mina } = await createRunningPact(server);
  await markPostcardsSeen(mina);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  await getGiftButton(page).click();
  await expect(page.getByText('A gift from Mochi')).toBeVisible();
  await captureState(page, 'gift-wrapped');

  await phone.goOffline();
  await pressButton(page, 'Unwrap');
  await expect(page.getByText(/Your gift is safe/)).toBeVisible();
  await captureState(page, 'gift-offline');

  await phone.goOnline();
  await pressButton(page, 'Try again');
  await expect(page.getByText('1 of 20 collected')).toBeVisible();
  await captureState(page, 'gift-revealed');

  await pressButton(page, 'Collection');
  await expect(page.getByRole('switch', { name: 'Bouncy ball' })).toBeVisible();
  await captureState(page, 'gift-collection');

  await pressButton(page, 'Back');
  await checkInToPact(page, 'custom');
  await expect(page.getByText(/back in/)).toBeVisible();
  await captureState(page, 'home-adventure');

  await clock.advance({ hours: 4 });
  const postcardButton = page.getByRole('button', { name: 'Read the new postcard' });
  await expect(postcardButton).toBeVisible();
  await captureState(page, 'home-postcard');

  await postcardButton.click();
  await expect(page.getByText('New in your album')).toBeVisible();
  await captureState(page, 'postcard-arrival');

  await pressButton(page, 'Album');
  await expect(page.getByText('2 of 13 places found')).toBeVisible();
  await captureState(page, 'postcard-album');

  await page.getByRole('button', { name: /^Sandy Cove/ }).click();
  await expect(page.getByText('2 more postcards to find here.')).toBeVisible();
  await captureState(page, 'postcard-destination');

  await phone.restart('/pet');
  await expect(page.getByText('Checked in early')).toBeVisible();
  await captureState(page, 'pet');
  await page.getByText('Tried a new kind of pact').scrollIntoViewIfNeeded();
  await captureState(page, 'pet-traits');

  await clock.set('2027-01-19T23:00:00-05:00');
  await phone.restart('/pet');
  await expect(page.getByRole('button', { name: 'Pet Mochi, who is asleep' })).toBeVisible();
  await captureState(page, 'pet-asleep');
});

test('the chat', async ({ server, clock, openPhone }) => {
  const sora = await createUser(server, 'Sora', { pet: { species: 'cat', name: 'Nabi' } });
  const phone = await openPhone({ user: sora });
  const { page } = phone;
  await getNewChatButton(page).click();
  await expect(page.getByRole('button', { name: 'Welcome to the world' })).toBeVisible();
  await captureState(page, 'pet-chat');

  await finishFirstChat(page);
  await captureState(page, 'pet-chat-finished');

  await server.queryDatabase(
    `INSERT INTO postcards (user_id, destination, visit_number, arrives_at)
     VALUES ($1, 'night-market', 1, '2027-01-20T08:00:00-05:00')`,
    [sora.id],
  );
  await phone.goOffline();
  await clock.advance({ days: 1, hours: 2 });
  await expect(page.getByText(/^Today’s chat will start/)).toBeVisible();
  await captureState(page, 'pet-chat-offline');

  await phone.goOnline();
  await expect(page.getByRole('radiogroup', { name: 'Mood' })).toBeVisible();
  await captureState(page, 'pet-chat-mood');
});

test('a long name, and the empty states', async ({ server, openPhone }) => {
  const pet = { name: 'Sir Wigglesworth' };
  const user = await createUser(server, 'Alexandria Montgomery', { pet });
  const phone = await openPhone({ user });
  const { page } = phone;
  await expect(getGiftButton(page)).toBeVisible();
  await captureState(page, 'pet-home-long-name');

  await captureRoute(phone, '/pet', 'Gift collection', 'pet-long-name');
  await captureRoute(phone, '/pet/collection', 'Decorations', 'gift-collection-empty');
  await captureRoute(phone, '/pet/album', '0 of 13 places found', 'postcard-album-empty');
  await captureRoute(phone, '/pet/postcard', 'No new postcards', 'postcard-none');
});

test('loading and error', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Sora') });
  await captureLoadingAndError(phone, /\/me\/pet/, {
    pet: '/pet',
    'pet-chat': '/pet/chat',
    'postcard-album': '/pet/album',
    'gift-collection': '/pet/collection',
  });
});
