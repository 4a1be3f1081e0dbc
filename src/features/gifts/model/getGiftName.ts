import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

export function getGiftName(gift: Schemas['DailyGift']['gift']): string {
  if (gift.type === 'ticket') return t('gifts.ticketTitle');
  if (gift.type === 'seal') return t('gifts.sealTitle', { name: t(`gifts.seals.${gift.seal}`) });
  return t(`gifts.decorations.${gift.decoration}`);
}
