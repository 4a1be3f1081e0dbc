import type { Schemas } from '@/shared/api/types';
import { toDateString } from '@/shared/time/format';

export type PetSummary = Schemas['PetSummary'];

/** After a move west `lastDate` can be later than the local date, which gives no second turn. */
function isBeforeToday(lastDate: string | null, now: Date): boolean {
  return lastDate === null || lastDate < toDateString(now);
}

export function isGiftWaiting({ lastGiftDate }: PetSummary, now: Date): boolean {
  return isBeforeToday(lastGiftDate, now);
}

export function isChatWaiting({ lastChatDate }: PetSummary, now: Date): boolean {
  return isBeforeToday(lastChatDate, now);
}

export function isPostcardWaiting({ unseenPostcardAt }: PetSummary, now: Date): boolean {
  return unseenPostcardAt !== null && Date.parse(unseenPostcardAt) <= now.getTime();
}

export function getRunningAdventure({ adventure }: PetSummary, now: Date): PetSummary['adventure'] {
  return adventure && now.getTime() < Date.parse(adventure.returnsAt) ? adventure : null;
}
