import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';

type Misses = NonNullable<Schemas['Standing']['misses']>;

/** One entry for each missed day, and for each workout week that fell short. */
export function explainMisses(misses: Misses): { title: string; reason: string }[] {
  return misses.map(({ date, kind, missCount }) => ({
    title:
      kind === 'weekly_shortfall'
        ? t('recap.why.week', { date: formatDate(date) })
        : formatDate(date, 'EEEE d MMMM'),
    reason: t(`recap.why.reasons.${kind}`, { count: missCount }),
  }));
}
