import { act, fireEvent, screen } from '@testing-library/react-native';

import { closeCheckInSheet } from '@/features/pacts/model/checkInSheetStore';
import { invalidatePact } from '@/features/pacts/model/pactQueries';
import * as roamingPet from '@/shared/art/scene/RoamingPet';
import petGreetings from '@/shared/i18n/en/petGreetings.json';
import { apiMock } from '@test/apiMock';
import {
  buildCheckIn,
  buildDay,
  buildHome,
  buildPact,
  buildPactRound,
  buildPetSummary,
  TODAY,
} from '@test/builders';
import { createFakeClock } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';

async function renderHome(pet = {}, options = {}) {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()], pet: buildPetSummary(pet) }));
  const app = await renderApp('/', options);
  await screen.findByRole('button', { name: 'Pet Mochi' });
  return app;
}

const isSaying = (situation) =>
  petGreetings[situation].gentle.some((line) =>
    screen.queryByText(line.replace('{{name}}', 'Mina')),
  );
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

test('answers a tap', async () => {
  await renderHome();
  fireEvent.press(screen.getByRole('button', { name: 'Pet Mochi' }));
  expect(isSaying('tap')).toBe(true);
});

test('celebrates a check-in once the sheet has closed', async () => {
  apiMock.onPost('/checkins').reply(201, buildCheckIn());
  await renderHome();
  fireEvent.press(screen.getByRole('button', { name: 'Check in: Read 20 pages' }));
  fireEvent.press(await screen.findByLabelText('Check in'));
  await act(async () => closeCheckInSheet());
  expect(isSaying('checkIn')).toBe(true);
});

test('does not celebrate a refused check-in', async () => {
  apiMock.onPost('/checkins').reply(422, { code: 'check_in_too_late' });
  await renderHome();
  fireEvent.press(screen.getByRole('button', { name: 'Check in: Read 20 pages' }));
  fireEvent.press(await screen.findByLabelText('Check in'));
  await screen.findByText(/didn’t count/);
  await act(async () => closeCheckInSheet());
  expect(isSaying('checkIn')).toBe(false);
});

test('does not celebrate a check-in that a refetch brings', async () => {
  await renderHome();
  const days = [buildDay({ status: 'kept', checkIn: buildCheckIn() })];
  apiMock
    .onGet('/home')
    .reply(200, buildHome({ pacts: [buildPact({ round: buildPactRound({ days }) })] }));
  await act(() => invalidatePact('pact-1'));
  await screen.findByText('1 of 1 kept');
  expect(isSaying('allKept')).toBe(true);
});

test('shows the destination and the time until the pet is back', async () => {
  await renderHome({ adventure: { destination: 'desert', returnsAt: `${TODAY}T13:30:00.000Z` } });
  expect(screen.getByText('Golden Dunes · back in 1 h 30 min')).toBeOnTheScreen();
});

test('offers a new gift when midnight passes', async () => {
  await renderHome(
    { lastGiftDate: TODAY },
    { adapters: { clock: createFakeClock(`${TODAY}T23:59:00Z`) } },
  );
  expect(screen.queryByRole('button', { name: 'Open today’s gift' })).toBeNull();
  await advanceTime(61_000);
  expect(screen.getByRole('button', { name: 'Open today’s gift' })).toBeOnTheScreen();
});

test('offers a gift seal in the check-in sheet', async () => {
  await renderHome({ seals: ['🌈'] });
  fireEvent.press(screen.getByRole('button', { name: 'Check in: Read 20 pages' }));
  expect(await screen.findByRole('radio', { name: 'Seal 🌈' })).toBeOnTheScreen();
});

test('no timer of Home renders the idle pet', async () => {
  const renderSpy = jest.spyOn(roamingPet, 'RoamingPet');
  await renderHome();
  await advanceTime(1000);
  const renderCount = renderSpy.mock.calls.length;
  await advanceTime(20_000);
  expect(renderCount).toBeGreaterThan(0);
  expect(renderSpy).toHaveBeenCalledTimes(renderCount);
});
