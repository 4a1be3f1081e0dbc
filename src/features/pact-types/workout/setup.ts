import { t } from '@/shared/i18n/i18n';

import { createTitleQuestion } from '../setup/createTitleQuestion';
import { EVERY_DAY, WEEKDAYS_ONLY } from '../setup/dayPresets';
import type { PactSetup } from '../setup/PactSetup';
import { WorkoutGoalInput } from './WorkoutGoalInput';

export const workoutSetup: PactSetup<'workout'> = {
  suggestion: {
    title: t('newPact.workout.title'),
    habit: { type: 'workout', weeklyTarget: 3, targetMinutes: 30 },
    days: EVERY_DAY.days,
  },
  requiredQuestions: [],
  optionalQuestions: [
    createTitleQuestion('workout', {
      getIdeas: () => t('newPact.workout.titleIdeas', { returnObjects: true }),
    }),
    {
      id: 'workout.schedule',
      prompts: [t('newPact.workout.daysPrompt')],
      dayPresets: [EVERY_DAY, WEEKDAYS_ONLY],
    },
    {
      id: 'workout.goal',
      prompts: [t('newPact.workout.goalPrompt')],
      describeAnswer: ({ habit }) => t('pactTypes.workout.goalValue', habit),
      Input: WorkoutGoalInput,
    },
  ],
  // One workout counts per day, so a target above the number of days could never be met.
  constrainDraft: (draft) => ({
    ...draft,
    habit: { ...draft.habit, weeklyTarget: Math.min(draft.habit.weeklyTarget, draft.days.length) },
  }),
};
