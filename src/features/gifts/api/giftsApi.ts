import { callApi } from '@/shared/api/callApi';
import type { Schemas } from '@/shared/api/types';

export type DecorationChange = { decoration: Schemas['Decoration']; isShown: boolean };

/** A repeat on the same date returns the same gift, so a retry loses nothing. */
export function openDailyGift(): Promise<Schemas['DailyGift']> {
  return callApi('post', '/me/pet/gift', {});
}

export function switchDecoration({
  decoration,
  isShown,
}: DecorationChange): Promise<Schemas['PetSummary']> {
  return callApi('put', '/me/pet/decorations/{decoration}', {
    path: { decoration },
    body: { isShown },
  });
}
