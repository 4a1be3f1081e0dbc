import type { ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { countCharacters } from '@/shared/text/countCharacters';

import type { AnswerInputProps } from '../setup/PactSetup';
import { TextAnswerForm } from '../setup/TextAnswerForm';
import { formatQuitTitle } from './formatQuitTitle';

export function QuitSubjectInput({ draft, onAnswer }: AnswerInputProps<'quit'>): ReactNode {
  return (
    <TextAnswerForm
      strings={t('newPact.quit.subject', { returnObjects: true })}
      characterLimit={LIMITS.pactTitleLength - countCharacters(formatQuitTitle(''))}
      initialText={draft.quitSubject ?? ''}
      onSubmit={(quitSubject) => onAnswer({ quitSubject, title: formatQuitTitle(quitSubject) })}
    />
  );
}
