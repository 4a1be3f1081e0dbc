import { expect } from '@playwright/test';

import { dismissMissedDay, leaveMessage } from './steps/missedDay';
import { test } from './support/fixtures';
import { createRunningPact } from './support/runningPact';

test('acceptance 5: a friend’s message appears before the miss notice', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina, joon, round } = await createRunningPact(server);
  await clock.advance({ days: 1 });
  await leaveMessage(joon, mina, round, { text: 'Fresh start today!' });

  const { page } = await openPhone({ user: mina });

  await expect(page.getByText(/Fresh start today|had no check-in/)).toHaveText([
    'Fresh start today!',
    'Read 20 pages had no check-in on Tuesday.',
  ]);
});

test('the missed-day screen appears once, even when it is left offline', async ({
  server,
  clock,
  openPhone,
}) => {
  const { mina } = await createRunningPact(server);
  await clock.advance({ days: 1 });
  const phone = await openPhone({ user: mina });
  const { page } = phone;
  await expect(page.getByText('Mochi has a few words for you')).toBeVisible();

  await phone.goOffline();
  await dismissMissedDay(page);
  await phone.goOnline();

  await expect.poll(() => mina.api.get('/me/misses')).toEqual({ misses: [] });
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
});
