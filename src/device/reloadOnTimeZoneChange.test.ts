import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { reloadOnTimeZoneChange } from './reloadOnTimeZoneChange';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization');

function resumeInTimeZone(timeZone) {
  getCalendars.mockReturnValue([{ timeZone }]);
  AppState.addEventListener.mock.calls.forEach(([, handler]) => handler('active'));
}

beforeEach(() => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Seoul' }]);
  reloadOnTimeZoneChange();
});

test('reloads when the app resumes in another zone', () => {
  resumeInTimeZone('Europe/Paris');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload when the app resumes in the same zone', () => {
  resumeInTimeZone('Asia/Seoul');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
