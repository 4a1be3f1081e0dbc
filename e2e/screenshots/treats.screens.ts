import { expect } from '@playwright/test';

import { buildFriend, buildPactSummary, NOW } from '@test/builders';
import { buildTreat } from '@test/treatBuilders';

import { captureState } from '../support/captureState';
import { createFinishedRound } from '../support/finishedRound';
import { test } from '../support/fixtures';
import { createUser } from '../support/scenarios';

const OPEN_TREATS = [
  buildTreat({ mealTime: '2027-01-23T16:00:00.000Z' }),
  buildTreat({
    id: 'treat-2',
    direction: 'owing',
    pact: buildPactSummary({ title: 'No sugar after dinner, not even at weekends' }),
    stakes: { text: 'Korean barbecue for the whole table', amountNote: 'up to $20 each' },
    recipients: ['Alexandria Montgomery', 'Theo', 'Joon', 'Sam'].map((displayName) =>
      buildFriend({ displayName }),
    ),
    isFinal: false,
  }),
];
const DONE_TREAT = buildTreat({
  id: 'treat-3',
  direction: 'owing',
  recipients: [buildFriend()],
  doneAt: NOW,
  doneBy: buildFriend(),
});

test('a treat from the Pacts tab to done', async ({ server, clock, openPhone }) => {
  const { mina } = await createFinishedRound(server, clock);
  const phone = await openPhone({ user: mina, path: '/pacts' });
  const { page } = phone;
  const banner = page.getByRole('button', { name: /^1 treat/ });
  await expect(banner).toBeVisible();
  await captureState(page, 'pacts-treat-banner');
  await banner.click();
  await page.getByRole('button', { name: /^Mark as done/ }).click();
  await expect(page.getByText(/^You marked it done/)).toBeVisible();
  await captureState(page, 'treats-settled');
  await phone.goOffline();
  await captureState(page, 'treats-offline');
});

test('loading, failed, empty and full', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina'), path: '/me' });
  const { page } = phone;
  const routeTreats = (handler) => page.route(/\/me\/treats/, handler);

  await routeTreats(() => {});
  await page.getByText('Treat list').click();
  await captureState(page, 'treats-loading');

  await routeTreats((route) => route.fulfill({ status: 400, json: { code: 'internal_error' } }));
  await phone.restart('/treats');
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureState(page, 'treats-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No treats yet')).toBeVisible();
  await captureState(page, 'treats-empty');

  await routeTreats((route) => {
    const items = route.request().url().includes('status=open') ? OPEN_TREATS : [DONE_TREAT];
    return route.fulfill({ json: { items, nextCursor: null } });
  });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('Theo treats you')).toBeVisible();
  await captureState(page, 'treats');
});
