import { expect } from '@playwright/test';

import {
  checkInToPact,
  enterBaseline,
  enterWeight,
  openCheckInSheet,
  pressButton,
} from '../steps/checkIn';
import { captureSection } from '../steps/captureStates';
import { captureState } from '../support/captureState';
import { test } from '../support/fixtures';
import { createRunningPact } from '../support/runningPact';
import { checkIn, createPact, createUser, joinPact, startRound } from '../support/scenarios';

const SPECIES = ['shiba', 'cat'];

test('wake', async ({ server, clock, openPhone }) => {
  const { mina, pact } = await createRunningPact(server, {
    title: 'Early Birds',
    habit: { type: 'wake', time: '07:00' },
  });
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await expect(page.getByText('Next check-in opens in')).toBeVisible();
  await captureState(page, 'wake-upcoming');

  await clock.set('2027-01-20T06:52:00-05:00');
  await expect(page.getByText('Time left to check in')).toBeVisible();
  await captureSection(page, 'Time left to check in', 'wake-open');

  await checkInToPact(page, 'wake');
  await captureSection(page, 'Next check-in opens in', 'wake-kept');
});

test('quit', async ({ server, clock, openPhone }) => {
  const terms = { title: 'No Sugar', habit: { type: 'quit' }, roundDays: 7 };
  const { mina, pact } = await createRunningPact(server, terms);
  for (const date of [19, 20, 21]) {
    await clock.set(`2027-01-${date}T20:00:00-05:00`);
    await checkIn(mina, pact);
  }
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await expect(page.getByText('Watch your savings grow')).toBeVisible();
  await captureState(page, 'savings-empty');

  await pressButton(page, 'Set a daily amount');
  await page.getByRole('textbox').fill('4,500');
  await pressButton(page, 'Save');
  await captureState(page, 'savings-error');

  await page.getByRole('textbox').fill('4,50');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'savings');
});

test('workout', async ({ server, clock, openPhone }) => {
  const { mina, joon, pact } = await createRunningPact(server, {
    title: 'Gym Buddies',
    habit: { type: 'workout', weeklyTarget: 3, targetMinutes: 30 },
    roundDays: 14,
  });
  const sessions = { 19: [mina, joon], 21: [joon], 23: [mina, joon], 26: [mina, joon], 27: [mina] };
  for (const [date, members] of Object.entries(sessions)) {
    await clock.set(`2027-01-${date}T18:00:00-05:00`);
    for (const member of members) await checkIn(member, pact, { minutes: 45 });
  }
  await clock.advance({ days: 1 });
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await expect(page.getByText('One to go')).toBeVisible();
  await captureState(page, 'workout');

  const sheet = await openCheckInSheet(page);
  await captureState(page, 'workout-form');

  await pressButton(sheet, 'Check in');
  await expect(sheet).toBeHidden();
  await captureState(page, 'workout-met');

  await pressButton(page, 'Earlier workouts');
  await captureSection(page, 'Week 1 of 2', 'workout-past-week');
});

test('weight form', async ({ server, openPhone }) => {
  const terms = { title: 'Lighter Together', habit: { type: 'weight' } };
  const { mina, pact } = await createRunningPact(server, terms);
  const { page } = await openPhone({ user: mina, path: `/pact/${pact.id}` });
  await expect(page.getByText('No weigh-ins yet')).toBeVisible();
  await captureState(page, 'weight-empty');

  const sheet = await openCheckInSheet(page);
  await captureState(page, 'weight-baseline');

  await enterBaseline(sheet, '80');
  await enterWeight(sheet, '780');
  await pressButton(sheet, 'Weigh in');
  await captureState(page, 'weight-form-error');

  await enterWeight(sheet, '78,5');
  await captureState(page, 'weight-form');

  await pressButton(sheet, 'Weigh in');
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: /^Your starting weight/ }).click();
  await captureState(page, 'weight-baseline-correction');
});

for (const memberCount of [4, 30]) {
  test(`weight chart of ${memberCount} members`, async ({ server, clock, openPhone }) => {
    const names = ['Mina', 'Joon', 'Ada', 'Maximiliana Featherstone'];
    const members = [];
    for (let index = 0; index < memberCount; index++) {
      const pet = { species: SPECIES[index % SPECIES.length] };
      members.push(await createUser(server, names[index] ?? `Friend ${index}`, { pet }));
    }
    const [owner, ...friends] = members;
    await server.queryDatabase(`UPDATE users SET pro_until = '2028-01-01' WHERE id = $1`, [
      owner.id,
    ]);
    const terms = { title: 'Lighter Together', habit: { type: 'weight' }, maxMembers: memberCount };
    const pact = await createPact(owner, terms);
    for (const friend of friends) await joinPact(friend, pact, owner);
    await startRound(owner, pact, 14);
    for (const dayNumber of [1, 2, 3, 4]) {
      for (const [index, member] of members.entries()) {
        const tenths = Math.round(dayNumber * (3 * Math.sin(index * 2 - 1) - 2)) + (dayNumber % 2);
        const isSkipped = index === 1 && dayNumber === 2;
        if (!isSkipped) await checkIn(member, pact, { weightPctChange: tenths / 10 });
      }
      await clock.advance({ days: 2 });
    }
    const { page } = await openPhone({ user: owner, path: `/pact/${pact.id}` });
    await page
      .getByLabel(/^Chart of/)
      .evaluate((chart) => chart.scrollIntoView({ block: 'center' }));
    await captureState(page, `weight-chart-${memberCount}-members`);
  });
}
