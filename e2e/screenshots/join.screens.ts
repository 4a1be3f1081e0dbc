import { expect, type Page } from '@playwright/test';

import type { Terms } from '@/shared/api/types';

import { agreeToRules } from '../steps/join';
import { chooseOption, createSuggestedPact } from '../steps/newPact';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createPact, createUser, joinPact, requestToJoin } from '../support/scenarios';
import type { TestServer } from '../support/testServer';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const LONG_TITLE = 'Up before the sun, every single weekday';
const LONG_PUBLIC_URL = 'https://pawpact-production.eu-central.apps.example.com/friends';

async function createInvitation(server: TestServer, terms: Partial<Terms> = {}) {
  const owner = await createUser(server, 'Mina');
  const friend = await createUser(server, 'Theo', { pet: { species: 'cat' } });
  const pact = await createPact(owner, {
    title: 'Early Birds',
    habit: { type: 'wake', time: '07:00' },
    days: [1, 2, 3, 4, 5],
    holidayRegion: 'US',
    roundDays: 14,
    stakes: { text: 'Brunch for everyone', amountNote: '$15 each' },
    ...terms,
  });
  return { owner, friend, pact, path: `/join/${pact.invite?.code}` };
}

async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureState(page, name);
}

test('invite after creating', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createUser(server, 'Mina') });
  await createSuggestedPact(page, 'wake');
  await captureState(page, 'invite-created');
});

test('invite from the pact', async ({ server, openPhone }) => {
  const { owner, friend, pact } = await createInvitation(server);
  await joinPact(friend, pact, owner);
  await requestToJoin(await createUser(server, 'Ava'), pact);
  const { page } = await openPhone({ user: owner, path: `/pact/${pact.id}/invite` });
  await captureWithText(page, 'Who’s in', 'invite');
});

test('invite with a long link', async ({ server, openPhone }) => {
  const { owner, pact } = await createInvitation(server);
  const { page, restart } = await openPhone({ user: owner });
  await page.route(`**/pacts/${pact.id}`, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(server.url, LONG_PUBLIC_URL);
    await route.fulfill({ response, body });
  });
  await restart(`/pact/${pact.id}/invite`);
  await captureWithText(page, LONG_PUBLIC_URL, 'invite-long-link');
});

test('a full pact', async ({ server, openPhone }) => {
  const invitation = await createInvitation(server, { title: LONG_TITLE, maxMembers: 2 });
  const { owner, friend, pact, path } = invitation;
  await joinPact(friend, pact, owner);
  const invitePath = `/pact/${pact.id}/invite`;
  const ownerPhone = await openPhone({ user: owner, path: invitePath, viewport: SMALL_VIEWPORT });
  await captureWithText(ownerPhone.page, 'Every seat is taken', 'invite-full-small');
  const visitor = await createUser(server, 'Ava');
  const { page } = await openPhone({ user: visitor, path, viewport: SMALL_VIEWPORT });
  await captureWithText(page, 'This pact is full', 'join-full-small');
});

test('an ended pact', async ({ server, database, openPhone }) => {
  const { owner, friend, pact, path } = await createInvitation(server);
  await database.client.query("UPDATE pacts SET state = 'ended' WHERE id = $1", [pact.id]);
  const ownerPhone = await openPhone({ user: owner, path: `/pact/${pact.id}/invite` });
  await captureWithText(ownerPhone.page, 'This pact has ended', 'invite-ended');
  const { page } = await openPhone({ user: friend, path });
  await captureWithText(page, 'This pact has ended', 'join-ended');
});

test('entering a code', async ({ server, openPhone }) => {
  const user = await createUser(server, 'Theo');
  const { page, restart, goOffline } = await openPhone({ user, path: '/enter-code' });
  await captureWithText(page, 'Got an invite?', 'enter-code');
  await page.getByRole('textbox').fill('AAA 222');
  await chooseOption(page, 'Find invite');
  await captureWithText(page, 'No pact has that code', 'enter-code-unknown');
  await restart('/join/AAA222');
  await captureWithText(page, 'We can’t find that invite', 'join-unknown');
  await goOffline();
  await restart('/join/BBB333');
  await captureWithText(page, 'You’re offline', 'join-offline');
});

test('a request', async ({ server, clock, openPhone }) => {
  await clock.set('2027-02-08T12:00:00Z');
  const { owner, friend, pact, path } = await createInvitation(server);
  const { page, restart } = await openPhone({ user: friend, path });
  await captureWithText(page, 'The rules', 'join');
  await agreeToRules(page);
  await captureState(page, 'join-pending');
  await owner.api.post(`/pacts/${pact.id}/requests/${friend.id}/deny`);
  await captureWithText(page, 'Not this time', 'join-denied');
  await joinPact(friend, pact, owner);
  await restart(path);
  await captureWithText(page, 'You’re already in', 'join-member');
});

test('loading', async ({ server, openPhone }) => {
  const { owner, pact, path } = await createInvitation(server);
  const { page, restart } = await openPhone({ user: owner });
  // A handler that never answers leaves the request pending.
  await page.route(/\/(invites|pacts)\/[^/]+$/, () => {});
  for (const [name, screenPath] of [
    ['join-loading', path],
    ['invite-loading', `/pact/${pact.id}/invite`],
  ]) {
    await restart(screenPath);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureState(page, name);
  }
});
