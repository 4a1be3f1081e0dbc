import { t } from '@/shared/i18n/i18n';
import { formatClockTime } from '@/shared/time/format';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { wakeHealthRule } from './healthRule';
import { wakeSetup } from './setup';
import { WakeSection } from './WakeSection';

export const wakeDefinition: PactTypeDefinition<'wake'> = {
  icon: 'sunny',
  tone: 'warning',
  defaultSeal: '☀️',
  hasRestDays: false,
  acceptsPhotos: true,
  reminderLeadMinutes: 0,
  setup: wakeSetup,
  summarizeHabit: ({ time }) => t('pactTypes.wake.summary', { time: formatClockTime(time) }),
  getFacts: ({ time }) => [
    { icon: 'alarm-outline', name: t('pactTypes.wake.timeFact'), value: formatClockTime(time) },
  ],
  getRules: ({ time }) => [t('pactTypes.wake.windowRule', { time: formatClockTime(time) })],
  getHealthRule: () => wakeHealthRule,
  DetailSection: WakeSection,
  isDetailSectionBelowGrid: true,
};
