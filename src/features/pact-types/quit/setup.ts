import { t } from '@/shared/i18n/i18n';

import { createTitleQuestion } from '../setup/createTitleQuestion';
import { EVERY_DAY, WEEKDAYS_ONLY } from '../setup/dayPresets';
import type { PactSetup } from '../setup/PactSetup';
import { formatQuitTitle } from './formatQuitTitle';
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
    createTitleQuestion('quit', {
      // The title is all that tells an invitee what is being given up, so each idea includes it.
      getIdeas: ({ quitSubject = '' }) =>
        t('newPact.quit.titleIdeas', { returnObjects: true, title: formatQuitTitle(quitSubject) }),
    }),
    {
      id: 'quit.schedule',
      prompts: [t('newPact.quit.daysPrompt')],
      dayPresets: [EVERY_DAY, WEEKDAYS_ONLY],
    },
  ],
};
