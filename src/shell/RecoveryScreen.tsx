import type { ErrorBoundaryProps } from 'expo-router';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { discardQueryCache, isCacheUnconfirmed } from '@/shared/api/persistQueryCache';
import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

/**
 * Shown after a render error. The retry drops the cached responses, which may be its cause. At
 * launch they are the likely cause, so the first retry needs no tap.
 */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const [isAutomatic] = useState(isCacheUnconfirmed);

  const recoverApp = useCallback(() => {
    discardQueryCache();
    void retry();
  }, [retry]);

  useEffect(() => {
    if (isAutomatic) recoverApp();
  }, [isAutomatic, recoverApp]);

  if (isAutomatic) return null;
  return (
    <Screen hidesOfflineBanner>
      <ScrollContent>
        <EmptyState
          illustration="error"
          title={t('shell.crash.title')}
          message={t('shell.crash.message')}
          action={{ title: t('common.retry'), onPress: recoverApp }}
        />
      </ScrollContent>
    </Screen>
  );
}
