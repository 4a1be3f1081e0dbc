import { expect, type Page } from '@playwright/test';

import { captureSection } from '../steps/captureStates';
import { openDemoPact } from '../steps/demoPact';
import { openCheerSheet, scrollPactDetail } from '../steps/pactDetail';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createPact, createUser, joinPact, requestToJoin } from '../support/scenarios';

const LARGE_PACT = {
  title: 'The Riverside Neighbourhood Running Club',
  email: 'alexandria@example.com',
};

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureState(page, name);
  await page.touchscreen.tap(160, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('pact detail and its sheets', async ({ server, openPhone }) => {
  const { page } = await openDemoPact(server, openPhone, { title: 'Early Birds' });
  await expect(page.getByText('This week')).toBeVisible();
  await captureState(page, 'detail');
  await captureSheet(page, 'Rules', 'detail-rules');
  await captureSheet(page, /^\d+ members$/, 'detail-members');
  await captureSheet(page, 'Past rounds', 'detail-past-rounds');
  await captureSheet(page, /^Joon, .*Kept$/, 'detail-day-kept');
  await captureSheet(page, /^You, .*Day off$/, 'detail-day-off');
  await page.getByRole('button', { name: 'Previous week' }).click();
  await captureState(page, 'detail-previous-week');
  await captureSheet(page, /Missed$/, 'detail-day-missed');
});

test('the morning wall and the cheer sheet', async ({ server, openPhone }) => {
  const { page } = await openDemoPact(server, openPhone, { title: 'Early Birds' });
  await expect(page.getByText('This week')).toBeVisible();
  await expect(page.getByText(/got up first/).first()).toBeVisible();
  await captureSection(page, 'Morning wall', 'detail-wall');
  await captureSheet(page, 'More about Joon’s check-in', 'detail-check-in-menu');
  const sheet = await openCheerSheet(page, 'Joon');
  await sheet.getByRole('button', { name: 'Proud of you!' }).click();
  await captureState(page, 'cheer');
  await sheet.getByRole('textbox').fill('🎉'.repeat(141));
  await captureState(page, 'cheer-too-long');
});

test('another week while it loads, and offline', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server, { roundDays: 14 });
  await checkIn(mina, pact);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  await page.route('**/grid?**', () => {});
  await phone.restart(`/pact/${pact.id}`);
  await page.getByRole('button', { name: 'Next week' }).click();
  await captureState(page, 'detail-week-loading');
  await phone.goOffline();
  await captureState(page, 'detail-week-offline');
});

test('a workout pact', async ({ server, openPhone }) => {
  const { page } = await openDemoPact(server, openPhone, { title: 'Gym Buddies' });
  await page.getByRole('button', { name: 'Previous week' }).click();
  await scrollPactDetail(page, 380);
  await captureState(page, 'detail-workout-grid');
});

test('thirty members', async ({ server, openPhone }) => {
  const { page } = await openDemoPact(server, openPhone, LARGE_PACT);
  await expect(page.getByText('This week')).toBeVisible();
  await captureState(page, 'detail-large');
  await captureSheet(page, '30 members', 'detail-large-members');
  await page.getByRole('button', { name: 'Show all 30' }).click();
  await scrollPactDetail(page, 400);
  await captureState(page, 'detail-large-expanded');
});

test('a name that fits only below its avatar', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server);
  await joinPact(await createUser(server, 'Christopher'), pact, mina);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await expect(page.getByText('This week')).toBeVisible();
  await captureState(page, 'detail-medium-name');
});

test('recruiting, requests and the start of a round', async ({ server, openPhone }) => {
  const mina = await createUser(server, 'Mina');
  const pact = await createPact(mina, { maxMembers: 3, roundDays: 14, holidayRegion: 'KR' });
  const phone = await openPhone({ user: mina, path: `/pact/${pact.id}/start` });
  const { page } = phone;
  await expect(page.getByText('It takes two')).toBeVisible();
  await captureState(page, 'start-needs-friend');
  await phone.restart(`/pact/${pact.id}/requests`);
  await expect(page.getByText('No one’s waiting')).toBeVisible();
  await captureState(page, 'requests-empty');

  await joinPact(await createUser(server, 'Joon', { pet: { species: 'cat' } }), pact, mina);
  for (const name of ['Sora', 'Alexandria Featherstone', 'Noah']) {
    await requestToJoin(await createUser(server, name), pact);
  }
  await expect(page.getByRole('button', { name: 'Approve Noah' })).toBeVisible();
  await captureState(page, 'requests');
  await phone.restart(`/pact/${pact.id}`);
  await expect(page.getByText('See all 3 requests')).toBeVisible();
  await captureState(page, 'detail-recruiting');
  await page.getByRole('button', { name: 'Start round', exact: true }).click();
  await expect(page.getByText('First day', { exact: true })).toBeVisible();
  await captureState(page, 'start-round');

  await joinPact(await createUser(server, 'Ada'), pact, mina);
  await phone.restart(`/pact/${pact.id}/requests`);
  await expect(page.getByText(/places are taken/)).toBeVisible();
  await captureState(page, 'requests-full');
});

test('a pending request and a pact that is closed to the viewer', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server);
  const sora = await createUser(server, 'Sora');
  await requestToJoin(sora, pact);
  const { page } = await openPhone({ user: sora, path: `/pact/${pact.id}` });
  await expect(page.getByText(/has your request/)).toBeVisible();
  await captureState(page, 'detail-requested');

  await mina.api.post(`/pacts/${pact.id}/requests/${sora.id}/deny`);
  await expect(page.getByText('This pact isn’t open to you')).toBeVisible();
  await captureState(page, 'detail-unavailable');
});

test('loading, error, empty and offline', async ({ server, openPhone }) => {
  const { mina, pact } = await createRunningPact(server);
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  await page.route('**/pacts/**', () => {});
  await page.getByRole('button', { name: /^Read 20 pages, / }).click({ position: { x: 20, y: 8 } });
  await expect(page.getByLabel('Loading').first()).toBeVisible();
  await captureState(page, 'detail-loading');

  await page.route('**/pacts/**', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } }),
  );
  await phone.restart(`/pact/${pact.id}`);
  await expect(page.getByText('That didn’t load').first()).toBeVisible();
  await captureState(page, 'detail-error');

  await page.unroute('**/pacts/**');
  await phone.restart(`/pact/${pact.id}`);
  await expect(page.getByText('No seals yet')).toBeVisible();
  await captureSection(page, 'Check-ins', 'detail-empty-feed');

  await phone.goOffline();
  await page.getByRole('button', { name: /^Check in · / }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Check in', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureSection(page, 'Check-ins', 'detail-offline-unsent');
});
