import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildPact, buildTerms } from '@test/builders';
import { renderApp } from '@test/renderApp';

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
    'Waiting for approval',
    'Going on',
    'Ended',
  ]);
});

test('cancels a pending request', async () => {
  apiMock.onGet('/pacts').reply(200, { pacts: [requestedPact] });
  apiMock.onDelete('/pacts/pact-2/join').reply(204);
  await renderApp('/pacts');
  fireEvent.press(await screen.findByRole('button', { name: 'Cancel request: Evening walks' }));
  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
});

test('offers to enter a code when there are no pacts', async () => {
  const app = await renderApp('/pacts');
  fireEvent.press(await screen.findByRole('button', { name: 'Enter a code' }));
  expect(app.getPathname()).toBe('/enter-code');
});
