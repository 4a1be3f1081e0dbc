import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/shared/adapters/Locale';

export const locale: Locale = {
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getRegionCode: () => getLocales()[0].regionCode,
  getCurrencyCode: () => getLocales()[0].currencyCode,
};
