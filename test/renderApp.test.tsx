import { screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/shared/api/queryClient';

import { apiMock } from './apiMock';
import { buildSession, buildUser } from './builders';
import { renderApp } from './renderApp';
import { openSockets } from './socketMock';

test('opens sign-in without a session', async () => {
  const app = await renderApp('/', { session: null });
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

test('opens onboarding for a user without a pet', async () => {
  const app = await renderApp('/', { session: buildSession({ user: buildUser({ pet: null }) }) });
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/onboarding/));
});

test('opens the requested route for a signed-in user', async () => {
  const app = await renderApp('/pacts');
  expect(app.getPathname()).toBe('/pacts');
});

test('prefers a handler of the test to the default response', async () => {
  apiMock.onGet('/me').reply(401, { code: 'unauthorized', message: 'The session has ended.' });
  const app = await renderApp();
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in'));
});

test('answers other requests with the defaults', async () => {
  await renderApp();
  await waitFor(() => expect(queryClient.getQueryData(['me'])).toEqual(buildUser()));
});

test('opens one socket with the session token', async () => {
  await renderApp();
  expect([...openSockets]).toMatchObject([{ options: { auth: { token: buildSession().token } } }]);
});

test('reports a lost network to the app', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  expect(screen.getByText('Offline, will sync')).toBeOnTheScreen();
});
