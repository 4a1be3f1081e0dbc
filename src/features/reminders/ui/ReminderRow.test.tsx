import { fireEvent, render, screen } from '@testing-library/react-native';

import { AdaptersContext } from '@/shared/adapters/AdaptersContext';
import { buildDay, buildPact, buildPactRound, buildTerms, TODAY } from '@test/builders';
import { createFakeAdapters } from '@test/fakeAdapters';
import { createFakePush } from '@test/fakePush';

import { reminderSettingsStore } from '../model/reminderSettings';
import { ReminderRow } from './ReminderRow';

const QUIT_PACT = buildPact({
  terms: buildTerms({ habit: { type: 'quit' } }),
  round: buildPactRound({ days: [buildDay({ opensAt: `${TODAY}T18:00:00Z` })] }),
});

async function openSettings({
  pact = QUIT_PACT,
  permission = 'granted',
  areAlarmsExact = true,
} = {}) {
  const adapters = createFakeAdapters({ push: createFakePush(permission) });
  adapters.exactAlarms.isAllowed.mockResolvedValue(areAlarmsExact);
  await reminderSettingsStore.loadUser('user-1');
  render(
    <AdaptersContext value={adapters}>
      <ReminderRow pact={pact} />
    </AdaptersContext>,
  );
  fireEvent.press(await screen.findByLabelText(/^Reminder, /));
  await screen.findByLabelText('Suggested');
  return adapters;
}

function chooseTime(time) {
  fireEvent.press(screen.getByLabelText('My own time'));
  fireEvent.press(screen.getByLabelText(/^Remind me at/));
  fireEvent.changeText(screen.getByDisplayValue('21:00'), time);
  fireEvent.press(screen.getAllByLabelText('Done')[0]);
}

test('turns the reminder off', async () => {
  await openSettings();
  fireEvent.press(screen.getByLabelText('Off'));
  expect(screen.getByLabelText('Reminder, Off')).toBeOnTheScreen();
});

test('saves a custom time', async () => {
  await openSettings();
  chooseTime('19:30');
  expect(screen.getByLabelText('Reminder, At 19:30')).toBeOnTheScreen();
});

test('explains a time outside the window', async () => {
  await openSettings();
  chooseTime('09:00');
  expect(screen.getByText(/open from 18:00 to 23:59, .* at 21:00 instead/)).toBeOnTheScreen();
});

test('says when reminders start while no round is running', async () => {
  await openSettings({ pact: buildPact({ state: 'recruiting', round: null }) });
  expect(screen.getByText('Reminders start with the next round.')).toBeOnTheScreen();
});

test('leads to Settings when notifications are denied', async () => {
  const adapters = await openSettings({ permission: 'denied' });
  fireEvent.press(await screen.findByLabelText('Settings'));
  expect(adapters.openAppSettings).toHaveBeenCalled();
});

test('offers the system prompt while the permission is undetermined', async () => {
  await openSettings({ permission: 'undetermined' });
  fireEvent.press(await screen.findByLabelText('Allow'));
  expect(await screen.findByLabelText('Reminder, At 21:00')).toBeOnTheScreen();
});

test('leads to “Alarms & reminders” while exact alarms are off', async () => {
  const { exactAlarms } = await openSettings({ areAlarmsExact: false });
  fireEvent.press(await screen.findByLabelText('Allow'));
  expect(exactAlarms.openSettings).toHaveBeenCalled();
});
