import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../api/connectivity';
import { getErrorMessage } from '../api/getErrorMessage';
import { t } from '../i18n/i18n';
import { EmptyState } from './EmptyState';

type Props = {
  query: { error: Error | null; isFetching: boolean; refetch: () => Promise<unknown> };
  /** The loading state, in the shape of the content. */
  skeleton: ReactNode;
  size?: 'screen' | 'section';
};

/** What a screen shows while its query has no data: the skeleton, or the cause and a retry. */
export function QueryFallback({ query, skeleton, size }: Props): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline && !query.error) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }
  return (
    <EmptyState
      size={size}
      illustration={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailedTitle')}
      message={isOffline ? t('common.offlineMessage') : getErrorMessage(query.error)}
      action={{ title: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
