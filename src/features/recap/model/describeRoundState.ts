import type { Round } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTime } from '@/shared/time/format';

/** Says whether the result can still change, and until when. */
export function describeRoundState({ state, settlesAt }: Round): string {
  if (state === 'closed' || settlesAt === null) return t('recap.states.closed');
  return t(`recap.states.${state}`, { date: formatDate(settlesAt), time: formatTime(settlesAt) });
}
