import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate, formatTime } from '@/shared/time/format';

export type MealSlot = Schemas['MealSlot'];

const DINNER_TIME = { hours: 19, minutes: 0, seconds: 0, milliseconds: 0 };

/** "Sat 23 Jan, 11:00", in the device's time zone. */
export function formatSlotTime({ startsAt }: Pick<MealSlot, 'startsAt'>): string {
  return t('meals.time', { date: formatDate(startsAt), time: formatTime(startsAt) });
}

export function isSlotPast({ startsAt }: MealSlot, now: Date): boolean {
  return Date.parse(startsAt) <= now.getTime();
}

/** The future slot with the most picks, and the earliest of those on a tie. */
export function findLeadingSlot(slots: readonly MealSlot[], now: Date): MealSlot | undefined {
  const pickedSlots = slots.filter((slot) => slot.pickCount > 0 && !isSlotPast(slot, now));
  const maxPickCount = Math.max(...pickedSlots.map(({ pickCount }) => pickCount));
  return pickedSlots.find(({ pickCount }) => pickCount === maxPickCount);
}

/** Where the picker starts: a day after the last future slot, or tomorrow at dinner time. */
export function getSuggestedTime(slots: readonly MealSlot[], now: Date): Date {
  const lastSlot = slots.at(-1);
  return addDays(
    lastSlot && !isSlotPast(lastSlot, now) ? lastSlot.startsAt : set(now, DINNER_TIME),
    1,
  );
}
