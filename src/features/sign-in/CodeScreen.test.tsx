import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildSession, buildUser, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';

const VERIFY_URL = '/auth/email/verify';
const AFTER_COUNTDOWN = `${TODAY}T12:01:00.000Z`;

const getCodeInput = () => screen.getByLabelText('6-digit code');

async function renderCodeScreen() {
  apiMock.onPost('/auth/email/request').reply(204);
  const app = await renderApp('/sign-in/email', { session: null });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'sam@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('6-digit code');
  return app;
}

test('submits a pasted code without another tap', async () => {
  apiMock.onPost(VERIFY_URL).reply(200, buildSession());
  const app = await renderCodeScreen();
  fireEvent.changeText(getCodeInput(), '123 456');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(getRequestBodies('post', VERIFY_URL)).toEqual([
    { email: 'sam@example.com', code: '123456', timeZone: 'UTC' },
  ]);
});

test('opens onboarding for a new account', async () => {
  const user = buildUser({ displayName: null, pet: null });
  apiMock.onPost(VERIFY_URL).reply(200, buildSession({ user }));
  const app = await renderCodeScreen();
  fireEvent.changeText(getCodeInput(), '123456');
  await waitFor(() => expect(app.getPathname()).toBe('/onboarding'));
});

test.each([
  ['sign_in_code_incorrect', /That code doesn’t match/],
  ['sign_in_code_expired', /That code has expired/],
  ['sign_in_attempts_exceeded', /Too many tries with that code/],
])('explains %s and empties the cells', async (code, expectedMessage) => {
  apiMock.onPost(VERIFY_URL).reply(400, { code });
  await renderCodeScreen();
  fireEvent.changeText(getCodeInput(), '123456');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

test('removes the error at the next digit', async () => {
  apiMock.onPost(VERIFY_URL).reply(400, { code: 'sign_in_code_incorrect' });
  await renderCodeScreen();
  fireEvent.changeText(getCodeInput(), '123456');
  await screen.findByText(/That code doesn’t match/);
  fireEvent.changeText(getCodeInput(), '6');
  await waitFor(() => expect(screen.queryByText(/That code doesn’t match/)).toBeNull());
});

test('retries the same code after a connection failure', async () => {
  apiMock.onPost(VERIFY_URL).networkErrorOnce();
  apiMock
    .onPost(VERIFY_URL, expect.objectContaining({ code: '123456' }))
    .reply(200, buildSession());
  const app = await renderCodeScreen();
  fireEvent.changeText(getCodeInput(), '123456');
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

test('disables resending during the countdown', async () => {
  await renderCodeScreen();
  expect(screen.getByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();
});

test('sends a new code after the countdown', async () => {
  const app = await renderCodeScreen();
  await app.setNow(AFTER_COUNTDOWN);
  fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));
  await screen.findByText('A new code is on its way.');
  expect(getRequestBodies('post', '/auth/email/request')).toHaveLength(2);
});

test('keeps the address when going back to change it', async () => {
  await renderCodeScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Change e-mail' }));
  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
});

test('asks for the address when no code was requested', async () => {
  const app = await renderApp('/sign-in/code', { session: null });
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in/email'));
});
