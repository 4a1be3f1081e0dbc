import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildPetSummary } from '@test/builders';
import { pressButtons } from '@test/newPactSteps';
import { buildRedeemedReferral, buildReferralInvite } from '@test/proBuilders';
import { renderApp } from '@test/renderApp';

function mockInvite(overrides?: Parameters<typeof buildReferralInvite>[0]) {
  apiMock.onGet('/referrals/T9H3E6WB').reply(200, buildReferralInvite(overrides));
}

test('redeems a link from a cold start', async () => {
  mockInvite();
  apiMock.onPost('/referrals').reply(200, buildRedeemedReferral());
  apiMock.onPost(/\/seen$/).reply(200, buildPetSummary());
  await renderApp('/invite/t9h3e6wb');
  await pressButtons('Accept invite');
  await screen.findByText('Your pets have met!');
  expect(getRequestBodies('post', '/referrals')).toEqual([{ code: 'T9H3E6WB' }]);
});

test('keeps the link across sign-in', async () => {
  mockInvite();
  const firstRun = await renderApp('/invite/T9H3E6WB', { session: null });
  await waitFor(() => expect(firstRun.getPathname()).toBe('/sign-in'));
  firstRun.unmount();
  await renderApp('/');
  expect(await screen.findByText('Theo invited you')).toBeOnTheScreen();
});

test('opens a personal code from Enter a code', async () => {
  mockInvite();
  await renderApp('/enter-code');
  fireEvent.changeText(await screen.findByLabelText('Invite code or link'), 't9h3 e6wb');
  await pressButtons('Find invite');
  expect(await screen.findByText('Theo invited you')).toBeOnTheScreen();
});

test.each([
  ['accepted', 'You’ve already said yes'],
  ['own_code', 'This invite is yours'],
  ['already_referred', 'Someone got there first'],
  ['too_late', 'You’re already one of us'],
] as const)('gives the reason for the status %s', async (status, expectedTitle) => {
  mockInvite({ status });
  await renderApp('/referral/T9H3E6WB');
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('reports an unknown code', async () => {
  apiMock.onGet('/referrals/T9H3E6WB').reply(404, { code: 'referral_not_found', message: '' });
  await renderApp('/referral/T9H3E6WB');
  expect(await screen.findByText(/We don’t know that code/)).toBeOnTheScreen();
});
