import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { isGiftWaiting } from '@/features/pet/model/petSummary';
import { CollectionProgress } from '@/features/pet/ui/CollectionProgress';
import { PetPortrait } from '@/features/pet/ui/PetPortrait';
import { TileGrid } from '@/features/pet/ui/TileGrid';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useNow } from '@/shared/time/useNow';
import { Banner } from '@/shared/ui/Banner';
import { IconTile } from '@/shared/ui/IconTile';
import { Section } from '@/shared/ui/Section';

import { useSwitchDecoration } from '../model/useSwitchDecoration';
import { DecorationTile, LockedTile, SealTile } from './CollectionTiles';

type Props = { detail: Schemas['PetDetail'] };

export function CollectionContent({ detail: { summary, collection } }: Props): ReactNode {
  const now = useNow();
  const columnCount = useIsTextLarge() ? 2 : 4;
  const switchDecoration = useSwitchDecoration();
  const ownedCount = collection.filter(({ isOwned }) => isOwned).length;
  const totalCount = collection.length;
  const hasDecoration = collection.some(
    ({ item, isOwned }) => isOwned && item.type === 'decoration',
  );

  const decorationTiles = collection.map(({ item, isOwned }) => {
    if (item.type !== 'decoration') return null;
    const { decoration } = item;
    if (!isOwned) return <LockedTile key={decoration} decoration={decoration} />;
    const isShown = summary.decorations.includes(decoration);
    return (
      <DecorationTile
        key={decoration}
        decoration={decoration}
        isShown={isShown}
        onPress={() => switchDecoration({ decoration, isShown: !isShown })}
      />
    );
  });
  const sealTiles = collection.map(({ item, isOwned }) => {
    if (item.type !== 'seal') return null;
    return isOwned ? <SealTile key={item.seal} seal={item.seal} /> : <LockedTile key={item.seal} />;
  });

  return (
    <>
      {/* The preview shows the meadow during an adventure too. */}
      <PetPortrait pet={{ ...summary, adventure: null }} now={now} size={116} />
      {isGiftWaiting(summary, now) && (
        <Banner
          leading={<IconTile icon="gift" size={32} />}
          text={t('gifts.collection.waiting')}
          actionTitle={t('gifts.collection.open')}
          onPress={() => router.push('/pet/gift')}
        />
      )}
      <Section
        title={t('gifts.collection.decorations')}
        caption={t(
          hasDecoration
            ? 'gifts.collection.decorationsHint'
            : 'gifts.collection.decorationsEmptyHint',
        )}
      >
        <TileGrid columnCount={columnCount}>{decorationTiles}</TileGrid>
      </Section>
      <Section title={t('gifts.collection.seals')} caption={t('gifts.collection.sealsHint')}>
        <TileGrid columnCount={columnCount}>{sealTiles}</TileGrid>
      </Section>
      <CollectionProgress
        title={t('gifts.progress', { ownedCount, totalCount })}
        hint={t(ownedCount === totalCount ? 'gifts.collection.complete' : 'gifts.collection.hint')}
        count={ownedCount}
        totalCount={totalCount}
      />
    </>
  );
}
