import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/shared/api/connectivity';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';

type Props = { query: UseQueryResult };

/** Says why a month has no days. It is compact and precedes the grid, so it shows without scrolling. */
export function MonthNotice({ query }: Props): ReactNode {
  const isOffline = useIsOffline();
  if (query.data !== undefined) return null;
  if (isOffline) return <Notice icon="calendar-outline" text={t('calendar.offline')} />;
  if (!query.error) return null;
  return (
    <Notice
      icon="alert-circle-outline"
      tone="warning"
      text={t('calendar.loadFailed')}
      action={{ title: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
