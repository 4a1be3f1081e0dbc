import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { StepHeading } from '@/features/session/ui/StepHeading';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { space } from '@/shared/theme/metrics';
import { ActionBar } from '@/shared/ui/ActionBar';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';

import { albumQuery } from './model/albumQuery';
import { ArrivingPostcard } from './ui/ArrivingPostcard';

type Postcard = Schemas['Postcard'];

function openAlbum(): void {
  router.dismissTo('/pet/album');
}

/** Shows the unseen postcards one at a time, oldest first. */
export function NewPostcardScreen(): ReactNode {
  const { haptics } = useAdapters();
  const { petName } = usePetIdentity();
  const query = useQuery(albumQuery);
  // Held in state, because a postcard leaves `unseenPostcards` while it is on screen.
  const [shownPostcards, setShownPostcards] = useState<Postcard[]>([]);
  const postcard = shownPostcards.at(-1);
  const nextPostcard = query.data?.unseenPostcards.find(
    ({ id }) => !shownPostcards.some((shown) => shown.id === id),
  );
  if (!postcard && nextPostcard) setShownPostcards([nextPostcard]);

  useEffect(() => {
    if (postcard) haptics.playEffect('stamp');
  }, [haptics, postcard]);

  function renderContent(): ReactNode {
    if (postcard) {
      const { visitNumber } = postcard;
      const visit = visitNumber === 1 ? 'firstVisit' : 'repeatVisit';
      return (
        <>
          <StepHeading
            align="center"
            title={t('postcards.arrival.heading', { pet: petName })}
            message={t(`postcards.arrival.${visit}`, { visitNumber })}
          />
          <ArrivingPostcard postcard={postcard} />
        </>
      );
    }
    // A cached album can predate the postcard.
    if (!query.isSuccess || query.fetchStatus !== 'idle') {
      return <QueryFallback query={query} skeleton={<Skeleton height={420} />} />;
    }
    return (
      <EmptyState
        illustration="mail"
        title={t('postcards.arrival.emptyTitle')}
        message={t('postcards.arrival.emptyMessage', { pet: petName })}
        action={{ title: t('postcards.arrival.openAlbum'), onPress: openAlbum }}
      />
    );
  }

  const primary = nextPostcard
    ? {
        title: t('postcards.arrival.next'),
        onPress: () => setShownPostcards([...shownPostcards, nextPostcard]),
      }
    : { title: t('common.done'), onPress: navigateBack };
  const secondary = { title: t('postcards.arrival.album'), onPress: openAlbum };
  return (
    <Screen
      hasGradient
      header={<Header navigation="close" />}
      footer={postcard && <ActionBar primary={primary} secondary={secondary} />}
    >
      <ScrollContent contentContainerStyle={styles.content}>{renderContent()}</ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: space.xl },
});
