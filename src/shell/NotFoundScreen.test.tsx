import { screen } from '@testing-library/react-native';

import { pressButtons } from '@test/newPactSteps';
import { renderApp } from '@test/renderApp';

const UNKNOWN_PATH = '/no-such-screen';

test('explains a link that matches no route', async () => {
  await renderApp(UNKNOWN_PATH);
  expect(await screen.findByText('Nothing to sniff here')).toBeOnTheScreen();
});

test('leads a signed-in user to Home', async () => {
  const app = await renderApp(UNKNOWN_PATH);
  await pressButtons('Go to Home');
  await screen.findByLabelText('Calendar');
  expect(app.getPathname()).toBe('/');
});

test('leads a signed-out user to sign-in', async () => {
  await renderApp(UNKNOWN_PATH, { session: null });
  await pressButtons('Go to Home');
  expect(await screen.findByText('Continue with e-mail')).toBeOnTheScreen();
});
