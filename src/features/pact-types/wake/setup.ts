import { t } from '@/shared/i18n/i18n';
import { formatClockTime } from '@/shared/time/format';

import { createTitleQuestion } from '../setup/createTitleQuestion';
import { EVERY_DAY, WEEKDAYS_ONLY } from '../setup/dayPresets';
import type { PactSetup } from '../setup/PactSetup';
import { WakeTimeInput } from './WakeTimeInput';

export const wakeSetup: PactSetup<'wake'> = {
  suggestion: {
    title: t('newPact.wake.title'),
    habit: { type: 'wake', time: '07:00' },
    days: WEEKDAYS_ONLY.days,
  },
  requiredQuestions: [],
  optionalQuestions: [
    createTitleQuestion('wake', {
      getIdeas: () => t('newPact.wake.titleIdeas', { returnObjects: true }),
    }),
    {
      id: 'wake.time',
      prompts: [t('newPact.wake.timePrompt')],
      describeAnswer: ({ habit }) =>
        t('pactTypes.wake.summary', { time: formatClockTime(habit.time) }),
      Input: WakeTimeInput,
    },
    {
      id: 'wake.schedule',
      prompts: [t('newPact.wake.daysPrompt')],
      dayPresets: [EVERY_DAY, WEEKDAYS_ONLY],
    },
  ],
};
