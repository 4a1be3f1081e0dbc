import type { CalendarEntry } from '@/features/history/api/historyApi';
import { getPactType } from '@/features/pact-types/pactTypes';
import { t } from '@/shared/i18n/i18n';
import { formatTime } from '@/shared/time/format';

function describeStatus({ status, offReason, checkIn }: CalendarEntry, isFuture: boolean): string {
  if (status === 'kept' && checkIn) {
    return t('calendar.entry.kept', { time: formatTime(checkIn.checkedInAt) });
  }
  if (offReason === 'holiday' || offReason === 'excused') return t(`calendar.entry.${offReason}`);
  if (checkIn?.status === 'rejected') return t('calendar.entry.rejected');
  if (status === 'missed' || status === 'rest') return t(`calendar.entry.${status}`);
  if (status === 'pending') return t(`calendar.entry.${isFuture ? 'upcoming' : 'pending'}`);
  return t('calendar.entry.off');
}

/** "Kept at 6:48 · 45 min". */
export function describeEntry(entry: CalendarEntry, isFuture: boolean): string {
  const { pact, status, checkIn, missCount, isMember } = entry;
  const { describeCheckIn, hasRestDays } = getPactType(pact.habit.type);
  return [
    describeStatus(entry, isFuture),
    status === 'kept' && checkIn && describeCheckIn?.(checkIn),
    checkIn?.status === 'challenged' && t('calendar.entry.challenged'),
    hasRestDays && missCount > 0 && t('calendar.entry.shortfall', { count: missCount }),
    !isMember && t('calendar.entry.left'),
  ]
    .filter(Boolean)
    .join(' · ');
}
