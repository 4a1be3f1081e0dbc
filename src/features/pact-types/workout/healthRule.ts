import { getWindowInterval, type HealthRule } from '@/features/health/model/HealthRule';
import { countMinutes } from '@/features/health/model/samples';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';

import type { HabitOf } from '../PactTypeDefinition';

export function getWorkoutHealthRule({ targetMinutes }: HabitOf<'workout'>): HealthRule {
  return {
    subject: 'workouts',
    isRetroactive: false,
    async readFinding(health, day) {
      const window = getWindowInterval(day);
      // A workout across midnight belongs to the date of its end, so it counts on one date only.
      const workouts = (await health.readWorkouts(window)).filter(
        ({ endMs }) => endMs <= window.endMs,
      );
      const minutes = Math.min(countMinutes(workouts), LIMITS.maxWorkoutMinutes);
      if (minutes === 0) return null;
      const summary = t('health.workouts.summary', { minutes });
      if (minutes >= targetMinutes) return { summary, result: { minutes } };
      return {
        summary,
        progress: { value: minutes, maxValue: targetMinutes },
        result: null,
        shortfall: t('health.workouts.shortfall', {
          minutes: targetMinutes - minutes,
          targetMinutes,
        }),
      };
    },
  };
}
