import { t } from '@/shared/i18n/i18n';
import { formatCount } from '@/shared/text/formatCount';

export function describeStepGoal(targetSteps: number): string {
  return t('pactTypes.custom.stepGoal.value', { steps: formatCount(targetSteps) });
}
