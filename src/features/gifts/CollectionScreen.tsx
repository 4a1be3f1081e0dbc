import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { petDetailQuery } from '@/features/pet/model/petQueries';
import { TileGrid } from '@/features/pet/ui/TileGrid';
import { SCENE_HEIGHT } from '@/shared/art/scene/SceneFrame';
import { t } from '@/shared/i18n/i18n';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { CollectionContent } from './ui/CollectionContent';

function CollectionSkeleton(): ReactNode {
  return (
    <Column gap="xl">
      <Skeleton height={SCENE_HEIGHT} />
      <TileGrid columnCount={4}>
        {Array.from({ length: 8 }, (_, index) => (
          <Skeleton key={index} height={80} />
        ))}
      </TileGrid>
    </Column>
  );
}

export function CollectionScreen(): ReactNode {
  const query = useQuery(petDetailQuery);
  return (
    <Screen header={<Header title={t('gifts.collection.title')} />}>
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? (
          <CollectionContent detail={query.data} />
        ) : (
          <QueryFallback query={query} skeleton={<CollectionSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
