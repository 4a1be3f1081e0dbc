import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildInvite, buildPact, buildTerms } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

import type { Invite } from './api/joinApi';

function mockInvite(overrides: Partial<Invite> = {}) {
  apiMock.onGet('/invites/K7M2QX').reply(200, buildInvite(overrides));
}

function renderJoin(overrides: Partial<Invite> = {}) {
  mockInvite(overrides);
  return renderApp('/invitation/K7M2QX');
}

async function answerRequest(membership: Invite['membership']) {
  await screen.findByText('Request sent');
  mockInvite({ membership });
  await emitSocketEvent('pact:update', { pactId: 'pact-1' });
}

test('shows the owner and the member count', async () => {
  await renderJoin();
  expect(await screen.findByText('Theo’s pact')).toBeOnTheScreen();
  expect(screen.getByText('1 of 6 members')).toBeOnTheScreen();
});

test('lists the holidays with the rules', async () => {
  const holidays = [{ date: '2027-02-15', name: 'Presidents’ Day' }];
  await renderJoin({ terms: buildTerms({ holidayRegion: 'US' }), holidays });
  expect(await screen.findByText(/Presidents’ Day \(Mon 15 Feb\)/)).toBeOnTheScreen();
});

test('sends a request with the code', async () => {
  await renderJoin();
  const agreeButton = await screen.findByRole('button', { name: 'I agree' });
  mockInvite({ membership: 'requested' });
  apiMock.onPost('/pacts/pact-1/join').reply(200, buildPact({ membership: 'requested' }));
  fireEvent.press(agreeButton);
  await screen.findByText('Request sent');
  expect(getRequestBodies('post', '/pacts/pact-1/join')).toEqual([{ code: 'K7M2QX' }]);
});

test('shows a request before the server answers', async () => {
  apiMock.onPost('/pacts/pact-1/join').reply(() => new Promise(() => {}));
  await renderJoin();
  fireEvent.press(await screen.findByRole('button', { name: 'I agree' }));
  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('shows a cancellation before the server answers', async () => {
  apiMock.onDelete('/pacts/pact-1/join').reply(() => new Promise(() => {}));
  await renderJoin({ membership: 'requested' });
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel request' }));
  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test('keeps the request when cancelling fails', async () => {
  apiMock.onDelete('/pacts/pact-1/join').reply(500, { code: 'internal_error', message: '' });
  await renderJoin({ membership: 'requested' });
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel request' }));
  await screen.findByText(/Something went wrong/);
  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('does not call a cancelled request denied', async () => {
  await renderJoin({ membership: 'requested' });
  const cancelButton = await screen.findByRole('button', { name: 'Cancel request' });
  mockInvite();
  apiMock.onDelete('/pacts/pact-1/join').reply(204);
  fireEvent.press(cancelButton);
  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test('opens the pact when the owner approves', async () => {
  const app = await renderJoin({ membership: 'requested' });
  await answerRequest('active');
  await waitFor(() => expect(app.getPathname()).toBe('/pact/pact-1'));
});

test('says so when the owner denies', async () => {
  await renderJoin({ membership: 'requested' });
  await answerRequest('none');
  expect(await screen.findByText('Not this time')).toBeOnTheScreen();
});

test('shows that the pact filled up when the request is refused', async () => {
  await renderJoin();
  const agreeButton = await screen.findByRole('button', { name: 'I agree' });
  mockInvite({ isFull: true });
  apiMock.onPost('/pacts/pact-1/join').reply(409, { code: 'pact_full', message: 'Full.' });
  fireEvent.press(agreeButton);
  expect(await screen.findByRole('button', { name: 'Start my own pact' })).toBeOnTheScreen();
});

test.each([
  [{ membership: 'active' }, 'You’re already in'],
  [{ isFull: true }, 'This pact is full'],
  [{ state: 'ended' }, 'This pact has ended'],
] as const)('offers no request for %j', async (overrides, expectedText) => {
  await renderJoin(overrides);
  await screen.findByText(expectedText);
  expect(screen.queryByRole('button', { name: 'I agree' })).toBeNull();
});

test('offers to enter another code when the code is unknown', async () => {
  apiMock.onGet('/invites/K7M2QX').reply(404, { code: 'invite_not_found', message: 'Unknown.' });
  const app = await renderApp('/invitation/K7M2QX');
  fireEvent.press(await screen.findByRole('button', { name: 'Enter a code' }));
  expect(app.getPathname()).toBe('/enter-code');
});
