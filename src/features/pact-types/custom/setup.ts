import { t } from '@/shared/i18n/i18n';

import { createTitleQuestion } from '../setup/createTitleQuestion';
import { EVERY_DAY, WEEKDAYS_ONLY } from '../setup/dayPresets';
import type { PactSetup } from '../setup/PactSetup';
import { describeStepGoal } from './describeStepGoal';
import { StepGoalInput } from './StepGoalInput';

export const customSetup: PactSetup<'custom'> = {
  suggestion: { title: '', habit: { type: 'custom' }, days: EVERY_DAY.days },
  requiredQuestions: [
    createTitleQuestion('custom', {
      getIdeas: () => t('newPact.custom.habitIdeas', { returnObjects: true }),
      wording: t('newPact.custom.habit', { returnObjects: true }),
    }),
  ],
  optionalQuestions: [
    {
      id: 'custom.schedule',
      prompts: [t('newPact.custom.daysPrompt')],
      dayPresets: [EVERY_DAY, WEEKDAYS_ONLY],
    },
    {
      id: 'custom.stepGoal',
      prompts: [t('pactTypes.custom.stepGoal.prompt')],
      describeAnswer: ({ habit: { targetSteps } }) =>
        targetSteps ? describeStepGoal(targetSteps) : t('pactTypes.custom.stepGoal.none'),
      Input: StepGoalInput,
    },
  ],
};
