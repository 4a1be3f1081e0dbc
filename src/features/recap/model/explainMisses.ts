import { explainDay } from '@/features/pacts/model/explainDay';
import type { Pact, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';

export type MissExplanation = { title: string; reason: string };

type MissContext = { pact: Pact; row: Schemas['GridRow']; now: Date; deviceTimeZone: string };

/** One entry for each missed day of `row`, and for each workout week that fell short. */
export function explainMisses(context: MissContext): MissExplanation[] {
  const { days, weeks } = context.row;
  const missedDays = days
    .filter(({ status }) => status === 'missed')
    .map((day) => ({
      title: formatDate(day.date, 'EEEE d MMMM'),
      reason: explainDay({ ...context, day }).reasons.join(' '),
    }));
  const shortWeeks = weeks
    .filter(({ missCount }) => missCount > 0)
    .map(({ startDate, endDate, sessionCount, requiredCount }) => ({
      title: t('recap.dates', { start: formatDate(startDate), end: formatDate(endDate) }),
      reason: t('recap.why.shortWeek', { sessionCount, requiredCount }),
    }));
  return [...missedDays, ...shortWeeks];
}
