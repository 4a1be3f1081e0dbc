import { t } from '@/shared/i18n/i18n';

import { createTitleQuestion } from '../setup/createTitleQuestion';
import type { DayPreset, PactSetup } from '../setup/PactSetup';

const ONCE_A_WEEK: DayPreset = { label: t('newPact.weight.mondays'), days: [1] };
const TWICE_A_WEEK: DayPreset = { label: t('newPact.weight.mondaysAndThursdays'), days: [1, 4] };

export const weightSetup: PactSetup<'weight'> = {
  suggestion: {
    title: t('newPact.weight.title'),
    habit: { type: 'weight' },
    days: TWICE_A_WEEK.days,
  },
  requiredQuestions: [],
  optionalQuestions: [
    createTitleQuestion('weight', {
      getIdeas: () => t('newPact.weight.titleIdeas', { returnObjects: true }),
    }),
    {
      id: 'weight.schedule',
      prompts: t('newPact.weight.daysPrompts', { returnObjects: true }),
      dayPresets: [ONCE_A_WEEK, TWICE_A_WEEK],
    },
  ],
};
