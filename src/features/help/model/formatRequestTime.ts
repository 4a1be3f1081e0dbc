import { t } from '@/shared/i18n/i18n';
import { formatRelativeDate, formatTime } from '@/shared/time/format';

import type { HelpRequest } from '../api/helpApi';

/** "Today, 15:20". */
export function formatRequestTime({ createdAt }: HelpRequest, now: Date): string {
  return t('help.dateAndTime', {
    date: formatRelativeDate(createdAt, now),
    time: formatTime(createdAt),
  });
}
