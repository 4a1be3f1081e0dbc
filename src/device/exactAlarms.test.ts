import { canScheduleExactAlarms, openSettings } from 'react-native-permissions';

import { exactAlarms } from './exactAlarms';

jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(),
  openSettings: jest.fn(),
}));

test('reports that exact alarms are off', async () => {
  canScheduleExactAlarms.mockResolvedValue(false);
  expect(await exactAlarms.isAllowed()).toBe(false);
});

test('opens the “Alarms & reminders” screen', async () => {
  await exactAlarms.openSettings();
  expect(openSettings).toHaveBeenCalledWith('alarms');
});
