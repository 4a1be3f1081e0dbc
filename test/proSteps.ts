import { screen } from '@testing-library/react-native';

import { apiMock } from './apiMock';
import { buildUser } from './builders';
import { pressButtons } from './newPactSteps';
import { buildProUser } from './proBuilders';

/** Serves `freeUser` until a receipt arrives, and a Pro user from then on. */
export function mockReceiptRedemption(freeUser = buildUser()) {
  let user = freeUser;
  apiMock.onGet('/me').reply(() => [200, user]);
  apiMock.onPost('/me/purchases').reply(() => {
    user = buildProUser();
    return [200, user];
  });
}

export async function startTrial() {
  await pressButtons('Start 7-day free trial');
}

/** Buys the yearly plan on the open Paywall, and leaves it. */
export async function buyPro() {
  await startTrial();
  await screen.findByText('Welcome to Pro!');
  await pressButtons('Continue');
}
