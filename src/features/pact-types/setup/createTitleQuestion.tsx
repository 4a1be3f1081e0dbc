import type { ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';

import type { PactType } from '../PactTypeDefinition';
import type { AnswerInputProps, PactDraft, SetupQuestion } from './PactSetup';
import { TextAnswerForm, type TextAnswerStrings } from './TextAnswerForm';

type Options<Type extends PactType> = {
  getIdeas: (draft: PactDraft<Type>) => readonly string[];
  /** Replaces the general wording. */
  wording?: Omit<TextAnswerStrings, 'ideas'> & { prompt: string };
};

export function createTitleQuestion<Type extends PactType>(
  type: Type,
  { getIdeas, wording = t('newPact.name', { returnObjects: true }) }: Options<Type>,
): SetupQuestion<Type> {
  function TitleInput({ draft, onAnswer }: AnswerInputProps<Type>): ReactNode {
    return (
      <TextAnswerForm
        strings={{ ...wording, ideas: getIdeas(draft) }}
        characterLimit={LIMITS.pactTitleLength}
        initialText={draft.title}
        onSubmit={(title) => onAnswer({ title })}
      />
    );
  }

  return {
    id: `${type}.title`,
    prompts: [wording.prompt],
    describeAnswer: (draft) => draft.title,
    Input: TitleInput,
  };
}
