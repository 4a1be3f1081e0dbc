import type { ReactNode } from 'react';

import type { SetupAnswer } from '@/features/pact-types/setup/PactSetup';
import type { User } from '@/shared/api/types';

import type { ChatState, ChatStep } from '../model/buildChat';
import { STAKES_QUESTION_ID } from '../model/commonQuestions';
import type { CreatePactMutation } from '../model/useCreatePact';
import { ConfirmInput } from './inputs/ConfirmInput';
import { ScheduleInput } from './inputs/ScheduleInput';
import { SetupModeInput } from './inputs/SetupModeInput';
import { TypeInput } from './inputs/TypeInput';

type Props = {
  step: ChatStep;
  plan: User['plan'];
  creation: CreatePactMutation;
  onChange: (changes: Partial<ChatState>) => void;
};

/** The controls that answer `step`. */
export function StepInput({ step, plan, creation, onChange }: Props): ReactNode {
  switch (step.kind) {
    case 'type':
      return <TypeInput onSelect={(type) => onChange({ type })} />;
    case 'suggestion':
      return <SetupModeInput onSelect={(setupMode) => onChange({ setupMode })} />;
    case 'question': {
      const { question, draft } = step;
      const handleAnswer = (answer: SetupAnswer): void =>
        onChange({ answers: { [step.id]: answer } });
      return 'Input' in question ? (
        <question.Input draft={draft} plan={plan} onAnswer={handleAnswer} />
      ) : (
        <ScheduleInput question={question} draft={draft} onAnswer={handleAnswer} />
      );
    }
    case 'confirm':
      return (
        <ConfirmInput
          draft={step.draft}
          creation={creation}
          onRemoveStakes={() => onChange({ answers: { [STAKES_QUESTION_ID]: { stakes: null } } })}
        />
      );
  }
}
