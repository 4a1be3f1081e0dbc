import { getWindowInterval, type HealthRule } from '@/features/health/model/HealthRule';
import { countSteps } from '@/features/health/model/samples';
import { t } from '@/shared/i18n/i18n';
import { formatCount } from '@/shared/text/formatCount';

import type { HabitOf } from '../PactTypeDefinition';

export function getCustomHealthRule({ targetSteps }: HabitOf<'custom'>): HealthRule | null {
  if (!targetSteps) return null;
  return {
    subject: 'steps',
    isRetroactive: false,
    async readFinding(health, day) {
      const window = getWindowInterval(day);
      const samples = await health.readSteps(window);
      // A sample across midnight belongs to the date of its start, so it counts on one date only.
      const stepCount = countSteps(samples.filter(({ startMs }) => startMs >= window.startMs));
      if (stepCount === 0) return null;
      const summary = t('health.steps.summary', {
        count: stepCount,
        steps: formatCount(stepCount),
      });
      if (stepCount >= targetSteps) return { summary, result: {} };
      return {
        summary,
        progress: { value: stepCount, maxValue: targetSteps },
        result: null,
        shortfall: t('health.steps.shortfall', {
          steps: formatCount(targetSteps - stepCount),
          targetSteps: formatCount(targetSteps),
        }),
      };
    },
  };
}
