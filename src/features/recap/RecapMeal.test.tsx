import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildRecap } from '@test/builders';
import { buildMealSlot } from '@test/outcomeBuilders';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';

const RECAP_URL = '/rounds/round-1/recap';
const SLOT_LABEL = /^Sat 23 Jan, 19:00, /;

async function renderMeal(slots = [buildMealSlot()], isOwner = true) {
  const pact = { ...buildRecap().pact, isOwner };
  apiMock.onGet(RECAP_URL).reply(200, buildRecap({ pact, meal: { slots } }));
  await renderApp('/pact/pact-1/recap/round-1');
  await screen.findByText('Round 1 recap');
}

test('sends the time that the owner proposes', async () => {
  await renderMeal([]);
  apiMock.onPost('/rounds/round-1/meal-slots').reply(200, { slots: [buildMealSlot()] });
  fireEvent.press(screen.getByLabelText('Suggest a time'));
  fireEvent.changeText(screen.getByLabelText('Date and time'), '2027-01-23 19:00');
  fireEvent.press(screen.getByLabelText('Done'));
  await screen.findByLabelText(SLOT_LABEL);
  expect(getRequestBodies('post', '/rounds/round-1/meal-slots')).toEqual([
    { id: expect.any(String), startsAt: '2027-01-23T19:00:00.000Z' },
  ]);
});

test('offers no sixth slot', async () => {
  await renderMeal(['a', 'b', 'c', 'd', 'e'].map((id) => buildMealSlot({ id })));
  expect(screen.queryByLabelText('Suggest another time')).toBeNull();
});

test('gives a member none of the owner’s controls', async () => {
  await renderMeal([buildMealSlot({ pickCount: 1 })], false);
  expect(screen.queryByLabelText(/^(Suggest|Options|Go with)/)).toBeNull();
});

test('shows a pick before the server answers', async () => {
  await renderMeal();
  apiMock.onPut('/meal-slots/slot-1/pick').reply(() => new Promise(() => {}));
  fireEvent.press(screen.getByLabelText(SLOT_LABEL));
  await waitFor(() => expect(screen.getByLabelText(SLOT_LABEL)).toBeChecked());
});

test('reverts a pick that failed', async () => {
  await renderMeal();
  apiMock.onPut('/meal-slots/slot-1/pick').reply(500, { code: 'internal_error', message: '' });
  fireEvent.press(screen.getByLabelText(SLOT_LABEL));
  await screen.findByText(/Something went wrong/);
  await waitFor(() => expect(screen.getByLabelText(SLOT_LABEL)).not.toBeChecked());
});

test('shows a confirmation before the server answers', async () => {
  await renderMeal();
  apiMock.onPost('/meal-slots/slot-1/confirm').reply(() => new Promise(() => {}));
  fireEvent.press(screen.getByLabelText(/^Options for/));
  fireEvent.press(screen.getByLabelText('Confirm this time'));
  expect(await screen.findByText('It’s a date!')).toBeOnTheScreen();
});

test('removes a slot', async () => {
  await renderMeal();
  apiMock.onDelete('/meal-slots/slot-1').reply(200, { slots: [] });
  fireEvent.press(screen.getByLabelText(/^Options for/));
  fireEvent.press(screen.getByLabelText('Remove this time'));
  expect(await screen.findByText('Pick a time to meet')).toBeOnTheScreen();
});

test('shows a live confirmation', async () => {
  await renderMeal();
  const meal = { slots: [buildMealSlot({ isConfirmed: true })] };
  apiMock.onGet(RECAP_URL).reply(200, buildRecap({ meal }));
  await emitSocketEvent('meal:update', { pactId: 'pact-1', roundId: 'round-1' });
  expect(await screen.findByText('It’s a date!')).toBeOnTheScreen();
});
