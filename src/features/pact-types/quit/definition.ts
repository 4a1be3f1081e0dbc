import { t } from '@/shared/i18n/i18n';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { QuitCardFrame } from './QuitCardFrame';
import { QuitSection } from './QuitSection';
import { quitSetup } from './setup';

export const quitDefinition: PactTypeDefinition<'quit'> = {
  icon: 'leaf',
  tone: 'success',
  defaultSeal: '🌱',
  hasRestDays: false,
  acceptsPhotos: true,
  undoKind: 'slip',
  reminderLeadMinutes: 180,
  setup: quitSetup,
  summarizeHabit: () => t('pactTypes.quit.summary'),
  getFacts: () => [
    {
      icon: 'moon-outline',
      name: t('pactTypes.quit.windowFact'),
      value: t('pactTypes.quit.windowValue'),
    },
  ],
  getRules: () => [t('pactTypes.quit.windowRule')],
  CardFrame: QuitCardFrame,
  DetailSection: QuitSection,
};
