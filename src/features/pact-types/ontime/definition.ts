import { t } from '@/shared/i18n/i18n';
import { formatClockTime } from '@/shared/time/format';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { ArrivalForm } from './ArrivalForm';
import { PlaceSection } from './PlaceSection';
import { ontimeSetup } from './setup';

export const ontimeDefinition: PactTypeDefinition<'ontime'> = {
  icon: 'location',
  tone: 'teal',
  defaultSeal: '⭐',
  hasRestDays: false,
  acceptsPhotos: true,
  reminderLeadMinutes: 30,
  setup: ontimeSetup,
  summarizeHabit: ({ time }) => t('pactTypes.ontime.summary', { time: formatClockTime(time) }),
  getFacts: ({ time, placeName }) => [
    { icon: 'time-outline', name: t('pactTypes.ontime.timeFact'), value: formatClockTime(time) },
    { icon: 'location-outline', name: t('pactTypes.ontime.placeFact'), value: placeName },
  ],
  getRules: ({ time, allowManualArrival }) => [
    t('pactTypes.ontime.windowRule', { time: formatClockTime(time) }),
    t(allowManualArrival ? 'pactTypes.ontime.manualRule' : 'pactTypes.ontime.noManualRule'),
  ],
  describeCheckIn: ({ source }) => (source === 'manual' ? t('places.arrival.manualLabel') : null),
  CheckInForm: ArrivalForm,
  DetailSection: PlaceSection,
};
