import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { apiMock } from '@test/apiMock';
import { buildDay, buildHome, buildPact, buildPactRound, buildTerms, TODAY } from '@test/builders';
import { createFakeClock } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';

const WARNING = 'Your 7:00 reminder may be late, Allow alarms';
const WAKE_DAY = buildDay({
  opensAt: `${TODAY}T04:00:00Z`,
  targetAt: `${TODAY}T07:00:00Z`,
  closesAt: `${TODAY}T07:15:00Z`,
});
const WAKE_PACT = buildPact({
  terms: buildTerms({ habit: { type: 'wake', time: '07:00' } }),
  round: buildPactRound({ days: [WAKE_DAY] }),
});

async function renderWithoutExactAlarms(pact) {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact] }));
  const exactAlarms = {
    isAllowed: jest.fn(async () => false),
    openSettings: jest.fn(async () => {}),
  };
  const clock = createFakeClock(`${TODAY}T01:00:00Z`);
  const { adapters } = await renderApp('/', { adapters: { clock, exactAlarms } });
  await waitFor(() => expect(adapters.push.schedule).toHaveBeenCalled());
  return adapters;
}

async function allowInSettings({ exactAlarms }) {
  exactAlarms.isAllowed.mockResolvedValue(true);
  await act(async () => {
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active'));
  });
}

test('the warning about a wake-up reminder opens the system setting', async () => {
  const { exactAlarms } = await renderWithoutExactAlarms(WAKE_PACT);
  fireEvent.press(await screen.findByLabelText(WARNING));
  expect(exactAlarms.openSettings).toHaveBeenCalled();
});

test('a pact that is open all day gets no warning', async () => {
  await renderWithoutExactAlarms(buildPact());
  expect(screen.queryByLabelText(/may be late/)).toBeNull();
});

test('allowing exact alarms removes the warning', async () => {
  await allowInSettings(await renderWithoutExactAlarms(WAKE_PACT));
  expect(screen.queryByLabelText(WARNING)).toBeNull();
});

test('allowing exact alarms schedules the reminders again', async () => {
  const adapters = await renderWithoutExactAlarms(WAKE_PACT);
  adapters.push.schedule.mockClear();
  await allowInSettings(adapters);
  await waitFor(() => expect(adapters.push.schedule).toHaveBeenCalled());
});
