import { t } from '@/shared/i18n/i18n';

import type { PactTypeDefinition } from '../PactTypeDefinition';
import { getWorkoutHealthRule } from './healthRule';
import { workoutSetup } from './setup';
import { DayWeekRing } from './WeekRing';
import { WorkoutForm } from './WorkoutForm';
import { WorkoutSection } from './WorkoutSection';

export const workoutDefinition: PactTypeDefinition<'workout'> = {
  icon: 'barbell',
  tone: 'info',
  defaultSeal: '💪',
  hasRestDays: true,
  acceptsPhotos: true,
  reminderLeadMinutes: 240,
  setup: workoutSetup,
  summarizeHabit: (habit) => t('pactTypes.workout.summary', habit),
  getFacts: (habit) => [
    {
      icon: 'barbell-outline',
      name: t('pactTypes.workout.goalFact'),
      value: t('pactTypes.workout.goalValue', habit),
    },
  ],
  getRules: (habit) => [
    t('pactTypes.workout.windowRule', habit),
    t('pactTypes.workout.shortfallRule', habit),
  ],
  describeCheckIn: ({ minutes }) => (minutes === null ? null : t('common.minutes', { minutes })),
  getHealthRule: getWorkoutHealthRule,
  CheckInForm: WorkoutForm,
  DayAccessory: DayWeekRing,
  DetailSection: WorkoutSection,
};
