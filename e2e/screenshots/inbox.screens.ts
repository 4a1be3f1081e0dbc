import { expect } from '@playwright/test';

import { buildFriend, buildPactSummary } from '@test/builders';
import { buildInboxItem } from '@test/inboxBuilders';

import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createUser } from '../support/scenarios';

const KINDS = [
  'cheer',
  'help_requested',
  'vote_opened',
  'join_requested',
  'meal_confirmed',
  'recap_ready',
  'round_started',
  'help_replied',
  'vote_resolved',
  'join_approved',
  'meal_proposed',
  'recap_revised',
  'ownership_received',
  'join_denied',
  'member_removed',
  'pact_ended',
] as const;

const items = KINDS.map((type, index) =>
  buildInboxItem({
    id: `item-${index}`,
    type,
    isRead: index > 2,
    pact: buildPactSummary({ title: index % 2 === 0 ? 'Early Birds' : 'No Sugar January' }),
    person:
      index % 2 === 0 ? buildFriend() : buildFriend({ displayName: 'Ada', species: 'rabbit' }),
    createdAt: new Date(Date.parse('2027-01-19T11:30:00Z') - index * 9_700_000).toISOString(),
  }),
);

test('the inbox in each state', async ({ server, openPhone }) => {
  const phone = await openPhone({ user: await createUser(server, 'Mina') });
  const { page } = phone;
  const bell = page.getByRole('button', { name: 'Inbox' });
  const backButton = page.getByRole('button', { name: 'Back', exact: true });

  await page.route('**/inbox', () => {});
  await bell.click();
  await captureState(page, 'inbox-loading');

  await phone.goOffline();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureState(page, 'inbox-offline');

  await page.unroute('**/inbox');
  await phone.goOnline();
  await phone.restart();
  await bell.click();
  await expect(page.getByText('All quiet for now')).toBeVisible();
  await captureState(page, 'inbox-empty');

  await backButton.click();
  await page.route('**/inbox', (route) =>
    route.fulfill({ json: { items, nextCursor: null, unreadCount: 3 } }),
  );
  await bell.click();
  await expect(page.getByText('Theo cheered you on')).toBeVisible();
  await captureState(page, 'inbox');

  await page.getByTestId('inbox-list').hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('The pact has ended')).toBeInViewport();
  await captureState(page, 'inbox-end');
});

test('an inbox that does not load', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina') });
  await page.route('**/inbox', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.getByRole('button', { name: 'Inbox' }).click();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await captureState(page, 'inbox-error');
});
