import type { ComponentType } from 'react';

import type { Coordinates } from '@/shared/adapters/Location';
import type { Terms, User } from '@/shared/api/types';

import type { HabitOf, PactType } from '../PactTypeDefinition';

/** The terms so far, plus the answers that stay on the device. */
export type PactDraft<Type extends PactType = PactType> = Omit<Terms, 'habit'> & {
  habit: HabitOf<Type>;
  holidayRegionName?: string;
  placePin?: Coordinates;
  quitSubject?: string;
};

/** The fields of the draft that one answer sets. */
export type SetupAnswer<Type extends PactType = PactType> = Partial<
  Omit<PactDraft, 'habit'> & { habit: Partial<HabitOf<Type>> }
>;

export type AnswerInputProps<Type extends PactType = PactType> = {
  draft: PactDraft<Type>;
  plan: User['plan'];
  onAnswer: (answer: SetupAnswer<Type>) => void;
};

export type SetupQuestion<Type extends PactType = PactType> = {
  /** Questions of different types that have the same `id` share their answer. */
  id: string;
  /** The pet's messages, one bubble each. */
  prompts: readonly string[];
  describeAnswer: (draft: PactDraft<Type>) => string;
  Input: ComponentType<AnswerInputProps<Type>>;
};

export type DayPreset = { label: string; days: number[] };

/** The question about days. The chat supplies its input, so a type only configures it. */
export type ScheduleQuestion = Pick<SetupQuestion, 'id' | 'prompts'> & {
  dayPresets: readonly DayPreset[];
  /** Also asks for the habit's `time`, under this label. */
  timeLabel?: string;
};

/** What the New Pact chat needs to know about a pact type. */
export type PactSetup<Type extends PactType> = {
  suggestion: Pick<PactDraft<Type>, 'title' | 'habit' | 'days'>;
  /** Asked before the suggestion, because no default can answer them. */
  requiredQuestions: readonly (SetupQuestion<Type> | ScheduleQuestion)[];
  /** Asked when the user goes step by step, before the questions that all types share. */
  optionalQuestions: readonly (SetupQuestion<Type> | ScheduleQuestion)[];
  /** Restores a constraint between two answers after either one changes. */
  constrainDraft?: (draft: PactDraft<Type>) => PactDraft<Type>;
  /** Stores the answers that stay on the device, once the pact exists. */
  saveDeviceData?: (pactId: string, draft: PactDraft<Type>) => Promise<void>;
};
