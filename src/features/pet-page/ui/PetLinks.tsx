import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isChatWaiting, isPostcardWaiting } from '@/features/pet/model/petSummary';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';

type Props = { detail: Schemas['PetDetail']; petName: string; now: Date };

export function PetLinks({ detail: { summary, collection }, petName, now }: Props): ReactNode {
  const chatCaption = isChatWaiting(summary, now) ? 'chatWaiting' : 'chatDone';
  const albumCaption = isPostcardWaiting(summary, now) ? 'albumWaiting' : 'albumCaption';
  const ownedCount = collection.filter(({ isOwned }) => isOwned).length;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="chatbubble-ellipses" tone="info" />}
        title={t('petChat.title')}
        caption={t(`pet.links.${chatCaption}`, { pet: petName })}
        onPress={() => router.push('/pet/chat')}
      />
      <ListRow
        leading={<IconTile icon="images" tone="success" />}
        title={t('postcards.album.title')}
        caption={t(`pet.links.${albumCaption}`, { pet: petName })}
        onPress={() => router.push('/pet/album')}
      />
      <ListRow
        leading={<IconTile icon="gift" />}
        title={t('gifts.collection.title')}
        caption={t('gifts.progress', { ownedCount, totalCount: collection.length })}
        onPress={() => router.push('/pet/collection')}
      />
    </RowGroup>
  );
}
