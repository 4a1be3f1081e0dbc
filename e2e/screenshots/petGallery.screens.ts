import { expect } from '@playwright/test';

import gifts from '@/shared/i18n/en/gifts.json';
import postcards from '@/shared/i18n/en/postcards.json';

import { pressButton } from '../steps/checkIn';
import { markPostcardsSeen, unwrapGift } from '../steps/pet';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createUser } from '../support/scenarios';

const GIFT_COUNT = 20;
const DESTINATIONS = Object.keys(postcards.destinations);

for (const species of ['shiba', 'cat', 'rabbit', 'panda']) {
  test(`each expression of the ${species}`, async ({ server, clock, openPhone }) => {
    const { mina, joon, pact } = await createRunningPact(server);
    await markPostcardsSeen(mina);
    await server.queryDatabase('UPDATE pets SET species = $2, gift_ids = $3 WHERE user_id = $1', [
      mina.id,
      species,
      Object.keys(gifts.decorations),
    ]);
    const { page } = await openPhone({ user: mina });
    await expect(page.getByRole('button', { name: /^Check in:/ })).toBeVisible();
    await captureState(page, `gallery-${species}-idle`);

    await clock.set('2027-01-19T12:00:00-05:00');
    await checkIn(joon, pact);
    await expect(page.getByText('1 of 2 checked in')).toBeVisible();
    await captureState(page, `gallery-${species}-happy`);

    // An unseen miss would open the missed-day screen over Home.
    await page.route('**/home', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), hasUnseenMiss: false } });
    });
    await clock.set('2027-01-20T02:00:00-05:00');
    await expect(page.getByText(/^Zzz/)).toBeVisible();
    await captureState(page, `gallery-${species}-sleepy`);

    await clock.set('2027-01-20T18:30:00-05:00');
    await expect(page.getByText(/^Zzz/)).toBeHidden();
    await captureState(page, `gallery-${species}-caring`);
  });
}

test('every postcard', async ({ server, openPhone }) => {
  const mina = await createUser(server, 'Mina');
  const joon = await createUser(server, 'Joon', { pet: { species: 'cat' } });
  await server.queryDatabase(
    `INSERT INTO postcards (user_id, destination, visit_number, friend_id, arrives_at)
     SELECT $1, destination, 1, CASE WHEN destination = 'friendship' THEN $2::uuid END,
       timestamptz '2027-01-05T12:00:00-05:00' + index * interval '1 day'
     FROM unnest($3::text[]) WITH ORDINALITY AS trips (destination, index)`,
    [mina.id, joon.id, DESTINATIONS],
  );
  const { page } = await openPhone({ user: mina, path: '/pet/postcard' });
  for (const [index, destination] of DESTINATIONS.entries()) {
    if (index > 0) await pressButton(page, 'Next postcard');
    await expect(page.getByText(`${index + 6} Jan 2027`)).toBeVisible();
    await captureState(page, `gallery-postcard-${destination}`);
  }

  await pressButton(page, 'Album');
  await expect(page.getByText('13 of 13 places found')).toBeVisible();
  await captureState(page, 'gallery-album');
});

test('every gift', async ({ server, clock, openPhone }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina') });
  await clock.set('2027-01-19T12:00:00-05:00');
  for (let giftNumber = 1; giftNumber <= GIFT_COUNT; giftNumber++) {
    await unwrapGift(page);
    await captureState(page, `gallery-gift-${String(giftNumber).padStart(2, '0')}`);
    await pressButton(page, 'Done');
    await clock.advance({ days: 1 });
  }

  await unwrapGift(page);
  await captureState(page, 'gallery-gift-ticket');
  await pressButton(page, 'Collection');
  await expect(page.getByRole('switch', { name: 'Kite' })).toBeVisible();
  await captureState(page, 'gallery-collection');
});
