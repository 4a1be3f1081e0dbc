import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Entitlement } from '@/shared/adapters/Billing';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { createFakeBilling, ENTITLEMENT } from '@test/fakeBilling';
import { buildProUser } from '@test/proBuilders';
import { mockReceiptRedemption } from '@test/proSteps';
import { renderApp } from '@test/renderApp';

const getSentReceipts = () => getRequestBodies('post', '/me/purchases');

async function renderWithStore(entitlement: Entitlement | null, user = buildUser()) {
  const store = { entitlement };
  const billing = createFakeBilling({ currentEntitlement: async () => store.entitlement });
  const app = await renderApp('/me', { session: buildSession({ user }), adapters: { billing } });
  await screen.findByText('Subscription');
  return { ...app, store };
}

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('sends a receipt at start', async () => {
  mockReceiptRedemption();
  await renderWithStore(ENTITLEMENT);
  expect(await screen.findByText('Yearly Pro until 8 Jan 2028')).toBeOnTheScreen();
});

test('sends a purchase that completed in the background', async () => {
  mockReceiptRedemption();
  const { store } = await renderWithStore(null);
  store.entitlement = ENTITLEMENT;
  await returnToForeground();
  expect(await screen.findByText('Pro is on. Enjoy!')).toBeOnTheScreen();
});

test('sends a receipt on reconnection', async () => {
  mockReceiptRedemption();
  const { store, setOnline } = await renderWithStore(null);
  await setOnline(false);
  store.entitlement = ENTITLEMENT;
  await setOnline(true);
  await waitFor(() => expect(getSentReceipts()).toEqual([{ receipt: 'store-receipt' }]));
});

test('sends a renewal', async () => {
  mockReceiptRedemption(buildProUser());
  await renderWithStore({ proUntil: '2029-01-08T09:00:00.000Z', receipt: 'renewal' });
  await waitFor(() => expect(getSentReceipts()).toEqual([{ receipt: 'renewal' }]));
});

test.each([
  ['that the server has', ENTITLEMENT, buildProUser()],
  ['that has expired', { ...ENTITLEMENT, proUntil: '2027-01-01T09:00:00.000Z' }, buildUser()],
])('sends no receipt %s', async (_, entitlement, user) => {
  await renderWithStore(entitlement, user);
  await returnToForeground();
  expect(getSentReceipts()).toEqual([]);
});

test('sends another account’s receipt only once', async () => {
  apiMock.onPost('/me/purchases').reply(409, { code: 'receipt_in_use', message: '' });
  await renderWithStore(ENTITLEMENT);
  await waitFor(() => expect(getSentReceipts()).toHaveLength(1));
  await returnToForeground();
  expect(getSentReceipts()).toHaveLength(1);
});
