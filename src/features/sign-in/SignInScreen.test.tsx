import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

const CREDENTIAL = { identityToken: 'apple-token', nonce: 'nonce' };

function renderSignIn(appleOverrides = {}) {
  const appleSignIn = {
    isAvailable: async () => true,
    requestCredential: async () => CREDENTIAL,
    ...appleOverrides,
  };
  return renderApp('/sign-in', { session: null, adapters: { appleSignIn } });
}

async function pressApple() {
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Apple' }));
}

test('offers only e-mail where Apple sign-in is unavailable', async () => {
  await renderSignIn({ isAvailable: async () => false });
  await screen.findByRole('button', { name: 'Continue with e-mail' });
  expect(screen.queryByText('Continue with Apple')).toBeNull();
});

test('sends the Apple credential with the time zone', async () => {
  apiMock.onPost('/auth/apple').reply(200, buildSession());
  const app = await renderSignIn();
  await pressApple();
  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(getRequestBodies('post', '/auth/apple')).toEqual([{ ...CREDENTIAL, timeZone: 'UTC' }]);
});

test('prefills the name step with the name from Apple', async () => {
  apiMock.onPost('/auth/apple').reply(({ data }) => {
    const user = buildUser({ displayName: JSON.parse(data).displayName, pet: null });
    return [200, buildSession({ user })];
  });
  await renderSignIn({ requestCredential: async () => ({ ...CREDENTIAL, displayName: 'Sam' }) });
  await pressApple();
  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Sam');
});

test('stays silent when Apple sign-in is cancelled', async () => {
  const requestCredential = jest.fn(async () => null);
  await renderSignIn({ requestCredential });
  await pressApple();
  await waitFor(() => expect(requestCredential).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Continue with Apple', busy: false });
  expect(getRequestBodies('post', '/auth/apple')).toEqual([]);
  expect(screen.queryByText(/try again/i)).toBeNull();
});

test('explains a refused Apple token', async () => {
  apiMock.onPost('/auth/apple').reply(400, { code: 'apple_token_invalid' });
  await renderSignIn();
  await pressApple();
  expect(await screen.findByText(/Apple couldn’t confirm it’s you/)).toBeOnTheScreen();
});

test.each([
  ['Terms', 'https://api.example.com/terms'],
  ['Privacy Policy', 'https://api.example.com/privacy'],
])('opens the server’s page for %s', async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSignIn();
  fireEvent.press(await screen.findByRole('link', { name }));
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
