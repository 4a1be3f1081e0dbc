import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { useIsOffline } from '@/shared/api/connectivity';
import { PetFigure } from '@/shared/art/pet/PetFigure';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { ThreadSkeleton } from './ThreadSkeleton';

type Props = { query: UseInfiniteQueryResult };

/** The top of the thread: its beginning, or the state of the next page. */
export function ThreadStart({ query }: Props): ReactNode {
  const { petName, species } = usePetIdentity();
  const isOffline = useIsOffline();
  if (!query.hasNextPage) {
    return (
      <Column gap="sm" style={styles.beginning}>
        <PetFigure species={species} expression="happy" size={132} />
        <Text tone="neutral" align="center">
          {t('petChat.beginning', { pet: petName })}
        </Text>
      </Column>
    );
  }
  if (!isOffline && !query.isError) return <ThreadSkeleton />;
  return (
    <Notice
      icon="cloud-offline-outline"
      text={t('petChat.earlierFailed')}
      action={{ title: t('common.retry'), onPress: () => void query.fetchNextPage() }}
    />
  );
}

const styles = StyleSheet.create({
  beginning: { alignItems: 'center' },
});
