import type { PactType } from '@/features/pact-types/PactTypeDefinition';
import { getPactType } from '@/features/pact-types/pactTypes';
import type { PactDraft, SetupAnswer } from '@/features/pact-types/setup/PactSetup';
import type { Habit, Terms } from '@/shared/api/types';

const SUGGESTED_TERMS = { holidayRegion: null, roundDays: 14, maxMembers: 6, stakes: null };

function applyAnswer(draft: PactDraft, answer: SetupAnswer): PactDraft {
  // Only a type's own questions set `habit`, so both parts belong to the same type.
  const habit = { ...draft.habit, ...answer.habit } as Habit;
  return { ...draft, ...answer, habit };
}

/** Applies `answers` in order to the suggested setup of `type`. */
export function buildDraft(type: PactType, answers: readonly SetupAnswer[]): PactDraft {
  const { suggestion, constrainDraft } = getPactType(type).setup;
  const draft = answers.reduce<PactDraft>(applyAnswer, { ...SUGGESTED_TERMS, ...suggestion });
  return constrainDraft?.(draft) ?? draft;
}

/** Lists each field, so that a device-only answer such as the pin cannot enter a request. */
export function extractTerms(draft: PactDraft): Terms {
  const { title, habit, days, holidayRegion, roundDays, maxMembers, stakes } = draft;
  return { title, habit, days, holidayRegion, roundDays, maxMembers, stakes };
}
