import { expect } from '@playwright/test';

import { captureSection } from '../steps/captureStates';
import { pressButton } from '../steps/checkIn';
import { requestDayOff, voteOnDayOff } from '../steps/dayOff';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createGroupPact } from '../support/groupPact';
import { createRunningPact } from '../support/runningPact';
import { checkIn } from '../support/scenarios';

test('asking for a day off', async ({ server, clock, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server, { roundDays: 14 });
  await clock.advance({ days: 1 });
  const phone = await openPhone({ user: mina, path: '/' });
  const { page } = phone;
  await pressButton(page, 'Why?');
  await captureState(page, 'day-off-from-miss');
  await pressButton(page, 'Ask for a day off');
  await page.getByRole('checkbox', { name: 'Today' }).click();
  await captureState(page, 'day-off-form');
  await pressButton(page, 'Ask for 2 days off');
  await expect(page.getByRole('textbox')).toBeFocused();
  await captureState(page, 'day-off-form-invalid');
  await pressButton(page, 'Feeling ill');
  await captureSection(page, 'What happens next', 'day-off-form-next-steps');
  await pressButton(page, 'Ask for 2 days off');
  await expect(page.getByText('Your friends are voting')).toBeVisible();
  await captureState(page, 'day-off-own');

  await voteOnDayOff(joon, page.url().split('/').at(-1) ?? '', 'yes');
  await expect(page.getByText('Time off granted')).toBeVisible();
  await captureState(page, 'day-off-approved');
  await pressButton(page, 'Open the pact');
  await expect(page.getByText('This week')).toBeVisible();
  await captureState(page, 'day-off-grid');
  await page.getByLabel('You, Wednesday 20 January: Excused').click();
  await captureState(page, 'day-off-day');
  await phone.restart('/calendar');
  await expect(page.getByText('Excused by your friends’ vote')).toBeVisible();
  await captureState(page, 'day-off-calendar');
  await phone.restart('/');
  await expect(page.getByText('Excused today')).toBeVisible();
  await captureState(page, 'day-off-card');
  await phone.restart(`/pact/${pact.id}/day-off`);
  await pressButton(page, 'Later days');
  await captureState(page, 'day-off-form-all-dates');
});

test('voting on a day off', async ({ server, clock, openPhone }) => {
  const { mina, joon, theo, ada, pact, round } = await createGroupPact(server, { roundDays: 1 });
  await checkIn(mina, pact);
  await clock.advance({ hours: 1 });
  const request = await requestDayOff(joon, round.id, [round.startDate]);
  const phone = await openPhone({ user: mina, path: '/' });
  const { page } = phone;
  const banner = page.getByRole('button', { name: /^Joon asks for time off/ });
  await expect(banner).toBeVisible();
  await captureState(page, 'day-off-home');
  await banner.click();
  await expect(page.getByText('Time off for Joon?')).toBeVisible();
  await captureState(page, 'day-off-vote');
  await phone.restart(`/pact/${pact.id}`);
  await expect(page.getByText('Joon asks for a day off')).toBeVisible();
  await captureState(page, 'day-off-requests');

  await clock.advance({ hours: 23 });
  await phone.restart(`/pact/${pact.id}/recap/${round.id}`);
  await expect(banner).toBeVisible();
  await captureState(page, 'day-off-recap');
  await page.getByRole('button', { name: /^Rank \d+, Joon/ }).click();
  await captureState(page, 'recap-why-day');
  for (const voter of [theo, ada]) await voteOnDayOff(voter, request.id, 'no');
  await phone.restart(`/day-off/${request.id}`);
  await expect(page.getByText('Not this time')).toBeVisible();
  await captureState(page, 'day-off-declined');
  await phone.restart('/inbox');
  await expect(page.getByText('Joon asks for time off')).toBeVisible();
  await captureState(page, 'day-off-inbox');
  await phone.restart(`/pact/${pact.id}/day-off`);
  await expect(page.getByText('No days to take off')).toBeVisible();
  await captureState(page, 'day-off-empty');
});

test('a tied day off', async ({ server, clock, openPhone }) => {
  const { mina, joon, theo, round } = await createGroupPact(server);
  const request = await requestDayOff(joon, round.id, [round.startDate]);
  await voteOnDayOff(mina, request.id, 'yes');
  await voteOnDayOff(theo, request.id, 'no');
  await clock.advance({ hours: 25 });
  const { page } = await openPhone({ user: mina, path: `/day-off/${request.id}` });
  await expect(page.getByText('It’s a tie, so nothing changes')).toBeVisible();
  await captureState(page, 'day-off-tie');
});
