import { t } from '@/shared/i18n/i18n';

import { createTitleQuestion } from '../setup/createTitleQuestion';
import { EVERY_DAY, WEEKDAYS_ONLY } from '../setup/dayPresets';
import type { PactSetup } from '../setup/PactSetup';
import { QuitSubjectInput } from './QuitSubjectInput';

export const quitSetup: PactSetup<'quit'> = {
  suggestion: { title: '', habit: { type: 'quit' }, days: EVERY_DAY.days },
  requiredQuestions: [
    {
      id: 'quit.subject',
      prompts: t('newPact.quit.subjectPrompts', { returnObjects: true }),
      describeAnswer: (draft) => draft.quitSubject ?? '',
      Input: QuitSubjectInput,
    },
  ],
  optionalQuestions: [
    createTitleQuestion('quit', { ideas: t('newPact.quit.titleIdeas', { returnObjects: true }) }),
    {
      id: 'quit.schedule',
      prompts: [t('newPact.quit.daysPrompt')],
      dayPresets: [EVERY_DAY, WEEKDAYS_ONLY],
    },
  ],
};
