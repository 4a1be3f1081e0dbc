import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { enqueueCheckIn } from '@/features/check-ins/model/checkInQueue';
import { enqueueUndo } from '@/features/check-ins/model/undoQueue';
import { apiMock } from '@test/apiMock';
import { buildSession, buildUser, NOW, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';

async function openSignOutSheet() {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
}

test('shows the address and the first month of the account', async () => {
  await renderApp('/me');
  expect(await screen.findByText('mina@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Member since January 2027')).toBeOnTheScreen();
});

test('names Apple for an account without an address', async () => {
  await renderApp('/me', { session: buildSession({ user: buildUser({ email: null }) }) });
  expect(await screen.findByText('Signed in with Apple')).toBeOnTheScreen();
});

test.each([
  ['Privacy Policy', 'privacy'],
  ['Contact us', 'contact'],
])('opens the server’s page for %s', async (title, page) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/me');
  fireEvent.press(await screen.findByRole('button', { name: new RegExp(`^${title}`) }));
  expect(openUrl).toHaveBeenLastCalledWith(`https://api.example.com/${page}`);
});

test('still offers sign-out when the profile fails to load', async () => {
  apiMock.onGet('/me').reply(404, { code: 'not_found' });
  await renderApp('/me');
  await screen.findByText('That didn’t load');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

test('stays signed in when sign-out is cancelled', async () => {
  const app = await renderApp('/me');
  await openSignOutSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await waitFor(() => expect(screen.queryByText('Sign out?')).toBeNull());
  expect(app.getPathname()).toBe('/me');
});

test('says that an unsent undo waits for the next sign-in', async () => {
  const app = await renderApp('/me');
  await app.setOnline(false);
  const checkIn = { id: 'id', pactId: 'pact-1', roundId: 'round-1', userId: 'id', date: TODAY };
  await act(() => enqueueUndo({ checkIn, undoneAt: NOW, pactTitle: 'Read 20 pages' }));
  await openSignOutSheet();
  expect(screen.getByText(/^Your friends still see a check-in you took back/)).toBeOnTheScreen();
});

test('says that an unsent check-in is kept for the account', async () => {
  const app = await renderApp('/me');
  await app.setOnline(false);
  const request = { id: 'id', roundId: 'round-1', date: TODAY, seal: '🔥', checkedInAt: NOW };
  await act(() => enqueueCheckIn({ request, pactId: 'pact-1', pactTitle: 'Read 20 pages' }));
  await openSignOutSheet();
  expect(screen.getByText(/^1 check-in hasn’t been sent yet\. It stays/)).toBeOnTheScreen();
});
