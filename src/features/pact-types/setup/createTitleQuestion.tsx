import type { ReactNode } from 'react';

import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';

import type { PactType } from '../PactTypeDefinition';
import type { AnswerInputProps, SetupQuestion } from './PactSetup';
import { TextAnswerForm, type TextAnswerStrings } from './TextAnswerForm';

/** The question that sets the title. `overrides` replaces the general wording. */
export function createTitleQuestion<Type extends PactType>(
  type: Type,
  overrides: Partial<TextAnswerStrings & { prompt: string }> & Pick<TextAnswerStrings, 'ideas'>,
): SetupQuestion<Type> {
  const { prompt, ...strings } = { ...t('newPact.name', { returnObjects: true }), ...overrides };

  function TitleInput({ draft, onAnswer }: AnswerInputProps<Type>): ReactNode {
    return (
      <TextAnswerForm
        strings={strings}
        characterLimit={LIMITS.pactTitleLength}
        initialText={draft.title}
        onSubmit={(title) => onAnswer({ title })}
      />
    );
  }

  return {
    id: `${type}.title`,
    prompts: [prompt],
    describeAnswer: (draft) => draft.title,
    Input: TitleInput,
  };
}
