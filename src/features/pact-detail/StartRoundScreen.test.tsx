import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildPact, buildPactDetail, buildRound, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';

const recruitingPact = buildPact({ state: 'recruiting', round: null });

function renderStartRound(pact = recruitingPact) {
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail({ pact }));
  apiMock.onGet('/pacts/pact-1/round-preview').reply(({ params }) => [
    200,
    {
      startDate: TODAY,
      endDate: `2027-01-${18 + params.roundDays}`,
      holidays: [{ date: '2027-01-20', name: 'Founders’ Day' }],
    },
  ]);
  return renderApp('/pact/pact-1/start');
}

async function selectSevenDays() {
  fireEvent.press(await screen.findByRole('radio', { name: '7 days' }));
  await screen.findByText('Mon 25 Jan');
}

test('lists the holidays of the round', async () => {
  await renderStartRound();
  expect(await screen.findByText('Founders’ Day (Wed 20 Jan)')).toBeOnTheScreen();
});

test('starts a round of the selected length and opens the pact', async () => {
  apiMock.onPost('/pacts/pact-1/rounds').reply(200, buildRound());
  const app = await renderStartRound();
  await selectSevenDays();
  fireEvent.press(screen.getByRole('button', { name: 'Start 7-day round' }));
  await waitFor(() => expect(app.getPathname()).toBe('/pact/pact-1'));
  expect(getRequestBodies('post', '/pacts/pact-1/rounds')).toMatchObject([{ roundDays: 7 }]);
});

test('resends the same id after a failure', async () => {
  apiMock.onPost('/pacts/pact-1/rounds').reply(500, { code: 'internal_error', message: '' });
  await renderStartRound();
  await selectSevenDays();
  fireEvent.press(screen.getByRole('button', { name: 'Start 7-day round' }));
  await screen.findByText(/Something went wrong/);
  fireEvent.press(await screen.findByRole('button', { name: 'Start 7-day round', busy: false }));
  await waitFor(() => expect(getRequestBodies('post', '/pacts/pact-1/rounds')).toHaveLength(2));
  const [firstBody, secondBody] = getRequestBodies('post', '/pacts/pact-1/rounds');
  expect(secondBody.id).toBe(firstBody.id);
});

test('shows the reason for a refused start', async () => {
  apiMock.onPost('/pacts/pact-1/rounds').reply(409, { code: 'round_in_progress', message: '' });
  await renderStartRound();
  await selectSevenDays();
  fireEvent.press(screen.getByRole('button', { name: 'Start 7-day round' }));
  expect(await screen.findByText('A round is already running.')).toBeOnTheScreen();
});

test('asks a lone owner to invite a friend', async () => {
  await renderStartRound({ ...recruitingPact, memberCount: 1 });
  expect(await screen.findByText('It takes two')).toBeOnTheScreen();
});

test('offers no start during a round', async () => {
  await renderStartRound(buildPact());
  expect(await screen.findByText('No round to start')).toBeOnTheScreen();
});

test('opens the Paywall from a locked length', async () => {
  await renderStartRound();
  fireEvent.press(await screen.findByRole('button', { name: '30 days · Pro' }));
  expect(await screen.findByText('Long enough to stick')).toBeOnTheScreen();
});
