import { t } from '@/shared/i18n/i18n';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { weightSetup } from './setup';

export const weightDefinition: PactTypeDefinition<'weight'> = {
  icon: 'scale',
  tone: 'violet',
  defaultSeal: '⭐',
  hasRestDays: false,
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
};
