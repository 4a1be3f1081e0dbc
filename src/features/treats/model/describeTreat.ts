import { formatSlotTime } from '@/features/meals/model/mealSlots';
import { t } from '@/shared/i18n/i18n';
import { formatShortList } from '@/shared/text/formatShortList';
import { getPersonName } from '@/shared/text/getPersonName';
import { formatDate } from '@/shared/time/format';

import type { Treat } from '../api/treatsApi';

type TreatDescription = {
  headline: string;
  forfeit: string;
  round: string;
  mealTime: string | null;
  /** Who marked the treat as done, or why an open one may be out of reach or change. */
  status: string | null;
};

function describeStatus(treat: Treat, viewerId: string | null): string | null {
  const { doneAt, doneBy, isMember, isFinal } = treat;
  if (doneAt) {
    const date = formatDate(doneAt, 'd MMM');
    if (!doneBy) return t('treats.markedOn', { date });
    return t('treats.markedBy', { name: getPersonName(doneBy, viewerId), date });
  }
  if (!isMember) return t('treats.left');
  return isFinal ? null : t('treats.provisional');
}

export function describeTreat(treat: Treat, viewerId: string | null): TreatDescription {
  const { direction, doneAt, stakes, mealTime } = treat;
  const people = direction === 'owed' ? [treat.treater] : treat.recipients;
  const names = formatShortList(people.map(({ displayName }) => displayName));
  const missingMealTime = treat.isMember && !doneAt ? t('treats.noMealTime') : null;
  return {
    headline: t(`treats.headline.${direction}${doneAt ? 'Done' : ''}`, { names }),
    forfeit: stakes.amountNote ? t('treats.forfeitWithNote', { ...stakes }) : stakes.text,
    round: t('treats.round', { title: treat.pact.title, number: treat.roundIndex }),
    mealTime: mealTime ? formatSlotTime({ startsAt: mealTime }) : missingMealTime,
    status: describeStatus(treat, viewerId),
  };
}
