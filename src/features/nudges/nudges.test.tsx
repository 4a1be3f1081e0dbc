import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildFriend, buildHome, buildPact, buildPactDetail, TODAY } from '@test/builders';
import { buildNudge } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

async function renderDetail() {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail());
  await renderApp('/pact/pact-1');
  await screen.findByText('Still to check in');
}

test('shows Nudged before the response', async () => {
  apiMock.onPost('/nudges').reply(() => new Promise(() => {}));
  await renderDetail();
  fireEvent.press(screen.getByLabelText('Nudge Theo'));
  expect(await screen.findByLabelText('Nudged Theo')).toBeDisabled();
});

test('nudges from the friend’s grid cell', async () => {
  apiMock.onPost('/nudges').reply(200, buildNudge());
  await renderDetail();
  fireEvent.press(screen.getByLabelText('Theo, Tuesday 19 January: Open'));
  fireEvent.press(await screen.findByText('Nudge Theo'));
  await waitFor(() =>
    expect(getRequestBodies('post', '/nudges')).toEqual([
      { roundId: 'round-1', targetUserId: 'user-2', date: TODAY },
    ]),
  );
});

test('offers the nudge again after a failure', async () => {
  apiMock.onPost('/nudges').reply(409, { code: 'nudge_not_due', message: '' });
  await renderDetail();
  fireEvent.press(screen.getByLabelText('Nudge Theo'));
  await screen.findByText('They have nothing to check in right now.');
  expect(await screen.findByLabelText('Nudge Theo')).toBeEnabled();
});

test('a received nudge leads to the check-in sheet', async () => {
  await renderDetail();
  await emitSocketEvent('nudge:new', buildNudge({ from: buildFriend(), targetUserId: 'user-1' }));
  fireEvent.press(await screen.findByLabelText(/^Theo nudged you/));
  expect(await screen.findByText(/^Seal your/)).toBeOnTheScreen();
});
