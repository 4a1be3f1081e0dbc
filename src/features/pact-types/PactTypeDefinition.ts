import type { ComponentType, ReactNode } from 'react';

import type { HealthRule } from '@/features/health/model/HealthRule';
import type { CheckInSummary, Day, Habit, Pact, PactDetail, Schemas } from '@/shared/api/types';
import type { Tone } from '@/shared/theme/tones';
import type { Fact } from '@/shared/ui/FactList';
import type { IconName } from '@/shared/ui/Icon';

import type { PactSetup } from './setup/PactSetup';

export type PactType = Habit['type'];

export type HabitOf<Type extends PactType> = Extract<Habit, { type: Type }>;

/** The part of a check-in that depends on the pact type. */
export type CheckInDetails = Partial<
  Pick<Schemas['CheckInRequest'], 'source' | 'minutes' | 'weightPctChange' | 'checkedInAt'>
>;

export type CheckInFormProps<Type extends PactType> = {
  pact: Pact;
  habit: HabitOf<Type>;
  day: Day;
  /** The fields that all types share. The form draws them above its submit button. */
  children: ReactNode;
  onSubmit: (details: CheckInDetails) => void;
};

export type CardFrameProps = { pact: Pact; children: ReactNode };

/** Why a member takes a check-in back. Its words are in `undo.<kind>`. */
export type UndoKind = 'mistake' | 'slip';

export type DayAccessoryProps = { pact: Pact; day: Day };

export type DetailSectionProps<Type extends PactType> = {
  detail: PactDetail;
  habit: HabitOf<Type>;
};

/** Everything the app knows about one pact type. Its fixed words are in `pactTypes.<type>`. */
export type PactTypeDefinition<Type extends PactType = PactType> = {
  icon: IconName;
  tone: Tone;
  defaultSeal: string;
  /** True when a day without a check-in is a rest day, not a miss. */
  hasRestDays: boolean;
  acceptsPhotos: boolean;
  /** Defaults to 'mistake'. The pet answers a slip. */
  undoKind?: UndoKind;
  /** The suggested reminder comes this long before the set time, or else before the window ends. */
  reminderLeadMinutes: number;
  setup: PactSetup<Type>;
  /** A few words for a card, such as "Up by 7:00". */
  summarizeHabit: (habit: HabitOf<Type>) => string;
  /** The rows that the type adds to the facts card. */
  getFacts: (habit: HabitOf<Type>) => Fact[];
  /** The rules that an invitee agrees to, one sentence each. */
  getRules: (habit: HabitOf<Type>) => string[];
  /** What a check-in measured, such as "45 min". */
  describeCheckIn?: (checkIn: CheckInSummary) => string | null;
  /** How health data proves the habit, if it can. */
  getHealthRule?: (habit: HabitOf<Type>) => HealthRule | null;
  /** Replaces the one-tap form of the check-in sheet. */
  CheckInForm?: ComponentType<CheckInFormProps<Type>>;
  /** Wraps the pact's card on Home, to attach the type's own controls. */
  CardFrame?: ComponentType<CardFrameProps>;
  /** Drawn beside the title of the pact's card and of its check-in sheet. */
  DayAccessory?: ComponentType<DayAccessoryProps>;
  /** Drawn under the facts card of Pact Detail. */
  DetailSection?: ComponentType<DetailSectionProps<Type>>;
  /** Moves `DetailSection` below the day grid, when the grid matters more. */
  isDetailSectionBelowGrid?: boolean;
};
