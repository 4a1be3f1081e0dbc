import type { PactType } from '@/features/pact-types/PactTypeDefinition';
import { getPactType } from '@/features/pact-types/pactTypes';
import type {
  PactDraft,
  ScheduleQuestion,
  SetupAnswer,
  SetupQuestion,
} from '@/features/pact-types/setup/PactSetup';
import { describeDays } from '@/features/pacts/model/describeTerms';
import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatClockTime } from '@/shared/time/format';

import { COMMON_QUESTIONS, createStakesQuestion } from './commonQuestions';
import { buildDraft } from './pactDraft';

/** Everything the user has answered. The messages and the draft are derived from it. */
export type ChatState = {
  type?: PactType;
  setupMode?: 'suggested' | 'stepByStep';
  /** By question id. An answer to a question that is no longer asked is kept, but not applied. */
  answers: Record<string, SetupAnswer>;
};

type Question = SetupQuestion | ScheduleQuestion;

export type ChatStep = { id: string; prompts: readonly string[]; answerText?: string } & (
  | { kind: 'type' }
  | { kind: 'question'; draft: PactDraft; question: Question }
  | { kind: 'suggestion'; draft: PactDraft }
  | { kind: 'confirm'; draft: PactDraft }
);

export type Chat = { answeredSteps: ChatStep[]; currentStep: ChatStep; stepCount: number };

/** The type, the suggestion, the stakes and the confirmation. */
const MIN_STEP_COUNT = 4;

function describeAnswer(question: Question, draft: PactDraft): string {
  if ('describeAnswer' in question) return question.describeAnswer(draft);
  const days = describeDays(draft);
  if (!question.timeLabel || !('time' in draft.habit)) return days;
  return t('newPact.days.withTime', { days, time: formatClockTime(draft.habit.time) });
}

/** Returns the chat up to its first unanswered step. */
export function buildChat({ type, setupMode, answers }: ChatState, plan: User['plan']): Chat {
  const typeStep: ChatStep = { kind: 'type', id: 'type', prompts: [t('newPact.type.prompt')] };
  if (!type) return { answeredSteps: [], currentStep: typeStep, stepCount: MIN_STEP_COUNT };

  const { setup } = getPactType(type);
  const laterQuestions = [
    ...(setupMode === 'stepByStep' ? [...setup.optionalQuestions, ...COMMON_QUESTIONS] : []),
    createStakesQuestion(plan),
  ];
  const getAnswers = (questions: readonly Question[]): SetupAnswer[] =>
    questions.flatMap(({ id }) => answers[id] ?? []);
  const draft = buildDraft(type, getAnswers([...setup.requiredQuestions, ...laterQuestions]));
  const buildQuestionStep = (question: Question): ChatStep => ({
    kind: 'question',
    id: question.id,
    prompts: question.prompts,
    answerText: answers[question.id] && describeAnswer(question, draft),
    draft,
    question,
  });

  const emoji = t(`newPact.${type}.emoji`);
  const choice = t(`newPact.${type}.choice`);
  const steps: ChatStep[] = [
    { ...typeStep, answerText: t('newPact.type.answer', { emoji, choice }) },
    ...setup.requiredQuestions.map(buildQuestionStep),
    {
      kind: 'suggestion',
      id: 'suggestion',
      prompts: [t('newPact.suggestion.prompt')],
      answerText: setupMode && t(`newPact.suggestion.${setupMode}`),
      draft: buildDraft(type, getAnswers(setup.requiredQuestions)),
    },
    ...laterQuestions.map(buildQuestionStep),
  ];
  const unansweredStep = steps.find((step) => step.answerText === undefined);
  const prompts = [t('newPact.confirm.prompt')];
  return {
    answeredSteps: unansweredStep ? steps.slice(0, steps.indexOf(unansweredStep)) : steps,
    currentStep: unansweredStep ?? { kind: 'confirm', id: 'confirm', prompts, draft },
    stepCount: steps.length + 1,
  };
}
