import type { ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { countCharacters } from '@/shared/text/countCharacters';

import type { AnswerInputProps } from '../setup/PactSetup';
import { TextAnswerForm } from '../setup/TextAnswerForm';

/** "No sugar", from either "sugar" or "no sugar". */
function formatTitle(subject: string): string {
  return t('newPact.quit.title', { subject: subject.replace(/^no\s+/i, '') });
}

export function QuitSubjectInput({ draft, onAnswer }: AnswerInputProps<'quit'>): ReactNode {
  return (
    <TextAnswerForm
      strings={t('newPact.quit.subject', { returnObjects: true })}
      characterLimit={LIMITS.pactTitleLength - countCharacters(formatTitle(''))}
      initialText={draft.quitSubject ?? ''}
      onSubmit={(quitSubject) => onAnswer({ quitSubject, title: formatTitle(quitSubject) })}
    />
  );
}
