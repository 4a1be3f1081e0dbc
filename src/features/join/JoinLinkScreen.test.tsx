import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { apiMock } from '@test/apiMock';
import { buildInvite, buildSession, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

beforeEach(() => {
  apiMock.onGet('/invites/K7M2QX').reply(200, buildInvite());
});

test('opens Join from a cold start', async () => {
  await renderApp('/join/k7m2qx');
  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test('opens Join while the app is running', async () => {
  await renderApp('/pacts');
  await act(async () => router.navigate('/join/K7M2QX'));
  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test.each([
  ['/sign-in', null],
  ['/onboarding', buildSession({ user: buildUser({ pet: null }) })],
])('keeps the invite across %s and a restart', async (expectedPath, session) => {
  const firstRun = await renderApp('/join/K7M2QX', { session });
  await waitFor(() => expect(firstRun.getPathname()).toBe(expectedPath));
  firstRun.unmount();
  await renderApp('/');
  expect(await screen.findByRole('button', { name: 'I agree' })).toBeOnTheScreen();
});

test('opens an invite only once', async () => {
  const firstRun = await renderApp('/join/K7M2QX');
  await screen.findByRole('button', { name: 'I agree' });
  firstRun.unmount();
  const secondRun = await renderApp('/');
  await screen.findByRole('button', { name: 'Start your first pact' });
  expect(secondRun.getPathname()).toBe('/');
});
