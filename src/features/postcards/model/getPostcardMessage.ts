import { selectLine } from '@/features/pet/model/selectLine';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

/** The server stores `messageIndex`, so a destination's messages must keep their order. */
export function getPostcardMessage(postcard: Schemas['Postcard'], ownerName: string): string {
  const messages = t(`postcards.destinations.${postcard.destination}.messages`, {
    returnObjects: true,
    name: ownerName,
    friend: postcard.friend?.displayName ?? t('postcards.unknownFriend'),
  });
  return selectLine(messages, postcard.messageIndex);
}
