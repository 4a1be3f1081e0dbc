import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildPetSummary } from '@test/builders';
import { buildPetDetail } from '@test/petBuilders';
import { renderApp } from '@test/renderApp';

const getBallSwitch = () => screen.getByRole('switch', { name: 'Bouncy ball' });

async function renderCollection() {
  const collection = [
    { item: { type: 'decoration', decoration: 'ball' }, isOwned: true },
    { item: { type: 'decoration', decoration: 'kite' }, isOwned: false },
    { item: { type: 'seal', seal: '🌈' }, isOwned: false },
  ];
  const summary = buildPetSummary({ decorations: ['ball'] });
  apiMock.onGet('/me/pet').reply(200, buildPetDetail({ summary, collection }));
  await renderApp('/pet/collection');
  await screen.findByText('1 of 3 collected');
}

async function switchBall() {
  fireEvent.press(getBallSwitch());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('shows the gifts still to come as silhouettes', async () => {
  await renderCollection();
  expect(screen.getAllByLabelText('Still to come')).toHaveLength(2);
});

test('does not ask for a tap before the first decoration', async () => {
  const collection = [{ item: { type: 'decoration', decoration: 'kite' }, isOwned: false }];
  apiMock.onGet('/me/pet').reply(200, buildPetDetail({ collection }));
  await renderApp('/pet/collection');
  await screen.findByText('0 of 1 collected');
  expect(screen.queryByText('Tap to show or hide')).toBeNull();
});

test('a decoration switches back on when the request fails', async () => {
  apiMock.onPut('/me/pet/decorations/ball').networkError();
  await renderCollection();
  await switchBall();
  expect(getBallSwitch()).toBeChecked();
});

test('a decoration switches off before the server answers', async () => {
  apiMock.onPut('/me/pet/decorations/ball').reply(() => new Promise(() => {}));
  await renderCollection();
  await switchBall();
  expect(getBallSwitch()).not.toBeChecked();
});
