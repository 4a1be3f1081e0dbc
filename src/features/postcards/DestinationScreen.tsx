import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';

import { albumQuery } from './model/albumQuery';
import { PostcardView } from './ui/PostcardView';

/** The postcards found at one destination. */
export function DestinationScreen(): ReactNode {
  const { destination } = useLocalSearchParams<{ destination: string }>();
  const { petName } = usePetIdentity();
  const query = useQuery(albumQuery);
  const entry = query.data?.entries.find(
    (candidate) => candidate.destination === destination && candidate.visitCount > 0,
  );

  function renderContent(): ReactNode {
    if (!query.data) return <QueryFallback query={query} skeleton={<Skeleton height={420} />} />;
    if (!entry) {
      return (
        <EmptyState
          illustration="map"
          title={t('postcards.album.toFind')}
          message={t('postcards.album.notVisited', { pet: petName })}
        />
      );
    }
    const remainingCount = LIMITS.postcardMessageCount - entry.postcards.length;
    return (
      <>
        {entry.postcards.map((postcard) => (
          <PostcardView key={postcard.id} postcard={postcard} />
        ))}
        {remainingCount > 0 && (
          <Notice
            icon="map-outline"
            text={t('postcards.album.remaining', { count: remainingCount })}
          />
        )}
      </>
    );
  }

  const title = entry && t(`postcards.destinations.${entry.destination}.name`);
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
