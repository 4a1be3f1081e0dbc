import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { renderApp } from '@test/renderApp';

const REQUEST_URL = '/auth/email/request';

async function submitEmail(text: string) {
  const app = await renderApp('/sign-in/email', { session: null });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return app;
}

test('requests a code for the trimmed, lower-case address', async () => {
  apiMock.onPost(REQUEST_URL).reply(204);
  const app = await submitEmail(' Sam@Example.com ');
  await waitFor(() => expect(app.getPathname()).toBe('/sign-in/code'));
  expect(getRequestBodies('post', REQUEST_URL)).toEqual([{ email: 'sam@example.com' }]);
});

test.each([
  ['  ', 'Enter your e-mail address.'],
  ['sam@example', 'That address doesn’t look right. Check it for typos.'],
])('refuses %j without a request', async (text, expectedMessage) => {
  await submitEmail(text);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(getRequestBodies('post', REQUEST_URL)).toEqual([]);
});

test.each([
  [400, 'invalid_request', /That address doesn’t look right/],
  [429, 'rate_limited', /That’s a lot of tries/],
  [503, 'mail_unavailable', /We can’t send e-mail right now/],
])('keeps the address and explains %i %s', async (status, code, expectedMessage) => {
  apiMock.onPost(REQUEST_URL).reply(status, { code });
  await submitEmail('sam@example.com');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
});

test('reuses a code that was just sent to the same address', async () => {
  apiMock.onPost(REQUEST_URL).reply(204);
  await submitEmail('sam@example.com');
  fireEvent.press(await screen.findByRole('button', { name: 'Change e-mail' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send code' }));
  await screen.findByLabelText('6-digit code');
  expect(getRequestBodies('post', REQUEST_URL)).toHaveLength(1);
});
