import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeLocation } from '@test/fakeAdapters';
import { createFakeHealth } from '@test/fakeHealth';
import { renderApp } from '@test/renderApp';

async function renderWithLocation(status: 'denied' | 'undetermined') {
  const location = jest.mocked(createFakeLocation(undefined, status));
  const { adapters } = await renderApp('/me/permissions', { adapters: { location } });
  await screen.findByLabelText(/^Location: /);
  return { adapters, location };
}

test.each(['Notifications', 'Location', 'Camera', 'Health'])(
  'shows the status of %s',
  async (title) => {
    await renderApp('/me/permissions');
    expect(await screen.findByLabelText(new RegExp(`^${title}: `))).toBeOnTheScreen();
  },
);

test('shows the answer to the system prompt', async () => {
  const { location } = await renderWithLocation('undetermined');
  location.requestPermission.mockResolvedValue('granted');
  fireEvent.press(screen.getByLabelText('Allow: Location'));
  expect(await screen.findByLabelText('Location: Allowed')).toBeOnTheScreen();
});

test('opens Settings for a denied permission', async () => {
  const { adapters } = await renderWithLocation('denied');
  fireEvent.press(screen.getByLabelText('Open Settings: Location'));
  expect(adapters.openAppSettings).toHaveBeenCalledTimes(1);
});

test('reads the status again on returning to the foreground', async () => {
  const { location } = await renderWithLocation('denied');
  await act(async () => focusManager.setFocused(false));
  location.getPermission.mockResolvedValue('granted');
  await act(async () => focusManager.setFocused(true));
  expect(await screen.findByLabelText('Location: Allowed')).toBeOnTheScreen();
});

test('opens the health app when the system hides the answer', async () => {
  const health = createFakeHealth({}, 'undisclosed');
  await renderApp('/me/permissions', { adapters: { health } });
  fireEvent.press(await screen.findByLabelText('Open Settings: Health'));
  expect(health.openSettings).toHaveBeenCalledTimes(1);
});

test('offers no action when health data is unavailable', async () => {
  await renderApp('/me/permissions', { adapters: { health: createFakeHealth({}, 'unavailable') } });
  await screen.findByLabelText('Health: Not on this phone');
  expect(screen.queryByLabelText(/: Health$/)).toBeNull();
});
