import { act, screen, waitFor } from '@testing-library/react-native';

import { placePinStore } from '@/features/places/model/placePins';
import { createFakeLocation } from '@test/fakeAdapters';
import { buildHabitPact, fillField, pressControl, renderPactDetail } from '@test/renderPactType';

const habit = { type: 'ontime', time: '09:00', placeName: 'Library', allowManualArrival: false };
const pact = buildHabitPact(habit, { timeZone: 'UTC' });

async function openPicker(adapters) {
  await renderPactDetail({ pact }, adapters);
  await pressControl('Pin the place');
}

test('names the time zone of the pact when the device is in another', async () => {
  await renderPactDetail({ pact: { ...pact, timeZone: 'Asia/Seoul' } });
  expect(await screen.findByText(/There by 9:00, Seoul time/)).toBeOnTheScreen();
});

test('saves typed coordinates', async () => {
  await openPicker();
  await fillField('Coordinates', '37,5 127,0');
  await pressControl('Save pin');
  await waitFor(() =>
    expect(placePinStore.listEntries()).toMatchObject([
      { pactId: 'pact-1', coordinates: { latitude: 37.5, longitude: 127 } },
    ]),
  );
});

test('reopens the picker on the saved pin', async () => {
  await openPicker();
  await fillField('Coordinates', '37.5, 127');
  await pressControl('Save pin');
  await pressControl('Change pin');
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('37.50000, 127.00000');
});

test('explains coordinates that it cannot read', async () => {
  await openPicker();
  await fillField('Coordinates', 'by the river');
  await pressControl('Save pin');
  expect(await screen.findByText(/^Type two numbers/)).toBeOnTheScreen();
});

test('changes the scale with the zoom', async () => {
  await openPicker();
  await fillField('Coordinates', '37.5, 127');
  await pressControl('Zoom in');
  expect(screen.getByLabelText('One square is 50 m')).toBeOnTheScreen();
});

test('warns that an inaccurate position is approximate', async () => {
  const location = createFakeLocation({ latitude: 37.5, longitude: 127, accuracyMeters: 900 });
  await openPicker({ location });
  await pressControl('Use my location');
  expect(await screen.findByText(/only a rough one/)).toBeOnTheScreen();
});

test('points to typed coordinates when location is denied', async () => {
  await openPicker({ location: createFakeLocation(undefined, 'denied') });
  expect(await screen.findByText(/You can still type the coordinates/)).toBeOnTheScreen();
});

test('shows no grid while the map works', async () => {
  await renderPactDetail({ pact }, { PlaceMap: () => null });
  await screen.findByLabelText('Pin the place');
  expect(screen.queryByLabelText(/^Grid with/)).toBeNull();
});

test('shows the grid when the map fails', async () => {
  const PlaceMap = jest.fn(() => null);
  await renderPactDetail({ pact }, { PlaceMap });
  await screen.findByLabelText('Pin the place');
  act(() => PlaceMap.mock.lastCall[0].onError());
  expect(screen.getByLabelText(/^Grid with/)).toBeOnTheScreen();
});
