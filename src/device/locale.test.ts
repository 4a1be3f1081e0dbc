import { getCalendars, getLocales } from 'expo-localization';

import { locale } from './locale';

jest.mock('expo-localization');

test('reads the time zone again on each call', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Seoul' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/Paris' }]);
  expect([locale.getTimeZone(), locale.getTimeZone()]).toEqual(['Asia/Seoul', 'Europe/Paris']);
});

test('uses UTC when the device reports no time zone', () => {
  getCalendars.mockReturnValue([{ timeZone: null }]);
  expect(locale.getTimeZone()).toBe('UTC');
});

test('takes the region from the preferred locale', () => {
  getLocales.mockReturnValue([{ regionCode: 'KR' }, { regionCode: 'US' }]);
  expect(locale.getRegionCode()).toBe('KR');
});

test('takes the currency from the preferred locale', () => {
  getLocales.mockReturnValue([{ currencyCode: 'KRW' }, { currencyCode: 'USD' }]);
  expect(locale.getCurrencyCode()).toBe('KRW');
});
