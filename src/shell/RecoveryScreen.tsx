import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { queryClient } from '@/shared/api/queryClient';
import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

/** Shown after a render error. The retry drops the cached responses, which may be its cause. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function recoverApp(): void {
    queryClient.clear();
    void retry();
  }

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
