import { t } from '@/shared/i18n/i18n';

import type { DayPreset } from './PactSetup';

export const EVERY_DAY: DayPreset = {
  label: t('pacts.days.everyDay'),
  days: [0, 1, 2, 3, 4, 5, 6],
};

export const WEEKDAYS_ONLY: DayPreset = {
  label: t('newPact.days.weekdaysOnly'),
  days: [1, 2, 3, 4, 5],
};
