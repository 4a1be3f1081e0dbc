import type { WeekReview, WeekVerdict } from '@/features/history/model/buildWeekReview';
import type { Expression } from '@/shared/art/pet/types';
import { t } from '@/shared/i18n/i18n';

export const VERDICT_STYLES: Record<WeekVerdict, { expression: Expression; hasConfetti: boolean }> =
  {
    perfect: { expression: 'happy', hasConfetti: true },
    strong: { expression: 'happy', hasConfetti: true },
    mixed: { expression: 'happy', hasConfetti: false },
    hard: { expression: 'caring', hasConfetti: false },
    quiet: { expression: 'idle', hasConfetti: false },
  };

/** "6 days kept · 14 check-ins". A count of zero is left out. */
export function describeTotals(
  { keptDayCount, checkInCount }: WeekReview,
  separator = ' · ',
): string {
  return [
    keptDayCount > 0 && t('weekReview.keptDays', { count: keptDayCount }),
    checkInCount > 0 && t('weekReview.checkIns', { count: checkInCount }),
  ]
    .filter(Boolean)
    .join(separator);
}
