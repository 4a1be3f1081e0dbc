import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildHome, buildPact, buildTerms } from '@test/builders';
import { createFakeNetwork } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';
import { storeQueryCache } from '@test/storedQueryCache';

const CANCEL_BUTTON = { name: 'Cancel request: Evening walks' };

const requestedPact = buildPact({
  id: 'pact-2',
  terms: buildTerms({ title: 'Evening walks' }),
  membership: 'requested',
  isOwner: false,
  round: null,
});

test('groups pending requests, current pacts and ended pacts', async () => {
  const pacts = [buildPact({ id: 'pact-3', state: 'ended' }), buildPact(), requestedPact];
  apiMock.onGet('/pacts').reply(200, { pacts });
  await renderApp('/pacts');
  await screen.findByRole('heading', { name: 'Going on' });
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Pacts',
    'Your requests',
    'Going on',
    'Ended',
  ]);
});

test('cancels a pending request', async () => {
  apiMock.onGet('/pacts').reply(200, { pacts: [requestedPact] });
  apiMock.onDelete('/pacts/pact-2/join').reply(204);
  await renderApp('/pacts');
  fireEvent.press(await screen.findByRole('button', CANCEL_BUTTON));
  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
});

test('removes a cancelled request before the server answers', async () => {
  apiMock.onGet('/pacts').reply(200, { pacts: [requestedPact] });
  apiMock.onDelete('/pacts/pact-2/join').reply(() => new Promise(() => {}));
  await renderApp('/pacts');
  fireEvent.press(await screen.findByRole('button', CANCEL_BUTTON));
  await waitFor(() => expect(screen.queryByRole('button', CANCEL_BUTTON)).toBeNull());
});

test('shows the request again when cancelling fails', async () => {
  apiMock.onGet('/pacts').reply(200, { pacts: [requestedPact] });
  const app = await renderApp('/pacts');
  await screen.findByRole('button', CANCEL_BUTTON);
  apiMock.onDelete('/pacts/pact-2/join').reply(500, { code: 'internal_error' });
  await app.setOnline(false);
  fireEvent.press(screen.getByRole('button', CANCEL_BUTTON));
  await screen.findByText(/^Something went wrong/);
  expect(await screen.findByRole('button', CANCEL_BUTTON)).toBeOnTheScreen();
});

test('shows the pacts of Home on a first visit that is offline', async () => {
  await storeQueryCache([['home'], buildHome({ pacts: [buildPact()] })]);
  await renderApp('/pacts', { adapters: { network: createFakeNetwork(false) } });
  expect(await screen.findByRole('heading', { name: 'Going on' })).toBeOnTheScreen();
});

test('offers to enter a code when there are no pacts', async () => {
  const app = await renderApp('/pacts');
  fireEvent.press(await screen.findByRole('button', { name: 'Enter a code' }));
  expect(app.getPathname()).toBe('/enter-code');
});
