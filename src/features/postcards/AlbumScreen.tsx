import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { CollectionProgress } from '@/features/pet/ui/CollectionProgress';
import { TileGrid } from '@/features/pet/ui/TileGrid';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Schemas } from '@/shared/api/types';
import { SCENE_HEIGHT } from '@/shared/art/scene/SceneFrame';
import { t } from '@/shared/i18n/i18n';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Banner } from '@/shared/ui/Banner';
import { Header } from '@/shared/ui/Header';
import { IconTile } from '@/shared/ui/IconTile';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { albumQuery } from './model/albumQuery';
import { AlbumTile } from './ui/AlbumTile';

/** The height of a picture at half the screen's width. */
const PICTURE_HEIGHT = 112;

function AlbumSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={104} />
      <TileGrid columnCount={2}>
        {[0, 1, 2, 3, 4, 5].map((index) => (
          <Skeleton key={index} height={PICTURE_HEIGHT} />
        ))}
      </TileGrid>
    </Column>
  );
}

function AlbumContent({ entries, unseenPostcards }: Schemas['Album']): ReactNode {
  const { petName } = usePetIdentity();
  const columnCount = useIsTextLarge() ? 1 : 2;
  const foundEntries = entries.filter(({ visitCount }) => visitCount > 0);
  const lockedEntries = entries.filter(({ visitCount }) => visitCount === 0);
  const foundCount = foundEntries.length;
  return (
    <>
      <CollectionProgress
        title={t('postcards.album.progress', { foundCount, totalCount: entries.length })}
        hint={t('postcards.album.hint', { pet: petName, hours: LIMITS.adventureHours })}
        count={foundCount}
        totalCount={entries.length}
      />
      {unseenPostcards.length > 0 && (
        <Banner
          leading={<IconTile icon="mail" size={32} />}
          text={t('postcards.album.waiting')}
          actionTitle={t('postcards.album.read')}
          onPress={() => router.push('/pet/postcard')}
        />
      )}
      <TileGrid columnCount={columnCount}>
        {[...foundEntries, ...lockedEntries].map((entry) => (
          <AlbumTile
            key={entry.destination}
            entry={entry}
            pictureHeight={columnCount === 1 ? SCENE_HEIGHT : PICTURE_HEIGHT}
          />
        ))}
      </TileGrid>
    </>
  );
}

export function AlbumScreen(): ReactNode {
  const query = useQuery(albumQuery);
  return (
    <Screen header={<Header title={t('postcards.album.title')} />}>
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? (
          <AlbumContent {...query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<AlbumSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
