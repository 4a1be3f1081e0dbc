import { t } from '@/shared/i18n/i18n';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { describeStepGoal } from './describeStepGoal';
import { getCustomHealthRule } from './healthRule';
import { customSetup } from './setup';

export const customDefinition: PactTypeDefinition<'custom'> = {
  icon: 'sparkles',
  tone: 'brand',
  defaultSeal: '🐾',
  hasRestDays: false,
  acceptsPhotos: true,
  reminderLeadMinutes: 240,
  setup: customSetup,
  summarizeHabit: ({ targetSteps }) =>
    targetSteps ? describeStepGoal(targetSteps) : t('pactTypes.custom.summary'),
  getFacts: ({ targetSteps }) =>
    targetSteps
      ? [
          {
            icon: 'footsteps-outline',
            name: t('pactTypes.custom.stepGoal.fact'),
            value: describeStepGoal(targetSteps),
          },
        ]
      : [],
  getRules: ({ targetSteps }) => [
    t('pactTypes.custom.windowRule'),
    ...(targetSteps
      ? [t('pactTypes.custom.stepGoal.rule', { goal: describeStepGoal(targetSteps) })]
      : []),
  ],
  getHealthRule: getCustomHealthRule,
};
