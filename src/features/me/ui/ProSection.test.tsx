import { screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildInboxItem } from '@test/inboxBuilders';
import { pressButtons } from '@test/newPactSteps';
import { buildProUser, buildReferrals } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

test('opens the Paywall from the subscription row', async () => {
  const app = await renderApp('/me');
  await pressButtons('Subscription');
  expect(app.getPathname()).toBe('/paywall');
});

test('reports the result of a restore', async () => {
  await renderApp('/me');
  await pressButtons('Restore purchases');
  expect(await screen.findByText(/We found no subscription/)).toBeOnTheScreen();
});

test('shows the referral progress', async () => {
  apiMock.onGet('/me/referrals').reply(200, buildReferrals({ checkedInCount: 2 }));
  await renderApp('/me');
  expect(await screen.findByText('2 of 3 friends towards 7 days of Pro')).toBeOnTheScreen();
});

test('shows Pro as soon as the reward arrives', async () => {
  await renderApp('/me');
  await screen.findByText(/^Free plan/);
  const user = buildProUser({ pro: { isActive: true, source: 'referral', subscription: null } });
  apiMock.onGet('/me').reply(200, user);
  const item = buildInboxItem({ type: 'referral_rewarded', proUntil: user.proUntil! });
  await emitSocketEvent('inbox:new', item);
  expect(await screen.findByText(/for inviting friends/)).toBeOnTheScreen();
});
