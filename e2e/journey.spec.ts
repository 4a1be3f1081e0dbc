import { expect } from '@playwright/test';

import { requestToJoinByCode, waitForApproval } from './steps/join';
import { createSuggestedPact, openCreatedPact } from './steps/newPact';
import { approveRequest, sendCheer, startRoundFromDetail } from './steps/pactDetail';
import { signUpByEmail } from './steps/signIn';
import { test } from './support/fixtures';

// The other specs run with reduced motion. This one also exercises the animations.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('two friends make a pact, check in, cheer and see who treats', async ({
  server,
  clock,
  openPhone,
}) => {
  test.slow();
  const { page: minaPage } = await openPhone();
  const { page: joonPage } = await openPhone();

  await test.step('both sign in by e-mail and hatch a pet', async () => {
    await signUpByEmail(minaPage, server, { email: 'mina@example.com', displayName: 'Mina' });
    await signUpByEmail(joonPage, server, {
      email: 'joon@example.com',
      displayName: 'Joon',
      species: 'Cat',
      petName: 'Nabi',
    });
  });

  await test.step('Mina creates the pact, Joon joins and she starts the round', async () => {
    const code = await createSuggestedPact(minaPage, 'custom', { forfeit: 'Ramen night' });
    await openCreatedPact(minaPage);
    await requestToJoinByCode(joonPage, code);
    await approveRequest(minaPage, 'Joon');
    await waitForApproval(joonPage);
    await startRoundFromDetail(minaPage, 3);
  });

  await test.step('Mina checks in and Joon sees it live', async () => {
    await minaPage.getByRole('button', { name: /^Check in ·/ }).click();
    await minaPage.getByRole('dialog').getByLabel('Check in', { exact: true }).click();
    await expect(joonPage.getByText('Mina checked in')).toBeVisible();
  });

  await test.step('Joon cheers and Mina sees it live', async () => {
    await sendCheer(joonPage, 'Mina', 'Look at you go!');
    await expect(minaPage.getByText('Look at you go!').first()).toBeVisible();
  });

  await test.step('the round ends by itself and the recap names Joon', async () => {
    await clock.advance({ days: 3 });
    await minaPage.getByRole('button', { name: 'See recap', exact: true }).click();
    await expect(minaPage.getByRole('heading', { name: /Joon/ })).toBeVisible();
  });
});
