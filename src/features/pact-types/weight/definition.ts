import { formatPercentChange } from '@/features/weight/model/percentChange';
import { t } from '@/shared/i18n/i18n';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { weightSetup } from './setup';
import { WeighInForm } from './WeighInForm';
import { WeightSection } from './WeightSection';

export const weightDefinition: PactTypeDefinition<'weight'> = {
  icon: 'scale',
  tone: 'violet',
  defaultSeal: '⭐',
  hasRestDays: false,
  acceptsPhotos: false,
  reminderLeadMinutes: 240,
  setup: weightSetup,
  summarizeHabit: () => t('pactTypes.weight.summary'),
  getFacts: () => [
    {
      icon: 'lock-closed-outline',
      name: t('pactTypes.weight.privacyFact'),
      value: t('pactTypes.weight.privacyValue'),
    },
  ],
  getRules: () => [t('pactTypes.weight.windowRule'), t('pactTypes.weight.privacyRule')],
  describeCheckIn: ({ weightPctChange }) =>
    weightPctChange === null ? null : formatPercentChange(weightPctChange),
  CheckInForm: WeighInForm,
  DetailSection: WeightSection,
};
