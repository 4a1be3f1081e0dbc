import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { AppState } from 'react-native';

import { savePlacePin } from '@/features/places/model/placePins';
import { createFakeClock, createFakeLocation } from '@test/fakeAdapters';
import {
  buildHabitPact,
  pressControl,
  renderCheckInSheet,
  waitForSentCheckIn,
} from '@test/renderPactType';

const PIN = { latitude: 37.5, longitude: 127 };
const POSITION_AT_PIN = { ...PIN, accuracyMeters: 10 };

function buildOntimePact(allowManualArrival = false) {
  return buildHabitPact({
    type: 'ontime',
    time: '12:00',
    placeName: 'Library',
    allowManualArrival,
  });
}

async function tapArrival(location, clock = createFakeClock()) {
  await renderCheckInSheet(buildOntimePact(), { clock, location });
  await act(() => savePlacePin('pact-1', PIN));
  await pressControl('I’m here');
}

function renderDeniedSheet(allowManualArrival) {
  const location = createFakeLocation(POSITION_AT_PIN, 'denied');
  return renderCheckInSheet(buildOntimePact(allowManualArrival), { location });
}

test('offers the arrival once the place is pinned', async () => {
  await renderCheckInSheet(buildOntimePact());
  await pressControl('Pin the place');
  await pressControl('Use my location');
  await screen.findByDisplayValue('37.56650, 126.97800');
  await pressControl('Save pin');
  expect(await screen.findByLabelText('I’m here')).toBeOnTheScreen();
});

test('sends an arrival at the pin', async () => {
  await tapArrival(createFakeLocation(POSITION_AT_PIN));
  expect(await waitForSentCheckIn()).toMatchObject({ source: 'arrival' });
});

test('times the arrival at the tap, not at the fix', async () => {
  const clock = createFakeClock();
  const fixInstant = addMinutes(clock.getNow(), 5).toISOString();
  const location = createFakeLocation();
  location.getPosition.mockImplementation(async () => {
    clock.setNow(fixInstant);
    return POSITION_AT_PIN;
  });
  await tapArrival(location, clock);
  const { checkedInAt } = await waitForSentCheckIn();
  expect(Date.parse(checkedInAt)).toBeLessThan(Date.parse(fixInstant));
});

test('times the arrival after the permission prompt', async () => {
  const clock = createFakeClock();
  const answerInstant = addMinutes(clock.getNow(), 5).toISOString();
  const location = createFakeLocation(POSITION_AT_PIN, 'undetermined');
  location.requestPermission.mockImplementation(async () => {
    clock.setNow(answerInstant);
    return 'granted';
  });
  await tapArrival(location, clock);
  const { checkedInAt } = await waitForSentCheckIn();
  expect(Date.parse(checkedInAt)).toBeGreaterThanOrEqual(Date.parse(answerInstant));
});

test('states the distance outside the radius', async () => {
  await tapArrival(createFakeLocation({ ...POSITION_AT_PIN, latitude: 37.5027 }));
  expect(await screen.findByText('You’re 300 m away')).toBeOnTheScreen();
});

test('accepts a retry after an inaccurate fix', async () => {
  const location = createFakeLocation(POSITION_AT_PIN);
  location.getPosition.mockResolvedValueOnce({ ...PIN, accuracyMeters: 400 });
  await tapArrival(location);
  await screen.findByText('The signal is too weak');
  await pressControl('Try again');
  expect(await waitForSentCheckIn()).toMatchObject({ source: 'arrival' });
});

test('explains a failed fix', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const location = createFakeLocation();
  location.getPosition.mockRejectedValue(new Error('Timeout.'));
  await tapArrival(location);
  expect(await screen.findByText('Can’t find you yet')).toBeOnTheScreen();
});

test('explains a denial at the prompt', async () => {
  const location = createFakeLocation(POSITION_AT_PIN, 'undetermined');
  location.requestPermission.mockResolvedValue('denied');
  await tapArrival(location);
  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
});

test('opens Settings when location is denied', async () => {
  const { adapters } = await renderDeniedSheet(false);
  await pressControl('Open Settings');
  expect(adapters.openAppSettings).toHaveBeenCalled();
});

test('notices a permission that was granted in Settings', async () => {
  const { adapters } = await renderDeniedSheet(false);
  await screen.findByText('Location is off');
  adapters.location.getPermission.mockResolvedValue('granted');
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
  expect(screen.queryByText('Location is off')).toBeNull();
});

test('offers no manual check-in unless the pact allows it', async () => {
  await renderDeniedSheet(false);
  await screen.findByText('Location is off');
  expect(screen.queryByLabelText('Check in on my word')).toBeNull();
});

test('sends a manual check-in when the pact allows it', async () => {
  await renderDeniedSheet(true);
  await pressControl('Check in on my word');
  expect(await waitForSentCheckIn()).toMatchObject({ source: 'manual' });
});

test('offers no manual check-in while location is granted', async () => {
  await renderCheckInSheet(buildOntimePact(true));
  await screen.findByText('Where is Library?');
  expect(screen.queryByLabelText('Check in on my word')).toBeNull();
});
