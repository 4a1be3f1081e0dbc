import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Habit } from '@/shared/api/types';
import { apiMock } from '@test/apiMock';
import { buildRecap, buildTerms } from '@test/builders';
import { renderApp } from '@test/renderApp';

async function openCard(habit: Habit) {
  const pact = { ...buildRecap().pact, terms: buildTerms({ title: 'Our goal', habit }) };
  apiMock.onGet('/rounds/round-1/recap').reply(200, buildRecap({ pact }));
  const app = await renderApp('/pact/pact-1/recap/round-1');
  fireEvent.press(await screen.findByLabelText('Share'));
  return app;
}

const getCard = () => within(screen.getByTestId('share-card'));

test('hands the card to the share sheet', async () => {
  const { adapters } = await openCard({ type: 'custom' });
  fireEvent.press(screen.getByLabelText('Share image'));
  await waitFor(() =>
    expect(adapters.sharing.shareViewImage).toHaveBeenCalledWith(
      expect.anything(),
      'pawpact-recap.png',
    ),
  );
});

test('shows the title of an ordinary pact', async () => {
  await openCard({ type: 'custom' });
  expect(getCard().getByText('Our goal')).toBeOnTheScreen();
});

test.each(['weight', 'quit'] as const)('omits the title of a %s pact', async (type) => {
  await openCard({ type });
  expect(getCard().queryByText('Our goal')).toBeNull();
});

test('shows a private title that the user turns on', async () => {
  await openCard({ type: 'weight' });
  fireEvent(screen.getByLabelText('Show the pact’s name'), 'valueChange', true);
  expect(getCard().getByText('Our goal')).toBeOnTheScreen();
});
