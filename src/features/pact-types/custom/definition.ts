import { t } from '@/shared/i18n/i18n';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { customSetup } from './setup';

export const customDefinition: PactTypeDefinition<'custom'> = {
  icon: 'sparkles',
  tone: 'brand',
  defaultSeal: '🐾',
  hasRestDays: false,
  acceptsPhotos: true,
  reminderLeadMinutes: 240,
  setup: customSetup,
  summarizeHabit: () => t('pactTypes.custom.summary'),
  getFacts: () => [],
  getRules: () => [t('pactTypes.custom.windowRule')],
};
