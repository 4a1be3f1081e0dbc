import { formatCheckInTime, isManualArrival } from '@/features/feed/model/describeFeedEntry';
import { getPactType } from '@/features/pact-types/pactTypes';
import type { Day, Pact, Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import {
  formatClockTime,
  formatDate,
  formatTimeUntil,
  formatTimeZoneCity,
} from '@/shared/time/format';
import type { Fact } from '@/shared/ui/FactList';

import { getDayState, type DayState } from './dayState';
import { getDayIndex } from './gridRows';

type DayContext = {
  pact: Pact;
  row: Schemas['GridRow'];
  day: Day;
  now: Date;
  deviceTimeZone: string;
};

function explainDayOff({ pact, row, day }: DayContext): string {
  const { offReason, holidayName } = day;
  if (offReason !== 'not_member') {
    return t(`pactDetail.day.off.${offReason ?? 'unscheduled'}`, { holidayName });
  }
  const dayIndex = pact.round ? getDayIndex(pact.round, day.date) : 0;
  const hasEarlierDueDay = row.statuses.slice(0, dayIndex).some((status) => status !== 'off');
  return t(
    row.hasLeft && hasEarlierDueDay ? 'pactDetail.day.off.left' : 'pactDetail.day.off.joinedLater',
  );
}

function explainKeptDay({ pact, day, deviceTimeZone }: DayContext): string[] {
  const { checkIn } = day;
  if (!checkIn) return [];
  const time = formatCheckInTime(checkIn, day.timeZone !== deviceTimeZone);
  const reasons = [t('pactDetail.day.kept', { time })];
  if (checkIn.source === 'health') reasons.push(t('health.dayReason'));
  else if (checkIn.isSyncedLater) reasons.push(t('pactDetail.day.syncedLater'));
  if (isManualArrival(pact.terms.habit, checkIn)) reasons.push(t('pactDetail.day.manualArrival'));
  if (checkIn.status === 'challenged') reasons.push(t('pactDetail.day.challenged'));
  return reasons;
}

function explainMissedDay({ pact, day }: DayContext): string[] {
  const reason = t('pactDetail.day.missed', { closes: formatClockTime(day.closesLabel) });
  return pact.round?.state === 'closed' ? [reason] : [reason, t('pactDetail.day.canSyncLater')];
}

function getReasons(context: DayContext, state: DayState): string[] {
  const { day, now } = context;
  if (day.checkIn?.status === 'rejected' && day.status !== 'off')
    return [t('pactDetail.day.rejected')];
  switch (state) {
    case 'kept':
      return explainKeptDay(context);
    case 'off':
    case 'excused':
      return [explainDayOff(context)];
    case 'missed':
      return explainMissedDay(context);
    case 'open':
      return [t('pactDetail.day.open', { duration: formatTimeUntil(day.closesAt, now) })];
    case 'upcoming':
    case 'rest':
    case 'hidden':
      return [t(`pactDetail.day.${state}`)];
  }
}

/** "Mon 14:00", on the device's clock. */
function formatDeviceTime(instant: string): string {
  return formatDate(instant, 'EEE H:mm');
}

function getWindowFacts({ pact, day, deviceTimeZone }: DayContext): Fact[] {
  const facts: Fact[] = [
    {
      icon: 'time-outline',
      name: t('pactDetail.day.window'),
      value: t('pactDetail.day.windowValue', {
        opens: formatClockTime(day.opensLabel),
        closes: formatClockTime(day.closesLabel),
      }),
    },
    {
      icon: 'globe-outline',
      name: t('pactDetail.day.zone'),
      value: t('pactDetail.day.zoneValue', { city: formatTimeZoneCity(day.timeZone) }),
    },
  ];
  if (day.timeZone !== deviceTimeZone) {
    const value = t('pactDetail.day.windowValue', {
      opens: formatDeviceTime(day.opensAt),
      closes: formatDeviceTime(day.closesAt),
    });
    facts.push({ icon: 'phone-portrait-outline', name: t('pactDetail.day.deviceWindow'), value });
  }
  const result = day.checkIn && getPactType(pact.terms.habit.type).describeCheckIn?.(day.checkIn);
  if (result)
    facts.push({ icon: 'stats-chart-outline', name: t('pactDetail.day.result'), value: result });
  return facts;
}

/** Why a member's day has its state, and the window that applied. A day off and a hidden day have none. */
export function explainDay(context: DayContext): {
  state: DayState;
  reasons: string[];
  facts: Fact[];
} {
  const state = getDayState(context.pact, context.day, context.now);
  const facts = context.day.status === 'off' || state === 'hidden' ? [] : getWindowFacts(context);
  return { state, reasons: getReasons(context, state), facts };
}
