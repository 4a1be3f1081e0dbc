import { Linking } from 'react-native';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Billing } from '@/shared/adapters/Billing';
import { apiMock } from '@test/apiMock';
import { buildSession } from '@test/builders';
import { createFakeBilling, ENTITLEMENT } from '@test/fakeBilling';
import { pressButtons } from '@test/newPactSteps';
import { buildProUser } from '@test/proBuilders';
import { mockReceiptRedemption, startTrial } from '@test/proSteps';
import { renderApp } from '@test/renderApp';

function renderPaywall(overrides: Partial<Billing> = {}) {
  return renderApp('/paywall', { adapters: { billing: createFakeBilling(overrides) } });
}

test('lists the selected benefit first', async () => {
  await renderApp('/paywall?benefit=moodClues');
  expect((await screen.findAllByRole('listitem'))[0]).toHaveTextContent(/Mood clues/);
});

test('ignores an unknown benefit', async () => {
  await renderApp('/paywall?benefit=teleport');
  expect(await screen.findByText('Go further together')).toBeOnTheScreen();
});

test('preselects the yearly plan with the store’s price and trial', async () => {
  await renderPaywall();
  const name = 'Yearly, 7 days free, then $29.99 a year';
  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test('buys the selected plan', async () => {
  mockReceiptRedemption();
  const { adapters } = await renderPaywall();
  fireEvent.press(await screen.findByRole('radio', { name: 'Monthly, $4.99 a month' }));
  await pressButtons('Subscribe');
  await screen.findByText('Welcome to Pro!');
  expect(adapters.billing.purchase).toHaveBeenCalledWith('monthly');
});

test('disables the purchase while the plans load', async () => {
  await renderPaywall({ getPlans: () => new Promise(() => {}) });
  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('says when the prices fail to load', async () => {
  const getPlans = () => Promise.reject(new Error('The store is unreachable.'));
  await renderPaywall({ getPlans });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await screen.findByText('The prices didn’t load.')).toBeOnTheScreen();
});

test('disables the purchase offline', async () => {
  const { setOnline } = await renderPaywall();
  const button = await screen.findByRole('button', { name: 'Start 7-day free trial' });
  await setOnline(false);
  expect(button).toBeDisabled();
});

test.each([
  ['cancelled', /You haven’t been charged/],
  ['failed', /The payment didn’t go through/],
  ['pending', /Waiting for approval/],
  ['unavailable', /Purchases aren’t available yet/],
] as const)('shows the outcome %s', async (outcome, expectedText) => {
  await renderPaywall({ purchase: async () => ({ outcome }) });
  await startTrial();
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('reports a store that rejects', async () => {
  await renderPaywall({ purchase: () => Promise.reject(new Error('The store timed out.')) });
  await startTrial();
  expect(await screen.findByText(/We couldn’t reach the store/)).toBeOnTheScreen();
});

test('says that a purchase is safe when its receipt does not reach the server', async () => {
  apiMock.onPost('/me/purchases').networkError();
  await renderPaywall();
  await startTrial();
  expect(await screen.findByText('Your purchase is safe')).toBeOnTheScreen();
});

test('sends the receipt again on a retry', async () => {
  apiMock.onPost('/me/purchases').networkError();
  await renderPaywall({ restore: async () => ENTITLEMENT });
  await startTrial();
  await screen.findByText('Your purchase is safe');
  mockReceiptRedemption();
  await pressButtons('Try again');
  expect(await screen.findByText('Welcome to Pro!')).toBeOnTheScreen();
});

test('keeps the offer hidden during a retry', async () => {
  apiMock.onPost('/me/purchases').networkError();
  await renderPaywall({ restore: () => new Promise(() => {}) });
  await startTrial();
  await pressButtons('Try again');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy());
});

test('keeps the offer hidden when the store fails during a retry', async () => {
  apiMock.onPost('/me/purchases').networkError();
  const restore = jest.fn(() => Promise.reject(new Error('The store timed out.')));
  await renderPaywall({ restore });
  await startTrial();
  await pressButtons('Try again');
  await waitFor(() => expect(restore).toHaveBeenCalled());
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Your purchase is safe')).toBeOnTheScreen();
});

test('restores a subscription', async () => {
  mockReceiptRedemption();
  await renderPaywall({ restore: async () => ENTITLEMENT });
  await pressButtons('Restore');
  expect(await screen.findByText('Welcome to Pro!')).toBeOnTheScreen();
});

test('says when there is nothing to restore', async () => {
  await renderPaywall();
  await pressButtons('Restore');
  expect(await screen.findByText(/We found no subscription/)).toBeOnTheScreen();
});

test('gives the reason for a refused receipt', async () => {
  apiMock.onPost('/me/purchases').reply(409, { code: 'receipt_in_use', message: '' });
  await renderPaywall({ restore: async () => ENTITLEMENT });
  await pressButtons('Restore');
  expect(await screen.findByText(/belongs to another Pawpact account/)).toBeOnTheScreen();
});

test('offers the referral route when purchases are unavailable', async () => {
  const app = await renderPaywall({ getPlans: async () => [] });
  await screen.findByText('Purchases aren’t available yet');
  await pressButtons('Invite friends');
  expect(app.getPathname()).toBe('/me/invite-friends');
});

test('shows a subscriber the status instead of the offer', async () => {
  await renderApp('/paywall', { session: buildSession({ user: buildProUser() }) });
  expect(await screen.findByText('You have Pro')).toBeOnTheScreen();
});

test('leads a subscriber to the store’s subscriptions', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/paywall', { session: buildSession({ user: buildProUser() }) });
  await pressButtons('Manage subscription');
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\/account\/subscriptions$/));
});

test('shows the offer again once Pro has lapsed', async () => {
  const app = await renderApp('/paywall', { session: buildSession({ user: buildProUser() }) });
  await screen.findByText('You have Pro');
  await app.setNow('2028-01-08T09:00:01.000Z');
  expect(await screen.findByText('Go further together')).toBeOnTheScreen();
});

test('lets a user with reward days subscribe', async () => {
  const user = buildProUser({ pro: { isActive: true, source: 'referral', subscription: null } });
  await renderApp('/paywall', { session: buildSession({ user }) });
  expect(await screen.findByText(/your unused days are kept/)).toBeOnTheScreen();
});
